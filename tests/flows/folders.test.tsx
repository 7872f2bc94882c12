import { screen } from '@testing-library/react-native';

import {
  launchTestApp,
  listControlLabels,
  openFolder,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/appDriver';
import { createSampleRecord, createTimestampOnDay } from '../support/fixtures';
import { createTestDevice } from '../support/testDevice';

describe('folders', () => {
  it('starts without folders', async () => {
    await launchTestApp();
    expect(screen.getByText('No folders yet')).toBeOnTheScreen();
  });

  it('lists a new folder with 0 records', async () => {
    await launchTestApp();
    await pressControl('Create folder');
    await typeText('Folder name', 'Plot A');
    await pressControl('Create');
    expect(screen.getByRole('button', { name: 'Plot A, 0 records' })).toBeOnTheScreen();
  });

  it('refuses a duplicate name inline', async () => {
    const device = await launchTestApp({ emptyFolderNames: ['Plot A'] });
    await pressControl('New folder');
    await typeText('Folder name', ' plot a ');
    await pressControl('Create');
    expect(screen.getByText('A folder with this name already exists')).toBeOnTheScreen();
    expect(await device.queryRows('SELECT name FROM folders')).toEqual([{ name: 'Plot A' }]);
  });

  it('renames a folder', async () => {
    await launchTestApp({ emptyFolderNames: ['Plot A'] });
    await pressControl('More actions for Plot A');
    await pressControl('Rename');
    await typeText('Folder name', 'PLOT A');
    await pressControl('Rename');
    expect(screen.getByText('PLOT A')).toBeOnTheScreen();
  });

  it('states the record count before deleting a folder', async () => {
    await launchTestApp({
      records: [createSampleRecord(), createSampleRecord(), createSampleRecord()],
    });
    await pressControl('More actions for Plot A');
    await pressControl('Delete folder');
    expect(screen.getByText(/This removes 3 records/)).toBeOnTheScreen();
  });

  it('deletes a folder with its photo files', async () => {
    const device = await launchTestApp({
      records: [createSampleRecord(), createSampleRecord(), createSampleRecord()],
    });
    expect(device.services.documentFiles.listPaths()).toHaveLength(6);
    await pressControl('More actions for Plot A');
    await pressControl('Delete folder');
    await pressControl('Delete');
    expect(screen.getByText('No folders yet')).toBeOnTheScreen();
    expect(device.services.documentFiles.listPaths()).toEqual([]);
  });

  const sortedRecords = [
    createSampleRecord({ folderName: 'Site 10', capturedAt: createTimestampOnDay(20) }),
    createSampleRecord({ folderName: 'Site 2', capturedAt: createTimestampOnDay(10) }),
  ];

  it('sorts by the newest record at first', async () => {
    await launchTestApp({ records: sortedRecords });
    expect(listControlLabels(/^Site \d+, /)).toEqual([
      'Site 10, 1 record · 21 May 2026',
      'Site 2, 1 record · 11 May 2026',
    ]);
  });

  it('keeps the order by name over a restart', async () => {
    const device = await launchTestApp({ records: sortedRecords });
    await pressControl('By name', 'radio');
    await restartApp(device);
    expect(listControlLabels(/^Site \d+, /)[0]).toMatch(/^Site 2,/);
  });

  it('shows dates in the chosen format', async () => {
    await launchTestApp({ records: [createSampleRecord()] });
    await pressControl('Settings', 'tab');
    await pressControl(/^Date format/);
    await pressControl('31/12/2026', 'radio');
    await pressControl('Folders', 'tab');
    expect(screen.getByText('1 record · 11/05/2026')).toBeOnTheScreen();
  });
});

describe('folder detail', () => {
  const records = [
    createSampleRecord({
      fieldLabel: 'F1',
      location: { latitude: 37.902114, longitude: 139.023608, accuracyM: 4 },
    }),
    createSampleRecord({
      fieldLabel: 'F2',
      capturedAt: createTimestampOnDay(20),
      estimates: { yield: 5.4 },
    }),
  ];

  it('offers New record in an empty folder', async () => {
    await launchTestApp({ emptyFolderNames: ['Plot A'] });
    await openFolder();
    expect(screen.getByText('No records')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New record' })).toBeOnTheScreen();
  });

  it('lists records newest first with their position and estimate badge', async () => {
    await launchTestApp({ records });
    await openFolder();
    expect(listControlLabels(/^F\d, /)).toEqual([
      'F2, 21 May 2026, 10:00, No location, Yield 5.4 t/ha',
      'F1, 11 May 2026, 10:00, 37.9021, 139.0236',
    ]);
  });

  it('filters the list by field label', async () => {
    await launchTestApp({ records });
    await openFolder();

    await pressControl('F1');
    expect(listControlLabels(/^F\d, /)).toEqual([expect.stringMatching(/^F1/)]);
  });
});

describe('failures', () => {
  it('shows an error screen for a database from a newer release', async () => {
    const device = await createTestDevice();
    await device.connection.execAsync('PRAGMA user_version = 99');
    await renderApp(device);
    expect(screen.getByText(/saved by a newer Tillerlog/)).toBeOnTheScreen();
  });

  it('launches on Retry after the database failed to open', async () => {
    const device = await createTestDevice();
    jest
      .spyOn(device.services, 'openSqlConnection')
      .mockRejectedValueOnce(new Error('unable to open'));
    await renderApp(device);
    await pressControl('Retry');
    expect(screen.getByText('No folders yet')).toBeOnTheScreen();
  });

  it('shows the cause of a failed read, and recovers on Retry', async () => {
    const device = await launchTestApp({ records: [createSampleRecord()] });
    const spy = jest
      .spyOn(device.connection, 'getAllAsync')
      .mockRejectedValue(new Error('disk I/O error'));
    await openFolder();
    expect(screen.getByText(/disk I\/O error/)).toBeOnTheScreen();
    spy.mockRestore();
    await pressControl('Retry');
    expect(screen.getByText('1 record · 1 field')).toBeOnTheScreen();
  });
});
