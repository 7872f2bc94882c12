import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createSqlJsConnection } from '@/tests/support/sqlJsConnection';

import { openDatabase } from '../database';
import { listDrafts } from '../draftRepository';
import { getEstimateState } from '../estimateRepository';
import { listFolderSummaries } from '../folderRepository';
import { listItems } from '../itemRepository';
import { listPhotoDeletions } from '../photoDeletionRepository';
import { findRecord } from '../recordRepository';
import { getSettings } from '../settingsRepository';
import { DatabaseTooNewError } from '.';

const SELECT_SCHEMA = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

async function openVersion1() {
  const connection = await createSqlJsConnection();
  await connection.execAsync(
    readFileSync(path.join(__dirname, '../../tests/fixtures/schema-v1.sql'), 'utf8'),
  );
  return openDatabase(connection);
}

describe('a database of version 1', () => {
  it('ends with the schema of a new installation', async () => {
    const newDatabase = await openDatabase(await createSqlJsConnection());
    expect(await (await openVersion1()).getAll(SELECT_SCHEMA)).toEqual(
      await newDatabase.getAll(SELECT_SCHEMA),
    );
  });

  it('keeps its folders', async () => {
    expect(await listFolderSummaries(await openVersion1())).toMatchObject([
      { name: 'Hélène 水稲', recordCount: 2 },
    ]);
  });

  it('keeps every property of a record', async () => {
    expect(await findRecord(await openVersion1(), 'record-1')).toEqual({
      id: 'record-1',
      folderId: 'folder-1',
      fieldLabel: 'F1',
      photo: { path: 'photos/photo-1.jpg', width: 2048, height: 1536, tiltDeg: 3 },
      capturedAt: '2026-06-01T00:30:00+09:00',
      location: { latitude: -33.868812, longitude: 151.209312, accuracyM: 4.5 },
      notes: 'Wet, "lodged"',
      values: { 'item-1': 20.25, 'item-2': '2026-05-01' },
    });
  });

  it('keeps its items', async () => {
    expect(await listItems(await openVersion1())).toMatchObject([
      {
        name: 'Height',
        unit: 'cm',
        decimals: 2,
        min: 0,
        max: 300,
        defaultValue: 10,
        isActive: true,
      },
      { name: 'Sowing date', type: 'date', defaultValue: '2026-05-01', isActive: false },
    ]);
  });

  it('keeps its estimates', async () => {
    expect(await getEstimateState(await openVersion1(), 'record-1', 'yield')).toEqual({
      result: { value: 5.4, unit: 't/ha', confidence: 'high', modelVersion: 'v2' },
      run: { status: 'failed', errorCode: 'TIMEOUT' },
    });
  });

  it('keeps its settings', async () => {
    expect(await getSettings(await openVersion1())).toMatchObject({
      dateFormat: 'yyyy-MM-dd',
      comparison: { selection: { folderIds: [], fieldIds: [1] }, measurementId: 'item-1' },
    });
  });

  it('keeps its draft', async () => {
    expect(await listDrafts(await openVersion1())).toMatchObject([
      {
        photo: { path: 'photos/photo-3.jpg' },
        form: { fieldLabel: 'F1', values: { 'item-1': '12.' } },
      },
    ]);
  });

  it('keeps its queue of photo deletions', async () => {
    expect(await listPhotoDeletions(await openVersion1(), 0)).toMatchObject([
      { photoPath: 'photos/photo-0.jpg' },
    ]);
  });
});

describe('opening a database', () => {
  it('leaves a newer one untouched', async () => {
    const connection = await createSqlJsConnection();
    await connection.execAsync('PRAGMA user_version = 99');
    const originalBytes = connection.sqlite.export();
    await expect(openDatabase(connection)).rejects.toThrow(DatabaseTooNewError);
    expect(connection.sqlite.export()).toEqual(originalBytes);
  });

  it('rolls back a migration that fails', async () => {
    const connection = await createSqlJsConnection();
    await connection.execAsync('CREATE TABLE drafts (id)');
    await expect(openDatabase(connection)).rejects.toThrow('already exists');
    expect(await connection.getAllAsync(SELECT_SCHEMA, [])).toHaveLength(1);
  });
});
