import { createCoordinates } from '@/domain/geography';
import type { CalendarDate, CropRecord, MeasurementValues, RecordLocation } from '@/domain/types';

import type { Database } from './database';
import { deleteFieldIfEmpty, findOrCreateFieldId } from './fieldRepository';
import { CURRENT_TIME, JSON_LIST, VALUES_JSON } from './sqlFragments';

interface RecordRow extends Omit<CropRecord, 'photo' | 'location' | 'values'> {
  path: string;
  width: number;
  height: number;
  tiltDeg: number | null;
  latitude: number | null;
  longitude: number | null;
  accuracyM: number | null;
  valuesJson: string;
}

export async function findRecord(database: Database, recordId: string): Promise<CropRecord | null> {
  const row = await database.getFirst<RecordRow>(
    `SELECT records.id, records.folder_id AS folderId, label AS fieldLabel,
       captured_at AS capturedAt, notes, photo_path AS path, photo_width AS width,
       photo_height AS height, tilt_deg AS tiltDeg, latitude, longitude, accuracy_m AS accuracyM,
       ${VALUES_JSON} AS valuesJson
     FROM records JOIN fields ON fields.id = field_id WHERE records.id = ?`,
    [recordId],
  );
  if (!row) return null;

  const { path, width, height, tiltDeg, latitude, longitude, accuracyM, valuesJson, ...rest } = row;
  const coordinates = createCoordinates(latitude, longitude);
  return {
    ...rest,
    photo: { path, width, height, tiltDeg },
    location: coordinates && { ...coordinates, accuracyM },
    values: JSON.parse(valuesJson) as MeasurementValues,
  };
}

function upsertRecordRow(database: Database, record: CropRecord, fieldId: number): Promise<void> {
  return database.run(
    `INSERT INTO records (id, folder_id, field_id, photo_path, photo_width, photo_height, tilt_deg,
       captured_at, captured_at_ms, latitude, longitude, accuracy_m, notes, created_at, updated_at)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?12, ?13, ${CURRENT_TIME}, ${CURRENT_TIME})
     ON CONFLICT (id) DO UPDATE SET field_id = ?3, photo_path = ?4, photo_width = ?5,
       photo_height = ?6, tilt_deg = ?7, captured_at = ?8, captured_at_ms = ?9, latitude = ?10,
       longitude = ?11, accuracy_m = ?12, notes = ?13, updated_at = ${CURRENT_TIME}`,
    [
      record.id,
      record.folderId,
      fieldId,
      record.photo.path,
      record.photo.width,
      record.photo.height,
      record.photo.tiltDeg,
      record.capturedAt,
      Date.parse(record.capturedAt),
      record.location?.latitude ?? null,
      record.location?.longitude ?? null,
      record.location?.accuracyM ?? null,
      record.notes,
    ],
  );
}

async function replaceValues(database: Database, { id, values }: CropRecord): Promise<void> {
  await database.run(
    'DELETE FROM measurement_values WHERE record_row_id = (SELECT row_id FROM records WHERE id = ?)',
    [id],
  );
  await database.run(
    `INSERT INTO measurement_values (record_row_id, item_id, number_value, date_value)
     SELECT row_id, entry.key, iif(entry.type = 'text', NULL, entry.value),
       iif(entry.type = 'text', entry.value, NULL)
     FROM records, json_each(?) AS entry WHERE records.id = ?`,
    [JSON.stringify(values), id],
  );
}

/** Runs `change`, then removes the field that the record was in if that left it empty. */
function changeRecord(
  database: Database,
  recordId: string,
  change: (transaction: Database) => Promise<void>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const previous = await transaction.getFirst<{ fieldId: number }>(
      'SELECT field_id AS fieldId FROM records WHERE id = ?',
      [recordId],
    );
    await change(transaction);
    if (previous) await deleteFieldIfEmpty(transaction, previous.fieldId);
  });
}

/** Inserts or updates. A changed photo path queues the old photo and removes the estimates. */
export function saveRecord(database: Database, record: CropRecord): Promise<void> {
  return changeRecord(database, record.id, async (transaction) => {
    const fieldId = await findOrCreateFieldId(transaction, record.folderId, record.fieldLabel);
    await upsertRecordRow(transaction, record, fieldId);
    await replaceValues(transaction, record);
  });
}

/** Cascades to the record's values and estimates, and queues its photo. */
export function deleteRecord(database: Database, recordId: string): Promise<void> {
  return changeRecord(database, recordId, (transaction) =>
    transaction.run('DELETE FROM records WHERE id = ?', [recordId]),
  );
}

export function setLocationIfMissing(
  database: Database,
  recordId: string,
  { latitude, longitude, accuracyM }: RecordLocation,
): Promise<void> {
  return database.run(
    `UPDATE records SET latitude = ?, longitude = ?, accuracy_m = ?, updated_at = ${CURRENT_TIME}
     WHERE id = ? AND latitude IS NULL`,
    [latitude, longitude, accuracyM, recordId],
  );
}

export function setDateValueOnRecords(
  database: Database,
  { recordIds, itemId, date }: { recordIds: string[]; itemId: string; date: CalendarDate },
): Promise<void> {
  const recordIdsJson = JSON.stringify(recordIds);
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      `REPLACE INTO measurement_values (record_row_id, item_id, date_value)
       SELECT row_id, ?, ? FROM records WHERE id IN ${JSON_LIST}`,
      [itemId, date, recordIdsJson],
    );
    await transaction.run(
      `UPDATE records SET updated_at = ${CURRENT_TIME} WHERE id IN ${JSON_LIST}`,
      [recordIdsJson],
    );
  });
}
