import {
  createFieldRecords,
  createSampleRecord,
  createTestDatabase,
  createTimestampOnDay,
  HEIGHT_ITEM,
  SOWING_ITEM,
} from '@/tests/support/fixtures';

import { getFieldHistory } from './fieldHistoryQueries';

async function readHistory(records, editedIndex = null) {
  const { database, folderIds, itemIds } = await createTestDatabase({
    items: [HEIGHT_ITEM, SOWING_ITEM],
    records,
  });
  const rows = await database.getAll('SELECT id FROM records ORDER BY row_id');
  const { sampleNumber, previousValues } = await getFieldHistory(database, {
    folderId: folderIds['Plot A'],
    fieldLabel: 'f1 ',
    capturedAt: createTimestampOnDay(30),
    recordId: rows[editedIndex]?.id ?? null,
  });
  return {
    sampleNumber,
    height: previousValues[itemIds.Height],
    sowingDate: previousValues[itemIds['Sowing date']],
  };
}

describe('getFieldHistory', () => {
  it('gives the mean of the latest earlier day, and not of today or later', async () => {
    const { height } = await readHistory(
      createFieldRecords('F1', [
        [10, 5],
        [20, 10],
        [20, 20],
        [30, 99],
        [40, 99],
      ]),
    );
    expect(height).toEqual({ value: 15, date: '2026-05-21' });
  });

  it('gives the date value that was entered last, today included', async () => {
    const createRecord = (time, date) =>
      createSampleRecord({
        capturedAt: createTimestampOnDay(30, time),
        values: { 'Sowing date': date },
      });
    const { sowingDate } = await readHistory([
      createRecord('09:00', '2026-05-02'),
      createRecord('08:00', '2026-05-03'),
    ]);
    expect(sowingDate.value).toBe('2026-05-02');
  });

  it('ignores a field of the same label in another folder', async () => {
    const { height } = await readHistory([
      ...createFieldRecords('F1', [[10, 5]], { folderName: 'Other' }),
      createSampleRecord(),
    ]);
    expect(height).toBeUndefined();
  });

  it('numbers a new sample after those of its day', async () => {
    expect(
      (
        await readHistory(
          createFieldRecords('F1', [
            [29, 1],
            [30, 1],
            [30, 1],
          ]),
        )
      ).sampleNumber,
    ).toBe(3);
  });

  it('keeps the number of a saved sample', async () => {
    expect(
      (
        await readHistory(
          createFieldRecords('F1', [
            [30, 1],
            [30, 1],
            [30, 1],
          ]),
          1,
        )
      ).sampleNumber,
    ).toBe(2);
  });
});
