import { openDatabase } from '@/db/database';
import { writeDataset } from '@/dev/sampleData/writeDataset';
import { buildGrowthSeries } from '@/domain/comparison/growthSeries';
import { addDays } from '@/domain/dates';
import { BLANK_ITEM } from '@/domain/itemForm';

import { createSqlJsConnection } from './sqlJsConnection';

const SOWING_DATE = '2026-05-01';

export const HEIGHT_ITEM = { ...BLANK_ITEM, name: 'Height', unit: 'cm', max: 300 };
export const NITROGEN_ITEM = {
  ...BLANK_ITEM,
  name: 'N rate',
  unit: 'kg/ha',
  decimals: 0,
  defaultValue: 40,
};
export const SOWING_ITEM = { ...BLANK_ITEM, name: 'Sowing date', type: 'date', decimals: 0 };

/** A stored item whose id is its name. */
export function createItem(definition, overrides = {}) {
  return { ...definition, id: definition.name, isActive: true, ...overrides };
}

export function createTimestampOnDay(dayOffset, time = '10:00') {
  return `${addDays(SOWING_DATE, dayOffset)}T${time}:00+09:00`;
}

export function createSampleRecord(overrides = {}) {
  return {
    folderName: 'Plot A',
    fieldLabel: 'F1',
    capturedAt: createTimestampOnDay(10),
    location: null,
    values: {},
    image: { vigor: 'medium', stage: 1 },
    ...overrides,
  };
}

/** One record for each `[dayOffset, height]`, with the sowing date on all of them. */
export function createFieldRecords(fieldLabel, heightsByDay, overrides = {}) {
  return heightsByDay.map(([dayOffset, height]) =>
    createSampleRecord({
      fieldLabel,
      capturedAt: createTimestampOnDay(dayOffset),
      values: { Height: height, 'Sowing date': SOWING_DATE },
      ...overrides,
    }),
  );
}

export async function createTestDatabase({ items = [], records = [], emptyFolderNames = [] } = {}) {
  const connection = await createSqlJsConnection();
  const database = await openDatabase(connection);
  const ids = await writeDataset(database, { items, records, emptyFolderNames });
  return { connection, database, ...ids };
}

/** Builds series from `{ label: [[dayOffset, value, originDate?], …] }`, all in one folder. */
export function buildTestSeries(samplesByLabel, alignment = 'dateItem') {
  const entries = Object.entries(samplesByLabel);
  const fields = entries.map(([label], id) => ({
    id,
    label,
    folderId: 'folder',
    folderName: 'Plot A',
  }));
  const observations = entries.flatMap(([label, samples], fieldId) =>
    samples.map(([dayOffset, value, originDate = SOWING_DATE], index) => ({
      recordId: `${label}${index}`,
      fieldId,
      capturedAt: createTimestampOnDay(dayOffset),
      photoPath: `photos/${label}${index}.jpg`,
      value,
      originDate,
    })),
  );
  return buildGrowthSeries(fields, observations, alignment);
}

export function createPoints(samples) {
  return buildTestSeries({ A: samples }).series[0].points;
}
