import type { ExportRecord } from '@/domain/export/recordColumns';
import { createCoordinates } from '@/domain/geography';
import type { MeasurementValues, RecordSummary } from '@/domain/types';

import type { Database } from './database';
import { JSON_LIST, selectEstimateValue, VALUES_JSON } from './sqlFragments';

const RECORD_PAGE_SIZE = 60;
const EXPORT_BATCH_SIZE = 250;

/** The sort key of the last row read. Seeking to it costs the same on every page. */
export interface RecordCursor {
  capturedAtMs: number;
  rowId: number;
}

export interface RecordPage {
  records: RecordSummary[];
  nextCursor: RecordCursor | null;
}

interface ListRow extends RecordCursor {
  id: string;
  fieldLabel: string | null;
  photoPath: string;
  capturedAt: string;
  latitude: number | null;
  longitude: number | null;
  estimatedYield: number | null;
  estimatedBiomass: number | null;
}

type SummaryRow = ListRow & { folderId: string; folderName: string };

const LIST_COLUMNS = `records.id, label AS fieldLabel, photo_path AS photoPath,
  captured_at AS capturedAt, latitude, longitude, captured_at_ms AS capturedAtMs, row_id AS rowId,
  ${selectEstimateValue('yield')} AS estimatedYield,
  ${selectEstimateValue('biomass')} AS estimatedBiomass`;

// CROSS JOIN keeps `records` as the outer loop, so its index supplies the order.
const SELECT_SUMMARIES = `SELECT ${LIST_COLUMNS}, folders.id AS folderId, folders.name AS folderName
  FROM records CROSS JOIN fields ON fields.id = field_id
  CROSS JOIN folders ON folders.id = records.folder_id`;

function toRecordSummary(row: SummaryRow): RecordSummary {
  return {
    id: row.id,
    folderId: row.folderId,
    folderName: row.folderName,
    fieldLabel: row.fieldLabel,
    photoPath: row.photoPath,
    capturedAt: row.capturedAt,
    coordinates: createCoordinates(row.latitude, row.longitude),
    estimatedYield: row.estimatedYield,
    estimatedBiomass: row.estimatedBiomass,
  };
}

function getNextCursor(rows: ListRow[], limit: number): RecordCursor | null {
  const lastRow = rows[limit - 1];
  return lastRow ? { capturedAtMs: lastRow.capturedAtMs, rowId: lastRow.rowId } : null;
}

/** One page of a folder, or of one of its fields, newest first. */
export async function listRecordsByFolder(
  database: Database,
  { folderId, fieldId }: { folderId: string; fieldId: number | null },
  cursor: RecordCursor | null,
): Promise<RecordPage> {
  const rows = await database.getAll<SummaryRow>(
    `${SELECT_SUMMARIES} WHERE ${fieldId === null ? 'records.folder_id' : 'field_id'} = ?
     AND (captured_at_ms, row_id) < (?, ?)
     ORDER BY captured_at_ms DESC, row_id DESC LIMIT ${RECORD_PAGE_SIZE}`,
    [fieldId ?? folderId, cursor?.capturedAtMs ?? Number.MAX_SAFE_INTEGER, cursor?.rowId ?? 0],
  );
  return { records: rows.map(toRecordSummary), nextCursor: getNextCursor(rows, RECORD_PAGE_SIZE) };
}

/** Oldest first. */
export async function listRecordsByIds(
  database: Database,
  recordIds: string[],
): Promise<RecordSummary[]> {
  const rows = await database.getAll<SummaryRow>(
    `${SELECT_SUMMARIES} WHERE records.id IN ${JSON_LIST} ORDER BY captured_at_ms, row_id`,
    [JSON.stringify(recordIds)],
  );
  return rows.map(toRecordSummary);
}

/** The record that was added last, whatever its capture time. */
export async function findLastRecord(database: Database): Promise<RecordSummary | null> {
  const row = await database.getFirst<SummaryRow>(
    `${SELECT_SUMMARIES} ORDER BY row_id DESC LIMIT 1`,
  );
  return row && toRecordSummary(row);
}

export async function countRecords(database: Database, folderId: string): Promise<number> {
  const row = await database.getFirst<{ recordCount: number }>(
    'SELECT count(*) AS recordCount FROM records WHERE folder_id = ?',
    [folderId],
  );
  return row?.recordCount ?? 0;
}

/** Passes the folder's records to `handleBatch`, oldest first, one batch in memory at a time. */
export async function readExportBatches(
  database: Database,
  folderId: string,
  handleBatch: (records: ExportRecord[]) => Promise<void>,
): Promise<void> {
  type ExportRow = ListRow & { accuracyM: number | null; notes: string; valuesJson: string };
  let cursor: RecordCursor | null = { capturedAtMs: Number.MIN_SAFE_INTEGER, rowId: 0 };
  while (cursor) {
    const rows: ExportRow[] = await database.getAll<ExportRow>(
      `SELECT ${LIST_COLUMNS}, accuracy_m AS accuracyM, notes, ${VALUES_JSON} AS valuesJson
       FROM records CROSS JOIN fields ON fields.id = field_id
       WHERE records.folder_id = ? AND (captured_at_ms, row_id) > (?, ?)
       ORDER BY captured_at_ms, row_id LIMIT ${EXPORT_BATCH_SIZE}`,
      [folderId, cursor.capturedAtMs, cursor.rowId],
    );
    await handleBatch(
      rows.map((row) => ({ ...row, values: JSON.parse(row.valuesJson) as MeasurementValues })),
    );
    cursor = getNextCursor(rows, EXPORT_BATCH_SIZE);
  }
}
