import { DAY_MS, getLocalDate } from '@/domain/dates';
import type { PreviousValue, Timestamp } from '@/domain/types';

import type { Database } from './database';
import { findFieldId } from './fieldRepository';
import { LOCAL_DATE } from './sqlFragments';

export interface FieldHistoryRequest {
  folderId: string;
  fieldLabel: string;
  capturedAt: Timestamp;
  /** The record being edited, which is no part of its own history. */
  recordId: string | null;
}

export interface FieldHistory {
  /** The record's position among the field's records of its local date, from 1. */
  sampleNumber: number;
  previousValues: Record<string, PreviousValue>;
}

async function countEarlierSamples(
  database: Database,
  fieldId: number,
  { capturedAt, recordId }: FieldHistoryRequest,
): Promise<number> {
  const capturedAtMs = Date.parse(capturedAt);
  const row = await database.getFirst<{ sampleCount: number }>(
    `SELECT count(*) AS sampleCount FROM records
     WHERE field_id = ? AND captured_at_ms > ? AND ${LOCAL_DATE} = ?
       AND (captured_at_ms, row_id) < (?, coalesce((SELECT row_id FROM records WHERE id = ?), ?))
       AND id IS NOT ?`,
    [
      fieldId,
      capturedAtMs - 2 * DAY_MS,
      getLocalDate(capturedAt),
      capturedAtMs,
      recordId,
      Number.MAX_SAFE_INTEGER,
      recordId,
    ],
  );
  return row?.sampleCount ?? 0;
}

/** For a number item, the mean of the latest earlier day. For a date item, the latest value. */
async function findPreviousValues(
  database: Database,
  fieldId: number,
  { capturedAt, recordId }: FieldHistoryRequest,
): Promise<FieldHistory['previousValues']> {
  // With one max() in a query, SQLite takes the other plain columns from that row.
  const rows = await database.getAll<PreviousValue & { itemId: string }>(
    `SELECT itemId, max(date) AS date, value FROM (
       SELECT item_id AS itemId, ${LOCAL_DATE} AS date, max(captured_at_ms),
         coalesce(avg(number_value), date_value) AS value
       FROM records CROSS JOIN measurement_values ON record_row_id = records.row_id
       WHERE field_id = ?1 AND records.id IS NOT ?2
         AND iif(date_value IS NULL, ${LOCAL_DATE} < ?3, ${LOCAL_DATE} <= ?3)
       GROUP BY itemId, date)
     GROUP BY itemId`,
    [fieldId, recordId, getLocalDate(capturedAt)],
  );
  return Object.fromEntries(rows.map(({ itemId, date, value }) => [itemId, { date, value }]));
}

export async function getFieldHistory(
  database: Database,
  request: FieldHistoryRequest,
): Promise<FieldHistory> {
  const fieldId = await findFieldId(database, request.folderId, request.fieldLabel);
  if (fieldId === null) return { sampleNumber: 1, previousValues: {} };
  return {
    sampleNumber: (await countEarlierSamples(database, fieldId, request)) + 1,
    previousValues: await findPreviousValues(database, fieldId, request),
  };
}
