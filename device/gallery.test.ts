import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { gallery } from './gallery';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

describe('the gallery adapter', () => {
  it('gives null when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await gallery.pickImage()).toBeNull();
  });

  it('gives empty tags for an image without EXIF', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///a.png', exif: null }],
    });
    expect(await gallery.pickImage()).toEqual({ uri: 'file:///a.png', exif: {} });
  });

  it.each([null, { code: 'E', message: 'failed' }])(
    'has no pending image for the result %j',
    async (result) => {
      getPendingResultAsync.mockResolvedValue(result);
      expect(await gallery.getPendingImage()).toBeNull();
    },
  );
});
