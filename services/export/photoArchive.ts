import { Zip, ZipPassThrough } from 'fflate';

import { getPhotoFileName } from '@/domain/photos';

import type { FileStorage, FileWriter } from '../types';

/** The CRC of one chunk is short enough for a frame on an interpreter. */
const CHUNK_BYTES = 128 * 1024;

export interface ArchiveContent {
  csv: { name: string; bytes: Uint8Array };
  photoPaths: string[];
}

export interface ArchiveObserver {
  /** Awaited after each chunk. A rejection ends the archive. */
  onChunk: () => Promise<void>;
  onPhoto: () => void;
}

/** Streams a ZIP to `writer` with one photo in memory. JPEGs do not compress, so all is stored. */
export async function writePhotoArchive(
  documentFiles: FileStorage,
  writer: FileWriter,
  { csv, photoPaths }: ArchiveContent,
  observer: ArchiveObserver,
): Promise<void> {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    writer.write(bytes);
  });

  const addEntry = async (name: string, bytes: Uint8Array) => {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      entry.push(bytes.subarray(offset, offset + CHUNK_BYTES));
      await observer.onChunk();
    }
    entry.push(new Uint8Array(), true);
  };

  await addEntry(csv.name, csv.bytes);
  for (const photoPath of photoPaths) {
    await addEntry(getPhotoFileName(photoPath), await documentFiles.readBytes(photoPath));
    observer.onPhoto();
  }
  zip.end();
}
