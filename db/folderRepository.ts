import uniq from 'lodash/uniq';
import uuid from 'react-native-uuid';

import { createNameKey } from '@/domain/text';
import type { Folder, FolderSummary } from '@/domain/types';
import { ValidationError } from '@/domain/validation';

import type { Database } from './database';
import { CURRENT_TIME } from './sqlFragments';

async function assertNameIsFree(database: Database, { id, name }: Folder): Promise<void> {
  const duplicate = await database.getFirst(
    'SELECT 1 FROM folders WHERE name_key = ? AND id <> ?',
    [createNameKey(name), id],
  );
  if (duplicate) throw new ValidationError({ code: 'duplicateFolderName' });
}

export function createFolder(database: Database, name: string): Promise<Folder> {
  const folder = { id: uuid.v4(), name };
  return database.runTransaction(async (transaction) => {
    await assertNameIsFree(transaction, folder);
    await transaction.run(
      `INSERT INTO folders (id, name, name_key, created_at, updated_at)
       VALUES (?, ?, ?, ${CURRENT_TIME}, ${CURRENT_TIME})`,
      [folder.id, name, createNameKey(name)],
    );
    return folder;
  });
}

export function renameFolder(database: Database, folder: Folder): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await assertNameIsFree(transaction, folder);
    await transaction.run(
      `UPDATE folders SET name = ?, name_key = ?, updated_at = ${CURRENT_TIME} WHERE id = ?`,
      [folder.name, createNameKey(folder.name), folder.id],
    );
  });
}

/** Cascades to the folder's records, values, estimates and drafts, and queues their photos. */
export function deleteFolder(database: Database, folderId: string): Promise<void> {
  return database.run('DELETE FROM folders WHERE id = ?', [folderId]);
}

export function findFolder(database: Database, folderId: string): Promise<Folder | null> {
  return database.getFirst('SELECT id, name FROM folders WHERE id = ?', [folderId]);
}

async function listCoverRecords(database: Database, folderId: string, recordCount: number) {
  const offsets = uniq([0, Math.floor(recordCount / 2), recordCount - 1]);
  const records = await Promise.all(
    offsets.map((offset) =>
      database.getFirst<{ photoPath: string; capturedAt: string }>(
        `SELECT photo_path AS photoPath, captured_at AS capturedAt FROM records WHERE folder_id = ?
         ORDER BY captured_at_ms DESC, row_id DESC LIMIT 1 OFFSET ?`,
        [folderId, offset],
      ),
    ),
  );
  return records.filter((record) => record !== null);
}

export async function listFolderSummaries(database: Database): Promise<FolderSummary[]> {
  const folders = await database.getAll<Folder & { recordCount: number }>(
    `SELECT id, name, (SELECT count(*) FROM records WHERE folder_id = folders.id) AS recordCount
     FROM folders`,
  );
  return Promise.all(
    folders.map(async (folder) => {
      const coverRecords = await listCoverRecords(database, folder.id, folder.recordCount);
      return {
        ...folder,
        lastCapturedAt: coverRecords[0]?.capturedAt ?? null,
        coverPhotoPaths: coverRecords.map(({ photoPath }) => photoPath),
      };
    }),
  );
}
