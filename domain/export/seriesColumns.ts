import type { GrowthSeries } from '../comparison/types';
import { serializeCsvHeader, serializeCsvRows } from './csv';

const SERIES_COLUMNS = [
  'folder',
  'field_label',
  'origin_date',
  'date',
  'day_offset',
  'mean',
  'sample_count',
  'min',
  'max',
  'standard_deviation',
  'measurement',
  'unit',
];

/** A tidy CSV with one row for each point of each field series. */
export function serializeSeriesCsv(
  fieldSeries: GrowthSeries[],
  measurement: { name: string; unit: string | null },
): string {
  const rows = fieldSeries.flatMap(({ folderName, field, originDate, points }) =>
    points.map((point) => [
      folderName,
      field?.label ?? null,
      originDate,
      point.date,
      originDate === null ? null : point.dayOffset,
      point.mean,
      point.sampleCount,
      point.min,
      point.max,
      point.standardDeviation,
      measurement.name,
      measurement.unit,
    ]),
  );
  return serializeCsvHeader(SERIES_COLUMNS) + serializeCsvRows(rows);
}
