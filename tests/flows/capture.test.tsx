import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  advanceTime,
  getControl,
  launchTestApp,
  openFolder,
  openLastRecord,
  openNewRecordForm,
  pressControl,
  typeText,
  waitUntilIdle,
} from '../support/appDriver';
import { createSampleRecord } from '../support/fixtures';

const SELECT_LOCATION = 'SELECT latitude, longitude, accuracy_m FROM records ORDER BY row_id';
const NO_LOCATION = { latitude: null, longitude: null, accuracy_m: null };

const launchWithFolder = (controls = {}) =>
  launchTestApp({ emptyFolderNames: ['Plot A'], ...controls });

async function openCamera() {
  await openFolder();
  await pressControl('New record');
}

describe('the camera', () => {
  it('takes one photo after a double tap on the shutter', async () => {
    const device = await launchWithFolder();
    await openCamera();
    const shutter = getControl('Take photo');
    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await waitUntilIdle();
    expect(await device.queryRows('SELECT * FROM draft_photos')).toHaveLength(1);
  });

  it('uses the camera that the user chose', async () => {
    const device = await launchWithFolder();
    await openCamera();
    await pressControl('Back camera');
    await pressControl('Take photo');
    expect(await device.readImage(device.services.documentFiles.listPaths()[0])).toMatchObject({
      name: 'front 1',
    });
  });

  it('shows the reminder and the level in Rice estimate mode', async () => {
    await launchWithFolder();
    await openCamera();
    expect(screen.queryByText('Level · 3°')).toBeNull();
    await pressControl('Rice estimate', 'switch');
    expect(screen.getByText('Hold 80–90 cm directly above canopy')).toBeOnTheScreen();
    expect(screen.getByText('Level · 3°')).toBeOnTheScreen();
  });

  it('shows a tilt above 10° as tilted', async () => {
    await launchWithFolder({ tilt: '18' });
    await openCamera();
    await pressControl('Rice estimate', 'switch');
    expect(screen.getByText('Tilted · 18°')).toBeOnTheScreen();
  });

  it('stores no tilt without a motion sensor', async () => {
    const device = await launchWithFolder({ tilt: 'none' });
    await openNewRecordForm();
    await pressControl('Save');
    expect(await device.queryRows('SELECT tilt_deg FROM records')).toEqual([{ tilt_deg: null }]);
  });

  it('links to the system settings when permission is denied', async () => {
    const device = await launchWithFolder({ camera: 'denied' });
    await openCamera();
    await pressControl('Open settings');
    expect(device.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('starts when the user returns from the settings with permission', async () => {
    const listeners = [];
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
      listeners.push(listener);
      return { remove: () => undefined };
    });
    const device = await launchWithFolder({ camera: 'denied' });
    await openCamera();
    device.controls.setState({ camera: 'granted' });
    act(() => listeners.forEach((listener) => listener('active')));
    await waitUntilIdle();
    expect(getControl('Take photo')).toBeEnabled();
  });

  it('starts on Retry after it failed to start', async () => {
    const device = await launchWithFolder({ camera: 'broken' });
    await openCamera();
    expect(getControl('Take photo')).toBeDisabled();
    device.controls.setState({ camera: 'granted' });
    await pressControl('Retry');
    expect(getControl('Take photo')).toBeEnabled();
  });
});

describe('the gallery', () => {
  async function pickImage(device, exif) {
    device.services.gallery.pickImage = async () => ({ uri: device.createImage('gallery'), exif });
    await openCamera();
    await pressControl('Gallery');
  }

  it('takes the time and position from the photo, even without camera permission', async () => {
    const device = await launchWithFolder({ camera: 'denied' });
    await pickImage(device, {
      DateTimeOriginal: '2026:07:01 06:30:15',
      GPSLatitude: 33.86,
      GPSLatitudeRef: 'S',
      GPSLongitude: 151.2,
      GPSLongitudeRef: 'E',
    });
    await pressControl('Save');
    expect(await device.queryRows('SELECT captured_at, latitude, longitude FROM records')).toEqual([
      { captured_at: '2026-07-01T06:30:15+09:00', latitude: -33.86, longitude: 151.2 },
    ]);
  });

  it('says that a photo had no date', async () => {
    const device = await launchWithFolder();
    await pickImage(device, {});
    expect(screen.getByText(/This photo had no date/)).toBeOnTheScreen();
    expect(getControl('Date, 17 Aug 2026')).toBeOnTheScreen();
  });

  it('never gives a photo the present position of the device', async () => {
    const device = await launchWithFolder();
    await pickImage(device, {});
    await pressControl('Save');
    await advanceTime(20_000);
    expect(await device.queryRows(SELECT_LOCATION)).toEqual([NO_LOCATION]);
  });

  it('leaves no draft when the user cancels', async () => {
    const device = await launchWithFolder();
    await openCamera();
    await pressControl('Gallery');
    expect(await device.queryRows('SELECT * FROM drafts')).toEqual([]);
  });
});

describe('the location', () => {
  it('shows its accuracy on the camera', async () => {
    await launchWithFolder();
    await openCamera();
    expect(screen.getByText('±4 m')).toBeOnTheScreen();
  });

  it('is empty, with a "No location" tag, when permission is denied', async () => {
    const device = await launchWithFolder({ location: 'denied' });
    await openNewRecordForm();
    await pressControl('Save');
    expect(screen.getByText('No location')).toBeOnTheScreen();
    expect(await device.queryRows(SELECT_LOCATION)).toEqual([NO_LOCATION]);
  });

  it('gives up after 15 seconds', async () => {
    await launchWithFolder({ location: 'noFix' });
    await openNewRecordForm();
    await advanceTime(15_000);
    expect(screen.getByText(/No position within 15 seconds/)).toBeOnTheScreen();
  });

  it('is added to a record that was saved while the fix was awaited', async () => {
    const device = await launchWithFolder({ location: 'slow' });
    await openNewRecordForm();
    await pressControl('Save');
    expect(await device.queryRows(SELECT_LOCATION)).toEqual([NO_LOCATION]);
    await advanceTime(9000);
    await waitUntilIdle();
    expect(screen.getByText('14.168512, 121.254731')).toBeOnTheScreen();
  });

  it('keeps typed coordinates when a fix arrives later', async () => {
    const device = await launchWithFolder({ location: 'slow' });
    await openNewRecordForm();
    await typeText('Latitude', '-33,86');
    await typeText('Longitude', '151.2');
    await advanceTime(9000);
    await pressControl('Save');
    expect(await device.queryRows(SELECT_LOCATION)).toEqual([
      { latitude: -33.86, longitude: 151.2, accuracy_m: null },
    ]);
  });

  it('does not reuse a fix from before the signal was lost', async () => {
    const device = await launchWithFolder();
    await openCamera();
    device.controls.setState({ location: 'noFix' });
    await advanceTime(30_000);
    await pressControl('Take photo');
    await pressControl('Save');
    expect(await device.queryRows(SELECT_LOCATION)).toEqual([NO_LOCATION]);
  });

  it('shows a warning for an accuracy worse than 50 m', async () => {
    await launchWithFolder({ location: 'poor' });
    await openNewRecordForm();
    expect(screen.getByText('Low accuracy ±85 m')).toBeOnTheScreen();
  });

  it('loses its accuracy when it is edited by hand', async () => {
    const device = await launchWithFolder();
    await openNewRecordForm();
    await typeText('Latitude', '14.2');
    await pressControl('Save');
    expect(await device.queryRows(SELECT_LOCATION)).toMatchObject([
      { latitude: 14.2, accuracy_m: null },
    ]);
  });

  const locatedRecord = createSampleRecord({
    location: { latitude: 1.5, longitude: 2.5, accuracyM: 3 },
  });

  it('is replaced by Refresh location', async () => {
    await launchTestApp({ records: [locatedRecord] });
    await openLastRecord();
    await pressControl('Edit');
    await pressControl('Refresh location');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('14.168512');
  });

  it('stays when Refresh location fails', async () => {
    await launchTestApp({ records: [locatedRecord], location: 'noFix' });
    await openLastRecord();
    await pressControl('Edit');
    await pressControl('Refresh location');
    await advanceTime(15_000);
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('1.500000');
  });
});
