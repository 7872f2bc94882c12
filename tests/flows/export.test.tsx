import { fireEvent, screen } from '@testing-library/react-native';

import {
  getControl,
  launchTestApp,
  openFolder,
  pressControl,
  setSwitch,
  waitUntilIdle,
} from '../support/appDriver';
import { createSampleRecord, NITROGEN_ITEM, SOWING_ITEM } from '../support/fixtures';
import { parseCsvRows } from '../support/readers';

const TWO_RECORDS = {
  items: [SOWING_ITEM, NITROGEN_ITEM],
  records: [createSampleRecord(), createSampleRecord()],
};

async function openExport(options) {
  const device = await launchTestApp(options);
  await openFolder();
  await pressControl('Export CSV');
  return device;
}

describe('export', () => {
  it('shares a header and a row for each record, with the columns in order', async () => {
    const device = await openExport(TWO_RECORDS);
    await pressControl('Export CSV');
    const [header, ...rows] = parseCsvRows(device.sharedFiles[0].bytes);
    expect(header.join()).toBe(
      'folder,record_id,captured_at,latitude,longitude,accuracy_m,field_label,notes,' +
        'Sowing date,N rate [kg/ha],yield_t_ha,biomass_g_m2,photo_file',
    );
    expect(rows).toHaveLength(2);
  });

  it('shows "Nothing to export" for an empty folder, and creates no file', async () => {
    const device = await openExport({ emptyFolderNames: ['Plot A'] });
    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
    expect(device.services.cacheFiles.listPaths()).toEqual([]);
  });

  it('writes one file after a double tap', async () => {
    const device = await openExport(TWO_RECORDS);
    const button = getControl('Export CSV');
    fireEvent.press(button);
    fireEvent.press(button);
    await waitUntilIdle();
    expect(device.sharedFiles.map(({ name }) => name)).toEqual(['Plot A_20260817-0941.csv']);
  });

  it('omits the photo column on request', async () => {
    const device = await openExport(TWO_RECORDS);
    await setSwitch('Include photo file names', false);
    await pressControl('Export CSV');
    expect(parseCsvRows(device.sharedFiles[0].bytes)[0].at(-1)).toBe('biomass_g_m2');
  });

  it('shows the time of the last export in Settings', async () => {
    await openExport(TWO_RECORDS);
    await pressControl('Export CSV');
    await pressControl('Back');
    await pressControl('Back');
    await pressControl('Settings', 'tab');
    expect(screen.getByText('17 Aug 2026, 09:41')).toBeOnTheScreen();
  });

  it('shows the size of the photos beforehand', async () => {
    await openExport(TWO_RECORDS);
    await setSwitch('Include photos', true);
    expect(screen.getByText('2 photos, about 1 kB.')).toBeOnTheScreen();
  });

  it('says that a photo is missing', async () => {
    await openExport({ records: [createSampleRecord(), createSampleRecord({ image: null })] });
    await setSwitch('Include photos', true);
    expect(screen.getByText(/^1 photo is missing/)).toBeOnTheScreen();
  });

  it('says that there is too little free space', async () => {
    const device = await openExport(TWO_RECORDS);
    device.services.cacheFiles.getAvailableByteCount = () => 10;
    await setSwitch('Include photos', true);
    await pressControl('Export ZIP');
    expect(screen.getByText(/The export needs .* but only .* is free/)).toBeOnTheScreen();
  });

  it('shows progress, and leaves no file on Cancel', async () => {
    const device = await openExport(TWO_RECORDS);
    const { documentFiles, cacheFiles } = device.services;
    let finishRead;
    jest
      .spyOn(documentFiles, 'readBytes')
      .mockResolvedValueOnce(new Uint8Array(4))
      .mockReturnValueOnce(new Promise((resolve) => (finishRead = resolve)));
    await setSwitch('Include photos', true);
    await pressControl('Export ZIP');
    expect(screen.getByText('Adding photo 1 of 2')).toBeOnTheScreen();
    await pressControl('Cancel');
    finishRead(new Uint8Array(4));
    await waitUntilIdle();
    expect(cacheFiles.listPaths()).toEqual([]);
  });
});
