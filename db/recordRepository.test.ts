import * as fc from 'fast-check';

import { createSampleRecord, createTestDatabase, HEIGHT_ITEM } from '@/tests/support/fixtures';

import { listFieldSummaries } from './fieldRepository';
import { saveItem } from './itemRepository';
import { findLastRecord } from './recordListQueries';
import { deleteRecord, findRecord, saveRecord, setLocationIfMissing } from './recordRepository';

async function createStoredRecord(overrides = {}) {
  const context = await createTestDatabase({
    items: [HEIGHT_ITEM],
    records: [createSampleRecord(overrides)],
  });
  const { id } = await findLastRecord(context.database);
  return { ...context, record: await findRecord(context.database, id) };
}

const listLabels = async (database) =>
  (await listFieldSummaries(database, null)).map(({ label }) => label);

describe('records', () => {
  it('join an existing field in its spelling', async () => {
    const { database, record } = await createStoredRecord();
    await saveRecord(database, { ...record, id: 'second', fieldLabel: 'f1' });
    expect((await findRecord(database, 'second')).fieldLabel).toBe('F1');
  });

  it('remove their field when the last one is relabeled', async () => {
    const { database, record } = await createStoredRecord();
    await saveRecord(database, { ...record, fieldLabel: 'F2' });
    expect(await listLabels(database)).toEqual(['F2']);
  });

  it('remove their field when the last one is deleted', async () => {
    const { database, record } = await createStoredRecord();
    await deleteRecord(database, record.id);
    expect(await listLabels(database)).toEqual([]);
  });

  it('return every allowed number exactly', async () => {
    const { database, record, itemIds } = await createStoredRecord();
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1 - 1e15, max: 1e15 - 1 }), async (digits) => {
        const values = { [itemIds.Height]: digits / 1e4 };
        await saveRecord(database, { ...record, values });
        expect((await findRecord(database, record.id)).values).toEqual(values);
      }),
    );
  });

  it('keep their values when the item changes', async () => {
    const { database, record, itemIds } = await createStoredRecord({ values: { Height: 20.5 } });
    await saveItem(
      database,
      { ...HEIGHT_ITEM, name: 'Length', decimals: 0, max: 5, defaultValue: 1 },
      itemIds.Height,
    );
    expect((await findRecord(database, record.id)).values).toEqual({ [itemIds.Height]: 20.5 });
  });

  it('keep their coordinates when a late fix arrives', async () => {
    const location = { latitude: 1, longitude: 2, accuracyM: null };
    const { database, record } = await createStoredRecord({ location });
    await setLocationIfMissing(database, record.id, { latitude: 5, longitude: 6, accuracyM: 3 });
    expect((await findRecord(database, record.id)).location).toEqual(location);
  });
});
