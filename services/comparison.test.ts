import { execFileSync } from 'node:child_process';
import * as fc from 'fast-check';
import range from 'lodash/range';

import { createPendingEstimate } from '@/db/estimateRepository';
import { listFieldSummaries, renameField } from '@/db/fieldRepository';
import { deleteItem, setItemActive } from '@/db/itemRepository';
import { findLastRecord } from '@/db/recordListQueries';
import { DEFAULT_COMPARISON_OPTIONS } from '@/domain/settings';
import {
  createFieldRecords,
  createSampleRecord,
  createTestDatabase,
  createTimestampOnDay,
  HEIGHT_ITEM,
  NITROGEN_ITEM,
  SOWING_ITEM,
} from '@/tests/support/fixtures';

import { loadComparison } from './comparison';

const ITEMS = [NITROGEN_ITEM, HEIGHT_ITEM, { ...SOWING_ITEM, name: 'Heading date' }, SOWING_ITEM];

async function setUpComparison(records) {
  const context = await createTestDatabase({ items: ITEMS, records });
  const loadRequest = (request = {}) =>
    loadComparison(context.database, { ...DEFAULT_COMPARISON_OPTIONS, ...request });
  return { ...context, loadRequest };
}

const loadDefaults = async (records) => (await setUpComparison(records)).loadRequest();
const createDayRecord = (day, values, fieldLabel = 'F1') =>
  createSampleRecord({ fieldLabel, capturedAt: createTimestampOnDay(day), values });

describe('the default measurement', () => {
  it('is the one that changes over time, and not a treatment with more values', async () => {
    const { measurement } = await loadDefaults([
      createDayRecord(10, { 'N rate': 40, Height: 20 }),
      createDayRecord(20, { 'N rate': 40, Height: 30 }),
      createDayRecord(30, { 'N rate': 40 }),
    ]);
    expect(measurement.name).toBe('Height');
  });

  it('counts the fields of every batch', async () => {
    const createChangingField = (name, label) => [
      createDayRecord(10, { [name]: 1 }, label),
      createDayRecord(20, { [name]: 2 }, label),
    ];
    const records = range(90).flatMap((index) =>
      createChangingField(index < 40 ? 'N rate' : 'Height', `F${index}`),
    );
    expect((await loadDefaults(records)).measurement.name).toBe('Height');
  });

  it('has the most values on a tie', async () => {
    const { measurement } = await loadDefaults([
      createDayRecord(10, { 'N rate': 40, Height: 20 }),
      createDayRecord(10, { Height: 30 }),
    ]);
    expect(measurement.name).toBe('Height');
  });

  it('is the first item on a full tie', async () => {
    expect(
      (await loadDefaults([createDayRecord(10, { 'N rate': 40, Height: 20 })])).measurement.name,
    ).toBe('N rate');
  });
});

describe('the default alignment', () => {
  it('is the date item that the most fields have', async () => {
    const { alignment } = await loadDefaults([
      createDayRecord(10, { 'Sowing date': '2026-05-01', 'Heading date': '2026-08-01' }, 'F1'),
      createDayRecord(10, { 'Heading date': '2026-08-01' }, 'F2'),
    ]);
    expect(alignment.name).toBe('Heading date');
  });

  it('has the earliest dates on a tie', async () => {
    const { alignment } = await loadDefaults([
      createDayRecord(10, { 'Sowing date': '2026-05-01', 'Heading date': '2026-08-01' }),
    ]);
    expect(alignment.name).toBe('Sowing date');
  });

  it('is the calendar when no field has a date', async () => {
    expect((await loadDefaults([createDayRecord(10, {})])).alignment.kind).toBe('calendar');
  });
});

describe('loadComparison', () => {
  it('treats one label in two folders as two fields', async () => {
    const { loadRequest, folderIds } = await setUpComparison([
      createSampleRecord(),
      createSampleRecord({ folderName: 'Plot B' }),
    ]);
    const { fieldSeries } = await loadRequest({
      selection: { folderIds: Object.values(folderIds), fieldIds: [] },
    });
    expect(fieldSeries.map(({ folderName }) => folderName)).toEqual(['Plot A', 'Plot B']);
  });

  it('groups by the date in the offset of each record', async () => {
    const { fieldSeries } = await loadDefaults(
      ['2026-06-01T00:30:00+09:00', '2026-06-01T23:30:00-05:00'].map((capturedAt) =>
        createSampleRecord({ capturedAt, values: { Height: 1 } }),
      ),
    );
    expect(fieldSeries[0].points).toMatchObject([{ date: '2026-06-01', sampleCount: 2 }]);
  });

  it('offers an inactive item only if it has values', async () => {
    const { database, itemIds, loadRequest } = await setUpComparison([
      createDayRecord(10, { Height: 20 }),
    ]);
    await setItemActive(database, itemIds.Height, false);
    await setItemActive(database, itemIds['N rate'], false);
    expect((await loadRequest()).measurements.map(({ name, kind }) => name ?? kind)).toEqual([
      'Height',
      'yield',
      'biomass',
    ]);
  });

  it('reads only done estimates', async () => {
    const { database, loadRequest } = await setUpComparison([
      createSampleRecord({ estimates: { yield: 5 } }),
      createSampleRecord(),
    ]);
    await createPendingEstimate(database, (await findLastRecord(database)).id, 'yield');
    expect((await loadRequest({ measurementId: 'yield' })).fieldSeries[0].points).toMatchObject([
      { mean: 5, sampleCount: 1 },
    ]);
  });

  it('follows a renamed label', async () => {
    const { database, loadRequest } = await setUpComparison([
      createSampleRecord(),
      createSampleRecord({ fieldLabel: 'F2' }),
    ]);
    const [field] = await listFieldSummaries(database, null);
    await renameField(database, field, 'North');
    expect(await loadRequest({ selection: { folderIds: [], fieldIds: [field.id] } })).toMatchObject(
      {
        fields: [{ label: 'North' }],
        hasDeletedChoice: false,
      },
    );
  });

  it('reports a deleted item, and falls back to the default', async () => {
    const { database, itemIds, loadRequest } = await setUpComparison([
      createDayRecord(10, { Height: 20 }),
    ]);
    await deleteItem(database, itemIds['N rate']);
    expect(await loadRequest({ measurementId: itemIds['N rate'] })).toMatchObject({
      measurement: { name: 'Height' },
      hasDeletedChoice: true,
    });
  });

  it('reads no record of a field that is not selected', async () => {
    const { connection, loadRequest } = await setUpComparison([
      ...createFieldRecords('A', [[1, 1]]),
      ...createFieldRecords('B', [[1, 1]]),
    ]);
    const [selected, unselected] = await connection.getAllAsync(
      'SELECT id FROM records ORDER BY field_id',
      [],
    );
    const querySpy = jest.spyOn(connection, 'getAllAsync');
    await loadRequest({ selection: { folderIds: [], fieldIds: [1] } });
    const resultText = JSON.stringify(
      await Promise.all(querySpy.mock.results.map(({ value }) => value)),
    );
    expect(resultText).toContain(selected.id);
    expect(resultText).not.toContain(unselected.id);
  });

  it('gives the same points whatever the order of entry', async () => {
    const record = fc
      .tuple(
        fc.constantFrom('A', 'B'),
        fc.nat(4),
        fc.integer({ min: -40, max: 400 }),
        fc.constantFrom(null, '2026-05-01', '2026-05-03'),
      )
      .map(([label, day, quarters, date]) =>
        createDayRecord(day, { Height: quarters / 4, ...(date && { 'Sowing date': date }) }, label),
      );
    const readPoints = async (records) =>
      (await loadDefaults(records)).fieldSeries.map(({ field, originDate, points }) => [
        field.label,
        originDate,
        points.map((point) => ({
          ...point,
          standardDeviation: point.standardDeviation?.toFixed(9),
        })),
      ]);
    await fc.assert(
      fc.asyncProperty(fc.array(record, { minLength: 1, maxLength: 12 }), async (records) => {
        expect(await readPoints([...records].reverse())).toEqual(await readPoints(records));
      }),
      { numRuns: 40 },
    );
  });

  it('gives the same points in every time zone of the device', () => {
    const outputs = ['UTC', 'Pacific/Kiritimati', 'America/Sao_Paulo'].map((timeZone) =>
      execFileSync(process.execPath, ['--import', 'tsx', 'tests/support/printRandomSeries.ts'], {
        env: { ...process.env, TZ: timeZone, TSX_TSCONFIG_PATH: 'tests/tsconfig.json' },
      }).toString(),
    );
    expect(outputs[0]).toContain('dayOffset');
    expect(new Set(outputs).size).toBe(1);
  });
});
