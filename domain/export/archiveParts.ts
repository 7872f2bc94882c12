export interface ArchiveLimits {
  maxByteCount: number;
  maxPhotoCount: number;
}

/** A ZIP without the Zip64 extension holds 65,535 entries, and some readers stop at 2 GB. */
export const ARCHIVE_LIMITS: ArchiveLimits = { maxByteCount: 2e9, maxPhotoCount: 65_000 };

/** An upper bound for an entry's local header, data descriptor and central directory record. */
const ENTRY_OVERHEAD_BYTES = 256;

export interface ArchivePhoto {
  path: string;
  byteCount: number;
}

export interface ArchivePart {
  photoPaths: string[];
  byteCount: number;
}

/** Splits `photos` in order into parts within `limits`. Every part also holds the CSV. */
export function planArchiveParts(
  photos: ArchivePhoto[],
  csvByteCount: number,
  limits: ArchiveLimits,
): ArchivePart[] {
  const createPart = (): ArchivePart => ({ photoPaths: [], byteCount: csvByteCount });
  let part = createPart();
  const parts = [part];

  for (const photo of photos) {
    const entryByteCount = photo.byteCount + ENTRY_OVERHEAD_BYTES;
    const isFull =
      part.byteCount + entryByteCount > limits.maxByteCount ||
      part.photoPaths.length >= limits.maxPhotoCount;
    if (isFull && part.photoPaths.length > 0) {
      part = createPart();
      parts.push(part);
    }
    part.photoPaths.push(photo.path);
    part.byteCount += entryByteCount;
  }
  return parts;
}
