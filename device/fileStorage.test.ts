import { File, Paths } from 'expo-file-system';

import { createFileStorage } from './fileStorage';

// jest-expo runs expo-file-system's JavaScript on the in-memory file system that the package ships.
const storage = createFileStorage(Paths.document);

function writeFile(path, ...chunks) {
  const writer = storage.openWriter(path);
  for (const chunk of chunks) writer.write(Uint8Array.from(chunk));
  writer.close();
}

describe('the file adapter', () => {
  it('streams chunks into a new directory, under a name in another script', async () => {
    writeFile('exports/1/水田 A.csv', [1, 2], [3]);
    expect([...(await storage.readBytes('exports/1/水田 A.csv'))]).toEqual([1, 2, 3]);
  });

  it('copies into a new directory', async () => {
    writeFile('source.jpg', [1, 2]);
    await storage.copyFile(new File(Paths.document, 'source.jpg').uri, 'photos/a.jpg');
    expect(storage.getByteCount('photos/a.jpg')).toBe(2);
  });

  it('gives null as the size of a missing file', () => {
    expect(storage.getByteCount('photos/missing.jpg')).toBeNull();
  });

  it.each(['deleteFile', 'deleteDirectory'])(
    'lets %s accept a missing path',
    async (methodName) => {
      await expect(storage[methodName]('missing')).resolves.toBeUndefined();
    },
  );

  it('deletes a directory with its files', async () => {
    writeFile('old/a.csv', [1]);
    await storage.deleteDirectory('old');
    expect(storage.getByteCount('old/a.csv')).toBeNull();
  });
});
