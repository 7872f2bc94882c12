import { parse } from 'papaparse';
import { getLocalDate, toDayNumber } from '@/domain/dates';
import { BLANK_ITEM } from '@/domain/itemForm';
import { MAX_DECIMALS } from '@/domain/numbers';
import type { MeasurementItemDefinition } from '@/domain/types';

import { getGrowthStage } from './growthModel';
import type { Dataset, SampleRecord } from './types';

const LEADING_COLUMNS = ['folder', 'field_label', 'captured_at', 'latitude', 'longitude'];

/** Splits a `Name [unit]` header. */
export function parseColumnName(header: string): { name: string; unit: string | null } {
  const match = /^(.*) \[(.*)\]$/.exec(header);
  return { name: match?.[1] ?? header, unit: match?.[2] ?? null };
}

function createNumberItem(header: string, cells: string[]): MeasurementItemDefinition {
  const decimals = cells.reduce((most, cell) => Math.max(most, cell.split('.')[1]?.length ?? 0), 0);
  return { ...BLANK_ITEM, ...parseColumnName(header), decimals: Math.min(decimals, MAX_DECIMALS) };
}

function parseRow(row: string[], items: MeasurementItemDefinition[]): SampleRecord {
  const [folderName = '', fieldLabel, capturedAt = '', latitude, longitude, ...cells] = row;
  const values = items.flatMap(({ name, type }, index) => {
    const cell = cells[index];
    return cell ? [[name, type === 'date' ? cell : Number(cell)] as const] : [];
  });
  const cropAge = cells[0] ? toDayNumber(getLocalDate(capturedAt)) - toDayNumber(cells[0]) : 0;
  return {
    folderName,
    fieldLabel: fieldLabel === '' ? null : (fieldLabel ?? null),
    capturedAt,
    location:
      latitude && longitude
        ? { latitude: Number(latitude), longitude: Number(longitude), accuracyM: null }
        : null,
    values: Object.fromEntries(values),
    image: { vigor: 'medium', stage: getGrowthStage(cropAge) },
  };
}

/** Reads a trial: the leading columns, one date item, then number items named `Name [unit]`. */
export function parseTrialCsv(text: string): Dataset {
  const [headers = [], ...rows] = parse<string[]>(text, { skipEmptyLines: true }).data;
  const [dateHeader, ...numberHeaders] = headers.slice(LEADING_COLUMNS.length);
  if (dateHeader === undefined || LEADING_COLUMNS.some((name, index) => headers[index] !== name)) {
    throw new Error(
      `The header must start with ${LEADING_COLUMNS.join()} and a date item, received ${headers.join()}`,
    );
  }

  const items: MeasurementItemDefinition[] = [
    { ...BLANK_ITEM, name: dateHeader, type: 'date', decimals: 0 },
    ...numberHeaders.map((header, index) =>
      createNumberItem(
        header,
        rows.map((row) => row[LEADING_COLUMNS.length + 1 + index] ?? ''),
      ),
    ),
  ];
  return { items, records: rows.map((row) => parseRow(row, items)) };
}
