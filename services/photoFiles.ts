import {
  completePhotoDeletions,
  listPhotoDeletions,
  type PhotoDeletion,
} from '@/db/photoDeletionRepository';
import {
  getThumbnailPath,
  PHOTO_LONG_EDGE_PX,
  THUMBNAIL_LONG_EDGE_PX,
  type ImageSize,
} from '@/domain/photos';

import type { Runtime } from './types';

async function storeJpeg(
  { images, documentFiles }: Runtime,
  sourceUri: string,
  path: string,
  maxLongEdgePx: number,
): Promise<ImageSize> {
  const { uri, width, height } = await images.renderJpeg(sourceUri, maxLongEdgePx);
  try {
    await documentFiles.copyFile(uri, path);
    return { width, height };
  } finally {
    images.deleteTemporaryImage(uri);
  }
}

/** Writes the photo and its thumbnail. `photoPath` must already be reserved by a draft. */
export async function storePhoto(
  runtime: Runtime,
  sourceUri: string,
  photoPath: string,
): Promise<ImageSize> {
  const size = await storeJpeg(runtime, sourceUri, photoPath, PHOTO_LONG_EDGE_PX);
  const storedUri = runtime.documentFiles.getUri(photoPath);
  await storeJpeg(runtime, storedUri, getThumbnailPath(photoPath), THUMBNAIL_LONG_EDGE_PX);
  return size;
}

type PhotoDeletionRuntime = Pick<Runtime, 'database' | 'documentFiles'>;

async function deleteBatch(
  { database, documentFiles }: PhotoDeletionRuntime,
  deletions: PhotoDeletion[],
): Promise<void> {
  const outcomes = await Promise.allSettled(
    deletions.map(async ({ id, photoPath }) => {
      await documentFiles.deleteFile(photoPath);
      await documentFiles.deleteFile(getThumbnailPath(photoPath));
      return id;
    }),
  );
  const completedIds = outcomes.flatMap((outcome) =>
    outcome.status === 'fulfilled' ? outcome.value : [],
  );
  await completePhotoDeletions(database, completedIds);
}

/**
 * Deletes the queued photo files. It never rejects: the change that queued them is committed, and
 * whatever fails stays queued for the next call.
 */
export async function deletePendingFiles(runtime: PhotoDeletionRuntime): Promise<void> {
  try {
    let deletions = await listPhotoDeletions(runtime.database, 0);
    for (let last = deletions.at(-1); last; last = deletions.at(-1)) {
      await deleteBatch(runtime, deletions);
      deletions = await listPhotoDeletions(runtime.database, last.id);
    }
  } catch {
    // The queue is unchanged.
  }
}
