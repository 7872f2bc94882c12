import { fireEvent, screen } from '@testing-library/react-native';

import { deleteItem, setItemActive } from '@/db/itemRepository';

import {
  getControl,
  launchTestApp,
  listControlLabels,
  openFolder,
  openLastRecord,
  openNewRecordForm,
  pickDate,
  pressControl,
  renderApp,
  restartApp,
  typeText,
  waitUntilIdle,
} from '../support/appDriver';
import {
  createFieldRecords,
  createSampleRecord,
  HEIGHT_ITEM,
  NITROGEN_ITEM,
  SOWING_ITEM,
} from '../support/fixtures';
import { createTestDevice } from '../support/testDevice';

const EMPTY_FOLDER = { emptyFolderNames: ['Plot A'] };
const SELECT_VALUES = 'SELECT coalesce(number_value, date_value) AS value FROM measurement_values';

describe('a new record', () => {
  it('takes three taps from launch to a saved photo', async () => {
    const device = await launchTestApp({ records: [createSampleRecord()] });
    await pressControl('New record');
    await pressControl('Take photo');
    await pressControl('Save');
    expect(await device.queryRows('SELECT id FROM records')).toHaveLength(2);
  });

  it('stores the time, location, tilt and reduced photo size', async () => {
    const device = await launchTestApp(EMPTY_FOLDER);
    await openNewRecordForm();
    await pressControl('Save');
    expect(await device.queryRows('SELECT * FROM records')).toMatchObject([
      {
        captured_at: '2026-08-17T09:41:00+09:00',
        latitude: 14.168512,
        longitude: 121.254731,
        accuracy_m: 4,
        tilt_deg: 3,
        photo_width: 2048,
        photo_height: 1536,
      },
    ]);
  });

  it('opens after a restart with its values', async () => {
    const device = await launchTestApp({ ...EMPTY_FOLDER, items: [HEIGHT_ITEM, SOWING_ITEM] });
    await openNewRecordForm();
    await typeText('Height', '96,54');
    await pickDate(/^Sowing date, /, '2026-05-12');
    await pressControl('Save');
    await restartApp(device);
    await openLastRecord();
    expect(screen.getByLabelText('Height, 96.5 cm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sowing date, 12 May 2026')).toBeOnTheScreen();
  });

  it('shows and saves the default value', async () => {
    const device = await launchTestApp({ ...EMPTY_FOLDER, items: [NITROGEN_ITEM] });
    await openNewRecordForm();
    expect(screen.getByLabelText('N rate')).toHaveDisplayValue('40');
    await pressControl('Save');
    expect(await device.queryRows(SELECT_VALUES)).toEqual([{ value: 40 }]);
  });

  it('is not saved with a value above the item maximum', async () => {
    const device = await launchTestApp({ ...EMPTY_FOLDER, items: [HEIGHT_ITEM] });
    await openNewRecordForm();
    await typeText('Height', '500');
    await pressControl('Save');
    expect(screen.getByText('Must be ≤ 300')).toBeOnTheScreen();
    expect(await device.queryRows('SELECT id FROM records')).toEqual([]);
  });

  it('asks for an ambiguous number without its separator', async () => {
    await launchTestApp({ ...EMPTY_FOLDER, items: [NITROGEN_ITEM] });
    await openNewRecordForm();
    await typeText('N rate', '1,250');
    await pressControl('Save');
    expect(screen.getByText(/without a thousands separator/)).toBeOnTheScreen();
  });

  it('is saved once after a double tap on Save', async () => {
    const device = await launchTestApp(EMPTY_FOLDER);
    await openNewRecordForm();
    const saveButton = getControl('Save and next');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilIdle();
    expect(await device.queryRows('SELECT id FROM records')).toHaveLength(1);
  });

  it('appears in the list that the user returns to', async () => {
    await launchTestApp(EMPTY_FOLDER);
    await openNewRecordForm();
    await typeText('Field label', 'F7');
    await pressControl('Save');
    await pressControl('Back');
    expect(listControlLabels(/^F7, 17 Aug 2026/)).toHaveLength(1);
  });

  it('keeps its entries while the user adds the first measurement item', async () => {
    await launchTestApp(EMPTY_FOLDER);
    await openNewRecordForm();
    await typeText('Notes', 'Wet soil');
    await pressControl('Add measurement items');
    await pressControl('Plant height');
    await pressControl('Save');
    await pressControl('Back');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Wet soil');
    expect(screen.getByLabelText('Plant height')).toBeOnTheScreen();
  });
});

describe('quick entry', () => {
  const fieldWithHistory = {
    items: [HEIGHT_ITEM, NITROGEN_ITEM, SOWING_ITEM],
    records: [
      ...createFieldRecords('N120', [
        [10, 20],
        [20, 40],
        [20, 45],
      ]),
      createSampleRecord({ fieldLabel: 'N120', values: { 'N rate': 120 } }),
    ],
  };

  async function openPresetForm() {
    await openFolder();
    await pressControl('N120');
    await pressControl('New record');
    await pressControl('Take photo');
  }

  it('presets the label of a filtered list', async () => {
    await launchTestApp(fieldWithHistory);
    await openPresetForm();
    expect(screen.getByLabelText('Field label')).toHaveDisplayValue('N120');
  });

  it('focuses the first empty number input when the label is preset', async () => {
    await launchTestApp({ ...fieldWithHistory, items: [NITROGEN_ITEM, HEIGHT_ITEM, SOWING_ITEM] });
    await openPresetForm();
    expect(screen.getByLabelText('N rate')).toHaveProp('autoFocus', false);
    expect(screen.getByLabelText('Height')).toHaveProp('autoFocus', true);
  });

  it('returns to the camera with the label and the next sample number', async () => {
    await launchTestApp(fieldWithHistory);
    await openPresetForm();
    await pressControl('Save and next');
    expect(screen.getByText('N120 · sample 2 today')).toBeOnTheScreen();
    expect(getControl('Take photo')).toBeEnabled();
  });

  it('shows the previous mean without filling it in', async () => {
    await launchTestApp(fieldWithHistory);
    await openPresetForm();
    expect(screen.getByText('Last: 42.5 on 21 May')).toBeOnTheScreen();
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('');
  });

  it('copies the previous value on one tap', async () => {
    await launchTestApp(fieldWithHistory);
    await openPresetForm();
    await pressControl('Use the last Height: 42.5');
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('42.5');
  });

  it('warns when a default differs from the value of the field', async () => {
    await launchTestApp(fieldWithHistory);
    await openPresetForm();
    expect(screen.getByLabelText('N rate')).toHaveDisplayValue('40');
    expect(screen.getByText(/The default differs .* Use 120/)).toBeOnTheScreen();
  });

  it('suggests labels nearest first, with the distance', async () => {
    const createLocation = (latitude) => ({ latitude, longitude: 121.254731, accuracyM: 4 });
    await launchTestApp({
      records: [
        createSampleRecord({ fieldLabel: 'A', location: createLocation(14.169512) }),
        createSampleRecord({ fieldLabel: 'B', location: createLocation(14.168612) }),
      ],
    });
    await openNewRecordForm();
    expect(listControlLabels(/^[AB] · /)).toEqual(['B · 11 m', 'A · 111 m']);
  });
});

describe('editing a record', () => {
  it('keeps its time and offset over three saves on a device in another zone', async () => {
    const capturedAt = '2026-06-01T00:30:00+09:00';
    const device = await createTestDevice({ records: [createSampleRecord({ capturedAt })] });
    device.services.clock.getUtcOffsetMinutes = () => -300;
    await renderApp(device);
    await openLastRecord();
    for (const notes of ['a', 'b', 'c']) {
      await pressControl('Edit');
      await typeText('Notes', notes);
      await pressControl('Save');
    }
    expect(screen.getByText('1 Jun 2026, 00:30 · Plot A')).toBeOnTheScreen();
    expect(await device.queryRows('SELECT captured_at, notes FROM records')).toEqual([
      { captured_at: capturedAt, notes: 'c' },
    ]);
  });

  it('changes the date and keeps the offset', async () => {
    const device = await launchTestApp({
      records: [createSampleRecord({ capturedAt: '2026-06-01T08:15:00-03:00' })],
    });
    await openLastRecord();
    await pressControl('Edit');
    await pickDate(/^Date, /, '2026-06-03');
    await pressControl('Save');
    expect(await device.queryRows('SELECT captured_at FROM records')).toEqual([
      { captured_at: '2026-06-03T08:15:00-03:00' },
    ]);
  });

  it('keeps the value of an inactive item', async () => {
    const device = await createTestDevice({
      items: [HEIGHT_ITEM],
      records: [createSampleRecord({ values: { Height: 20 } })],
    });
    await setItemActive(device.runtime.database, device.itemIds.Height, false);
    await renderApp(device);
    await openLastRecord();
    await pressControl('Edit');
    await typeText('Notes', 'Edited');
    await pressControl('Save');
    expect(await device.queryRows(SELECT_VALUES)).toEqual([{ value: 20 }]);
  });

  it('saves a draft whose item has been deleted since', async () => {
    const device = await launchTestApp({ ...EMPTY_FOLDER, items: [HEIGHT_ITEM] });
    await openNewRecordForm();
    await typeText('Height', '20');
    await deleteItem(device.runtime.database, device.itemIds.Height);
    await restartApp(device);
    await pressControl('Resume');
    await pressControl('Save');
    expect(await device.queryRows('SELECT id FROM records')).toHaveLength(1);
  });

  it('shows a placeholder for a missing photo, and still saves', async () => {
    const device = await launchTestApp({ records: [createSampleRecord({ image: null })] });
    await openLastRecord();
    fireEvent(screen.getByTestId('photo'), 'error', { nativeEvent: { error: 'missing' } });
    expect(screen.getByText('Photo missing')).toBeOnTheScreen();
    await pressControl('Edit');
    await typeText('Notes', 'Edited');
    await pressControl('Save');
    expect(await device.queryRows('SELECT notes FROM records')).toEqual([{ notes: 'Edited' }]);
  });

  it('deletes the record and its files after confirmation', async () => {
    const device = await launchTestApp({ records: [createSampleRecord()] });
    await openLastRecord();
    await pressControl('Delete record');
    await pressControl('Delete');
    expect(getControl('Plot A, 0 records')).toBeOnTheScreen();
    expect(device.services.documentFiles.listPaths()).toEqual([]);
  });
});
