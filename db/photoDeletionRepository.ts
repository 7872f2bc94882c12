import type { Database } from './database';
import { JSON_LIST } from './sqlFragments';

const BATCH_SIZE = 100;

export interface PhotoDeletion {
  id: number;
  photoPath: string;
}

export function listPhotoDeletions(database: Database, afterId: number): Promise<PhotoDeletion[]> {
  return database.getAll<PhotoDeletion>(
    `SELECT id, photo_path AS photoPath FROM pending_photo_deletions
     WHERE id > ? ORDER BY id LIMIT ${BATCH_SIZE}`,
    [afterId],
  );
}

export function completePhotoDeletions(database: Database, ids: number[]): Promise<void> {
  return database.run(`DELETE FROM pending_photo_deletions WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
}
