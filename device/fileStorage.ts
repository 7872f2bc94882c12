import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '@/services/types';

export function createFileStorage(rootDirectory: Directory): FileStorage {
  // Separate segments are escaped one by one; a joined URI would end at a "#".
  const getFile = (path: string) => new File(rootDirectory, ...path.split('/'));

  return {
    getUri: (path) => getFile(path).uri,
    getByteCount(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    getAvailableByteCount: () => Paths.availableDiskSpace,
    readBytes: (path) => getFile(path).bytes(),
    openWriter(path) {
      const file = getFile(path);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.Truncate);
      return { write: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
    },
    async copyFile(sourceUri, path) {
      const file = getFile(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).copy(file, { overwrite: true });
    },
    deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
      return Promise.resolve();
    },
    deleteDirectory(path) {
      const directory = new Directory(rootDirectory, ...path.split('/'));
      if (directory.exists) directory.delete();
      return Promise.resolve();
    },
  };
}
