import type { FileStorage } from '@/services/types';

import type { ControlStore } from './controls';

const AVAILABLE_BYTES = 64e9;

export function assertStorageHasSpace(controls: ControlStore): void {
  if (controls.getState().storage === 'full') throw new Error('ENOSPC (No space left on device)');
}

export interface InMemoryFileStorage extends FileStorage {
  listPaths(): string[];
}

/** `readSource` supplies the content of a URI outside this storage. */
export function createInMemoryFileStorage(
  controls: ControlStore,
  readSource: (uri: string) => Promise<Uint8Array>,
): InMemoryFileStorage {
  const chunksByPath = new Map<string, Uint8Array[]>();
  const countBytes = (chunks: Uint8Array[]) =>
    chunks.reduce((total, chunk) => total + chunk.length, 0);

  return {
    listPaths: () => [...chunksByPath.keys()].sort(),
    getUri: (path) => `memory:///${path}`,
    getByteCount(path) {
      const chunks = chunksByPath.get(path);
      return chunks ? countBytes(chunks) : null;
    },
    getAvailableByteCount: () => (controls.getState().storage === 'full' ? 0 : AVAILABLE_BYTES),
    readBytes(path) {
      const chunks = chunksByPath.get(path);
      if (!chunks) return Promise.reject(new Error(`No file exists at path ${path}`));
      const bytes = new Uint8Array(countBytes(chunks));
      let offset = 0;
      for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      return Promise.resolve(bytes);
    },
    openWriter(path) {
      const chunks: Uint8Array[] = [];
      chunksByPath.set(path, chunks);
      return {
        write(bytes) {
          assertStorageHasSpace(controls);
          chunks.push(bytes.slice());
        },
        close: () => undefined,
      };
    },
    async copyFile(sourceUri, path) {
      // A copy that fails leaves a truncated file, as on a device.
      chunksByPath.set(path, []);
      assertStorageHasSpace(controls);
      chunksByPath.set(path, [await readSource(sourceUri)]);
    },
    deleteFile(path) {
      chunksByPath.delete(path);
      return Promise.resolve();
    },
    deleteDirectory(path) {
      for (const filePath of chunksByPath.keys()) {
        if (filePath.startsWith(`${path}/`)) chunksByPath.delete(filePath);
      }
      return Promise.resolve();
    },
  };
}
