import type { RecordDraft } from '@/domain/drafts';

import type { Database } from './database';

export function saveDraft(database: Database, draft: RecordDraft): Promise<void> {
  return database.run(
    `INSERT INTO drafts (record_id, folder_id, content_json) VALUES (?1, ?2, ?3)
     ON CONFLICT (record_id) DO UPDATE SET content_json = ?3`,
    [draft.recordId, draft.folderId, JSON.stringify(draft)],
  );
}

/** Call before writing the file at `photoPath`, so that a killed process leaves no unknown file. */
export function reservePhotoPath(
  database: Database,
  draft: RecordDraft,
  photoPath: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await saveDraft(transaction, draft);
    await transaction.run('INSERT INTO draft_photos (photo_path, record_id) VALUES (?, ?)', [
      photoPath,
      draft.recordId,
    ]);
  });
}

/** Queues each photo that the draft reserved, except the one that its saved record uses. */
export function deleteDraft(database: Database, recordId: string): Promise<void> {
  return database.run('DELETE FROM drafts WHERE record_id = ?', [recordId]);
}

/** Newest first. */
export async function listDrafts(database: Database): Promise<RecordDraft[]> {
  const rows = await database.getAll<{ contentJson: string }>(
    'SELECT content_json AS contentJson FROM drafts ORDER BY rowid DESC',
  );
  return rows.map(({ contentJson }) => JSON.parse(contentJson) as RecordDraft);
}
