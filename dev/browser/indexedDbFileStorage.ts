import { createStore, del, delMany, entries, set } from 'idb-keyval';
import type { FileStorage } from '@/services/types';

import type { ControlStore } from '../controls';
import { assertStorageHasSpace } from '../inMemoryFileStorage';

/** An image that fails to decode, without a failed request in the console. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

function rejectUnsupported(): never {
  throw new Error('The document storage of the preview supports only copyFile for writing');
}

/**
 * Photos that outlive a reload. A path points at the blob of its source URI, so thousands of
 * copies of one sample image take the space of one.
 */
export async function createIndexedDbFileStorage(
  name: string,
  controls: ControlStore,
): Promise<FileStorage> {
  const pathStore = createStore(`${name}-paths`, 'paths');
  const blobStore = createStore(`${name}-blobs`, 'blobs');
  const sourceUriByPath = new Map(await entries<string, string>(pathStore));
  const storedBlobs = await entries<string, Blob>(blobStore);
  const toFile = (blob: Blob) => ({ blob, uri: URL.createObjectURL(blob) });

  const usedUris = new Set(sourceUriByPath.values());
  const files = new Map(
    storedBlobs.filter(([uri]) => usedUris.has(uri)).map(([uri, blob]) => [uri, toFile(blob)]),
  );
  await delMany(
    storedBlobs.map(([uri]) => uri).filter((uri) => !usedUris.has(uri)),
    blobStore,
  );
  const findFile = (path: string) => files.get(sourceUriByPath.get(path) ?? '');

  return {
    getUri: (path) => findFile(path)?.uri ?? MISSING_FILE_URI,
    getByteCount: (path) => findFile(path)?.blob.size ?? null,
    getAvailableByteCount: () => null,
    async readBytes(path) {
      const file = findFile(path);
      if (!file) throw new Error(`No file exists at path ${path}`);
      return new Uint8Array(await file.blob.arrayBuffer());
    },
    async copyFile(sourceUri, path) {
      assertStorageHasSpace(controls);
      if (!files.has(sourceUri)) {
        const blob = await (await fetch(sourceUri)).blob();
        files.set(sourceUri, toFile(blob));
        await set(sourceUri, blob, blobStore);
      }
      sourceUriByPath.set(path, sourceUri);
      await set(path, sourceUri, pathStore);
    },
    async deleteFile(path) {
      sourceUriByPath.delete(path);
      await del(path, pathStore);
    },
    openWriter: rejectUnsupported,
    deleteDirectory: rejectUnsupported,
  };
}
