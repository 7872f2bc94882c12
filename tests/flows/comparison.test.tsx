import { fireEvent, screen } from '@testing-library/react-native';

import * as chartPaths from '@/domain/comparison/chartPaths';

import {
  getControl,
  launchTestApp,
  listControlLabels,
  openFolder,
  pickDate,
  pressControl,
  restartApp,
  typeText,
  waitUntilIdle,
} from '../support/appDriver';
import {
  createFieldRecords,
  createSampleRecord,
  createTimestampOnDay,
  HEIGHT_ITEM,
  SOWING_ITEM,
} from '../support/fixtures';
import { parseCsvRecords } from '../support/readers';

const ITEMS = [HEIGHT_ITEM, SOWING_ITEM];
const FIELD_A = createFieldRecords('A', [
  [10, 20],
  [10, 24],
  [20, 42],
  [40, 62],
]);
const FIELD_B = createFieldRecords('B', [
  [15, 20],
  [35, 60],
]);
const OTHER_REGION = createFieldRecords(
  'C',
  [
    [10, 10],
    [40, 70],
  ],
  { folderName: 'Region 2' },
);

async function openCompare(records = [...FIELD_A, ...FIELD_B], items = ITEMS) {
  const device = await launchTestApp({ items, records });
  await pressControl('Compare', 'tab');
  return device;
}

const listRanking = () => listControlLabels(/^Rank \d|No values?/);

async function chooseReference(name) {
  await pressControl('Choose a reference');
  await pressControl(new RegExp(`^${name}, `), 'radio');
}

async function addRegion(folderName) {
  await pressControl(/^Fields, /);
  await pressControl(`All fields in ${folderName}`, 'checkbox');
  await pressControl(/^Compare \d fields/);
}

describe('the chart', () => {
  it('opens on the most recent folder with the defaults', async () => {
    await openCompare([...OTHER_REGION, ...FIELD_A, ...FIELD_B]);
    expect(listControlLabels(/^(Fields|Measurement|Line up by), /)).toEqual([
      'Fields, 2 fields in Plot A',
      'Measurement, Height (cm)',
      'Line up by, Days after sowing date',
    ]);
  });

  it('gives screen readers the ranking at the cursor as text', async () => {
    await openCompare();
    await chooseReference('B');
    await pressControl('Previous day');
    expect(listRanking()).toEqual([
      'Rank 1, A, Plot A, 42.0 cm, +12.0 (+40%), 1 sample',
      'Rank 2, B, Plot A, about 30.0 cm, Reference',
    ]);
  });

  it('ranks a series last, with its days, when the cursor is outside it', async () => {
    await openCompare();
    await pressControl('Next day');
    expect(listRanking().at(-1)).toBe('B, Plot A, No value, Days 15–35');
  });

  it('ranks by growth per day', async () => {
    await openCompare();
    await pressControl('Growth per day', 'radio');
    expect(listRanking()).toEqual([
      'Rank 1, B, Plot A, 2.00 cm/day',
      'Rank 2, A, Plot A, 1.00 cm/day',
    ]);
  });

  it('runs no query and rebuilds no line when the cursor moves', async () => {
    const pathSpy = jest.spyOn(chartPaths, 'createLinePath');
    const device = await openCompare();
    fireEvent(getControl(/^Chart of/, 'img'), 'layout', {
      nativeEvent: { layout: { width: 600, height: 300 } },
    });
    await waitUntilIdle();
    expect(pathSpy).toHaveBeenCalled();
    pathSpy.mockClear();
    const querySpy = jest.spyOn(device.connection, 'getAllAsync');

    await pressControl('Previous day');
    expect(screen.getByRole('heading', { name: 'Day 20' })).toBeOnTheScreen();
    expect(querySpy).not.toHaveBeenCalled();
    expect(pathSpy).not.toHaveBeenCalled();
  });

  it('keeps the comparison over a restart', async () => {
    const device = await openCompare([...OTHER_REGION, ...FIELD_A]);
    await addRegion('Region 2');
    await restartApp(device);
    await pressControl('Compare', 'tab');
    expect(getControl('Fields, 2 fields in 2 folders')).toBeOnTheScreen();
  });

  it('opens for a folder from its detail screen', async () => {
    await launchTestApp({ items: ITEMS, records: [...OTHER_REGION, ...FIELD_A] });
    await openFolder('Region 2');
    await pressControl('Compare fields');
    expect(getControl('Fields, 1 field in Region 2')).toBeOnTheScreen();
  });

  it('shows one mean for each folder', async () => {
    await openCompare();
    await pressControl(/^Fields, /);
    await pressControl('Folder means', 'radio');
    await pressControl('Compare 2 fields');
    expect(listRanking()).toEqual(['Rank 1, Plot A, Mean of 2 fields, about 58.5 cm']);
  });

  it('searches the fields', async () => {
    await openCompare([...OTHER_REGION, ...FIELD_A]);
    await pressControl(/^Fields, /);
    await typeText('Search', 'region');
    expect(listControlLabels(/./, 'checkbox')).toEqual([
      'All fields in Region 2',
      'C, 2 records · 11 May – 10 Jun 2026',
    ]);
  });

  it('shows an edit made from its photo on return', async () => {
    await openCompare();
    await pressControl('Photo of B, Day 35');
    await pressControl('Edit');
    await typeText('Height', '80');
    await pressControl('Save');
    await pressControl('Back');
    expect(listRanking()[0]).toBe('Rank 1, B, Plot A, 80.0 cm, 1 sample');
  });

  it('opens the records of a highlighted series', async () => {
    await openCompare();
    for (let step = 0; step < 3; step += 1) await pressControl('Previous day');
    await pressControl(/^Rank 1, A/);
    await pressControl('Records');
    expect(listControlLabels(/^A, 11 May/)).toHaveLength(2);
  });

  it('ranks estimates whatever their day, with the warning and no cursor', async () => {
    await openCompare(
      [
        createSampleRecord({ fieldLabel: 'A', estimates: { yield: 5 } }),
        createSampleRecord({
          fieldLabel: 'B',
          estimates: { yield: 6 },
          capturedAt: createTimestampOnDay(20),
        }),
      ],
      [],
    );
    expect(listRanking()[0]).toBe('Rank 1, B, Plot A, 6.0 t/ha, 21 May · 1 sample');
    expect(
      screen.getByText('Estimate; accuracy varies with shooting conditions'),
    ).toBeOnTheScreen();
    expect(listControlLabels('Next day')).toEqual([]);
  });

  it('shares the points as a CSV', async () => {
    const device = await openCompare();
    await pressControl('Share this comparison');
    await pressControl('Share points (CSV)');
    expect(parseCsvRecords(device.sharedFiles[0].bytes)[0]).toMatchObject({
      field_label: 'A',
      day_offset: '10',
      mean: '22',
    });
  });
});

describe('the table', () => {
  it('shows the rates of each series', async () => {
    await openCompare();
    await pressControl('Table', 'radio');
    expect(screen.getByLabelText('Average/day, 1.33, Days 10–40')).toBeOnTheScreen();
    expect(screen.getByLabelText('Peak/day, 2.00, Days 10–20')).toBeOnTheScreen();
  });

  it('sorts by a column', async () => {
    await openCompare();
    await pressControl('Table', 'radio');
    await pressControl('Sort by Average/day');
    expect(screen.getAllByText(/^[AB]$/).map(({ children }) => children[0])).toEqual(['B', 'A']);
  });
});

describe('the photos', () => {
  const createPhotos = (fieldLabel, days) =>
    days.map((day) => createSampleRecord({ fieldLabel, capturedAt: createTimestampOnDay(day) }));

  async function openPhotosWithoutItems() {
    await openCompare([...createPhotos('A', [10, 10, 20]), ...createPhotos('B', [10])], []);
    await pressControl('Compare photos');
  }

  it('show a gap where a field had no visit', async () => {
    await openPhotosWithoutItems();
    expect(screen.getAllByText('No visit')).toHaveLength(1);
  });

  it('show the number of further photos in a cell', async () => {
    await openPhotosWithoutItems();
    expect(screen.getAllByText('+1')).toHaveLength(1);
  });

  it('open two side by side', async () => {
    await openPhotosWithoutItems();
    await pressControl('Side by side');
    await pressControl(/^Photo of A, 21 May/);
    await pressControl(/^Photo of B/);
    expect(screen.getAllByText(/^[AB] · Plot A$/)).toHaveLength(2);
  });
});

describe('incomplete data', () => {
  it('leads to the folders when there are no records', async () => {
    await openCompare([]);
    await pressControl('Go to folders');
    expect(screen.getByText('No folders yet')).toBeOnTheScreen();
  });

  it('leads to the items when there is no number item', async () => {
    await openCompare([createSampleRecord()], []);
    await pressControl('Add a number item');
    expect(screen.getByText('No measurement items')).toBeOnTheScreen();
  });

  it('offers more fields when there is one', async () => {
    await openCompare(FIELD_A);
    await pressControl('Add fields');
    expect(screen.getByText('Choose fields')).toBeOnTheScreen();
  });

  it('names a field without values', async () => {
    await openCompare([
      ...FIELD_A,
      createSampleRecord({ fieldLabel: 'B', values: { 'Sowing date': '2026-05-01' } }),
    ]);
    expect(screen.getByText('No values: B')).toBeOnTheScreen();
  });

  it('sets a missing origin date on all records of the field', async () => {
    const undatedRecords = FIELD_B.map((record) => ({
      ...record,
      values: { Height: record.values.Height },
    }));
    await openCompare([...FIELD_A, ...undatedRecords]);
    expect(screen.getByText('No sowing date: B')).toBeOnTheScreen();
    await pressControl('Review');
    await pressControl('Set date, B');
    await pickDate(/^Sowing date, /, '2026-05-01');
    await pressControl('Set on 2 records');
    expect(listRanking()[0]).toBe('Rank 1, B, Plot A, 60.0 cm, 1 sample');
  });

  it('joins a field that a mistyped origin date had split', async () => {
    const mistypedRecord = { ...FIELD_B[1], values: { Height: 60, 'Sowing date': '2026-05-10' } };
    await openCompare([...FIELD_A, FIELD_B[0], mistypedRecord]);
    await pressControl('Review');
    await pressControl('Set date, B (10 May 2026)');
    await pickDate(/^Sowing date, /, '2026-05-01');
    await pressControl('Set on 1 record');
    expect(listRanking()).toHaveLength(2);
  });

  it('shows what remains after a selected folder was deleted', async () => {
    await openCompare([...OTHER_REGION, ...FIELD_A, ...FIELD_B]);
    await addRegion('Region 2');
    await pressControl('Folders', 'tab');
    await pressControl('More actions for Region 2');
    await pressControl('Delete folder');
    await pressControl('Delete');
    await pressControl('Compare', 'tab');
    expect(screen.getByText(/no longer exists/)).toBeOnTheScreen();
    expect(getControl('Fields, 2 fields in Plot A')).toBeOnTheScreen();
  });
});
