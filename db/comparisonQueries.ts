import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import type {
  Alignment,
  DateItemUsage,
  Measurement,
  MeasurementUsage,
} from '@/domain/comparison/choices';
import type { Observation } from '@/domain/comparison/types';
import { FLOAT_TOLERANCE } from '@/domain/numbers';

import type { Database } from './database';
import { JSON_LIST, LOCAL_DATE, selectEstimateValue } from './sqlFragments';

const USAGE_BATCH_SIZE = 50;

/**
 * The records of `fieldIds`, oldest first, with one measurement and one date item.
 * Within one instant the date decides, so the order of entry cannot change an inherited origin date.
 */
export async function listObservations(
  database: Database,
  fieldIds: number[],
  measurement: Measurement | null,
  alignment: Alignment,
): Promise<Observation[]> {
  const value =
    measurement?.source === 'estimate'
      ? selectEstimateValue(measurement.kind)
      : 'measured.number_value';
  // One JSON text crosses from SQLite to JavaScript much faster than thousands of rows.
  const row = await database.getFirst<{ json: string }>(
    `SELECT json_group_array(
       json_object('recordId', id, 'fieldId', field_id, 'capturedAt', captured_at,
         'photoPath', photo_path, 'value', ${value}, 'originDate', origin.date_value)
       ORDER BY captured_at_ms, origin.date_value NULLS LAST, row_id) AS json
     FROM records
     LEFT JOIN measurement_values AS measured
       ON measured.record_row_id = row_id AND measured.item_id = ?
     LEFT JOIN measurement_values AS origin ON origin.record_row_id = row_id AND origin.item_id = ?
     WHERE field_id IN ${JSON_LIST}`,
    [
      measurement?.source === 'item' ? measurement.id : null,
      alignment.kind === 'dateItem' ? alignment.id : null,
      JSON.stringify(fieldIds),
    ],
  );
  return JSON.parse(row?.json ?? '[]') as Observation[];
}

function readMeasurementUsages(
  database: Database,
  fieldIds: number[],
): Promise<MeasurementUsage[]> {
  return database.getAll<MeasurementUsage>(
    `WITH selected AS (
       SELECT row_id, field_id, ${LOCAL_DATE} AS date FROM records WHERE field_id IN ${JSON_LIST}
     ), samples AS (
       SELECT item_id AS measurementId, field_id, date, number_value AS value
       FROM selected CROSS JOIN measurement_values ON record_row_id = selected.row_id
       WHERE number_value IS NOT NULL
       UNION ALL
       SELECT kind, field_id, date, value
       FROM selected CROSS JOIN estimates ON record_row_id = selected.row_id WHERE status = 'done'
     ), days AS (
       SELECT measurementId, field_id, avg(value) AS mean, count(*) AS valueCount
       FROM samples GROUP BY field_id, measurementId, date
     ), series AS (
       SELECT measurementId, max(mean) - min(mean) > ${FLOAT_TOLERANCE} AS isChanging,
         sum(valueCount) AS valueCount
       FROM days GROUP BY field_id, measurementId
     )
     SELECT measurementId, sum(isChanging) AS changingFieldCount, sum(valueCount) AS valueCount
     FROM series GROUP BY measurementId`,
    [JSON.stringify(fieldIds)],
  );
}

/** Reads a batch of fields at a time, which keeps SQLite's sorts small and lets other reads in. */
export async function listMeasurementUsages(
  database: Database,
  fieldIds: number[],
): Promise<MeasurementUsage[]> {
  const usages: MeasurementUsage[] = [];
  for (const batch of chunk(fieldIds, USAGE_BATCH_SIZE))
    usages.push(...(await readMeasurementUsages(database, batch)));
  return Object.entries(groupBy(usages, 'measurementId')).map(([measurementId, group]) => ({
    measurementId,
    changingFieldCount: sumBy(group, 'changingFieldCount'),
    valueCount: sumBy(group, 'valueCount'),
  }));
}

export function listDateItemUsages(
  database: Database,
  fieldIds: number[],
): Promise<DateItemUsage[]> {
  return database.getAll<DateItemUsage>(
    `SELECT item_id AS itemId, count(DISTINCT field_id) AS fieldCount, min(date_value) AS earliestDate
     FROM records CROSS JOIN measurement_values ON record_row_id = records.row_id
     WHERE field_id IN ${JSON_LIST} AND date_value IS NOT NULL GROUP BY item_id`,
    [JSON.stringify(fieldIds)],
  );
}
