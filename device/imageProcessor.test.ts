import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from './imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockDecodedImage(size) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///out.jpg' })),
  };
  const context = {
    release: jest.fn(),
    renderAsync: async () => image,
    resize: jest.fn(() => context),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

describe('the image adapter', () => {
  it.each([
    [{ width: 800, height: 600 }, []],
    [{ width: 4640, height: 3472 }, [[{ width: 2048 }]]],
    [{ width: 3472, height: 4640 }, [[{ height: 2048 }]]],
  ])('resizes %j with the calls %j', async (size, expectedCalls) => {
    const { context } = mockDecodedImage(size);
    await imageProcessor.renderJpeg('file:///in.jpg', 2048);
    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('encodes even a small HEIC as a JPEG of quality 0.8', async () => {
    const { image } = mockDecodedImage({ width: 800, height: 600 });
    await imageProcessor.renderJpeg('file:///in.heic', 2048);
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('releases native memory after a failure', async () => {
    const { image, context } = mockDecodedImage({ width: 800, height: 600 });
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));
    await expect(imageProcessor.renderJpeg('file:///in.jpg', 2048)).rejects.toThrow('ENOSPC');
    expect([image.release.mock.calls.length, context.release.mock.calls.length]).toEqual([1, 1]);
  });

  it.each([
    ['cache', false],
    ['document', true],
  ])(
    'after deleteTemporaryImage, a file in the %s directory exists: %s',
    (directoryName, exists) => {
      const file = new File(Paths[directoryName], 'photo.jpg');
      file.create();
      imageProcessor.deleteTemporaryImage(file.uri);
      expect(file.exists).toBe(exists);
    },
  );
});
