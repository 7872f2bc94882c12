import { compareFields } from '@/domain/fields';
import type { FieldSelection } from '@/domain/settings';
import { createNameKey } from '@/domain/text';
import type { Coordinates, Field, FieldSummary } from '@/domain/types';

import type { Database } from './database';
import { CURRENT_TIME, JSON_LIST, LOCAL_DATE } from './sqlFragments';

const FIELD_COLUMNS = 'fields.id, fields.folder_id AS folderId, folders.name AS folderName, label';
const FIELD_TABLES = 'fields JOIN folders ON folders.id = fields.folder_id';

export async function findFieldId(
  database: Database,
  folderId: string,
  label: string | null,
): Promise<number | null> {
  const field = await database.getFirst<{ id: number }>(
    'SELECT id FROM fields WHERE folder_id = ? AND label_key = ?',
    [folderId, createNameKey(label ?? '')],
  );
  return field?.id ?? null;
}

/** An existing field keeps its spelling, so "f1" joins "F1". */
export async function findOrCreateFieldId(
  database: Database,
  folderId: string,
  label: string | null,
): Promise<number> {
  const existingId = await findFieldId(database, folderId, label);
  if (existingId !== null) return existingId;

  const created = await database.getFirst<{ id: number }>(
    'INSERT INTO fields (folder_id, label, label_key) VALUES (?, ?, ?) RETURNING id',
    [folderId, label, createNameKey(label ?? '')],
  );
  if (!created) throw new Error(`INSERT INTO fields returned no row for folderId ${folderId}`);
  return created.id;
}

/** A field exists only while it has records. */
export function deleteFieldIfEmpty(database: Database, fieldId: number): Promise<void> {
  return database.run(
    'DELETE FROM fields WHERE id = ? AND NOT EXISTS (SELECT 1 FROM records WHERE field_id = fields.id)',
    [fieldId],
  );
}

/** Relabels all of the field's records. If another field has `label`, they move into that field. */
export function renameField(database: Database, field: Field, label: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const targetId = (await findFieldId(transaction, field.folderId, label)) ?? field.id;
    await transaction.run(
      `UPDATE records SET field_id = ?, updated_at = ${CURRENT_TIME} WHERE field_id = ?`,
      [targetId, field.id],
    );
    await deleteFieldIfEmpty(transaction, field.id);
    await transaction.run('UPDATE fields SET label = ?, label_key = ? WHERE id = ?', [
      label,
      createNameKey(label),
      field.id,
    ]);
  });
}

export async function listSelectedFields(
  database: Database,
  { folderIds, fieldIds }: FieldSelection,
): Promise<Field[]> {
  const fields = await database.getAll<Field>(
    `SELECT ${FIELD_COLUMNS} FROM ${FIELD_TABLES}
     WHERE fields.folder_id IN ${JSON_LIST} OR fields.id IN ${JSON_LIST}`,
    [JSON.stringify(folderIds), JSON.stringify(fieldIds)],
  );
  return fields.sort(compareFields);
}

/** The fields of one folder, or of all folders when `folderId` is null, in natural order. */
export async function listFieldSummaries(
  database: Database,
  folderId: string | null,
): Promise<FieldSummary[]> {
  const fieldRecords = 'FROM records WHERE field_id = fields.id';
  const rows = await database.getAll<
    Omit<FieldSummary, 'coordinates'> & { coordinates: string | null }
  >(
    `SELECT ${FIELD_COLUMNS},
       (SELECT count(*) ${fieldRecords}) AS recordCount,
       (SELECT ${LOCAL_DATE} ${fieldRecords} ORDER BY captured_at_ms LIMIT 1) AS firstDate,
       (SELECT ${LOCAL_DATE} ${fieldRecords} ORDER BY captured_at_ms DESC LIMIT 1) AS lastDate,
       (SELECT json_object('latitude', latitude, 'longitude', longitude) ${fieldRecords}
        AND latitude IS NOT NULL ORDER BY captured_at_ms DESC LIMIT 1) AS coordinates
     FROM ${FIELD_TABLES} ${folderId === null ? '' : 'WHERE fields.folder_id = ?'}`,
    folderId === null ? [] : [folderId],
  );
  return rows
    .map((row) => ({
      ...row,
      coordinates: row.coordinates === null ? null : (JSON.parse(row.coordinates) as Coordinates),
    }))
    .sort(compareFields);
}
