import { screen } from '@testing-library/react-native';

import {
  getControl,
  launchTestApp,
  openFolder,
  openLastRecord,
  openNewRecordForm,
  pressControl,
  restartApp,
  typeText,
} from '../support/appDriver';
import { createSampleRecord, HEIGHT_ITEM } from '../support/fixtures';

const EMPTY_FOLDER = { emptyFolderNames: ['Plot A'], items: [HEIGHT_ITEM] };

async function listStoredImageNames(device) {
  const images = await Promise.all(device.services.documentFiles.listPaths().map(device.readImage));
  return images.map(({ name }) => name);
}

async function retakePhoto() {
  await pressControl('Retake');
  await pressControl('Take photo');
}

describe('a draft', () => {
  it('resumes with its typed values after the process was killed', async () => {
    const device = await launchTestApp(EMPTY_FOLDER);
    await openNewRecordForm();
    await typeText('Field label', 'F1');
    await typeText('Height', '12.');
    await restartApp(device);
    await pressControl('Resume');
    expect(screen.getByLabelText('Field label')).toHaveDisplayValue('F1');
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('12.');
  });

  it('resumes the edit of a saved record', async () => {
    const device = await launchTestApp({ records: [createSampleRecord()] });
    await openLastRecord();
    await pressControl('Edit');
    await typeText('Notes', 'Lodged');
    await restartApp(device);
    await pressControl('Resume');
    await pressControl('Save');
    expect(await device.queryRows('SELECT notes FROM records')).toEqual([{ notes: 'Lodged' }]);
  });

  it('leaves no file when it is discarded at launch', async () => {
    const device = await launchTestApp(EMPTY_FOLDER);
    await openNewRecordForm();
    await restartApp(device);
    await pressControl('Discard');
    expect(device.services.documentFiles.listPaths()).toEqual([]);
  });

  it('is not offered after its record was saved', async () => {
    const device = await launchTestApp(EMPTY_FOLDER);
    await openNewRecordForm();
    await typeText('Height', '12');
    await pressControl('Save');
    await restartApp(device);
    expect(screen.queryByText('Resume')).toBeNull();
  });

  it('receives a gallery pick that finished after Android destroyed the app', async () => {
    const device = await launchTestApp(EMPTY_FOLDER);
    device.services.gallery.pickImage = () => new Promise(() => undefined);
    await openFolder();
    await pressControl('New record');
    await pressControl('Gallery');
    device.services.gallery.getPendingImage = async () => ({
      uri: device.createImage('pending'),
      exif: {},
    });
    await restartApp(device);
    await pressControl('Resume');
    await pressControl('Save');
    expect(await listStoredImageNames(device)).toEqual(['pending', 'pending']);
  });
});

describe('leaving the form', () => {
  it('asks first, and stays on Keep editing', async () => {
    await launchTestApp(EMPTY_FOLDER);
    await openNewRecordForm();
    await typeText('Height', '12');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('12');
  });

  it('removes the photo on Discard', async () => {
    const device = await launchTestApp(EMPTY_FOLDER);
    await openNewRecordForm();
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.getByText('No records')).toBeOnTheScreen();
    expect(device.services.documentFiles.listPaths()).toEqual([]);
  });

  it('does not ask when a saved record is unchanged', async () => {
    await launchTestApp({ records: [createSampleRecord()], items: [HEIGHT_ITEM] });
    await openLastRecord();
    await pressControl('Edit');
    await pressControl('Back');
    expect(getControl('Delete record')).toBeOnTheScreen();
  });

  it('leaves no draft after a cancelled retake', async () => {
    const device = await launchTestApp({ records: [createSampleRecord()] });
    await openLastRecord();
    await pressControl('Edit');
    await pressControl('Retake');
    await pressControl('Gallery');
    await pressControl('Close camera');
    await pressControl('Back');
    expect(await device.queryRows('SELECT * FROM drafts')).toEqual([]);
  });
});

describe('a retake', () => {
  it('keeps the typed values', async () => {
    await launchTestApp(EMPTY_FOLDER);
    await openNewRecordForm();
    await typeText('Height', '12');
    await retakePhoto();
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('12');
  });

  it('keeps only the last photo and its thumbnail on Save', async () => {
    const device = await launchTestApp({ records: [createSampleRecord()] });
    await openLastRecord();
    await pressControl('Edit');
    await retakePhoto();
    await retakePhoto();
    await pressControl('Save');
    expect(await listStoredImageNames(device)).toEqual(['back 2', 'back 2']);
  });

  it('keeps only the original photo on Discard', async () => {
    const device = await launchTestApp({ records: [createSampleRecord()] });
    const originalPaths = device.services.documentFiles.listPaths();
    await openLastRecord();
    await pressControl('Edit');
    await retakePhoto();
    await retakePhoto();
    await pressControl('Back');
    await pressControl('Discard');
    expect(device.services.documentFiles.listPaths()).toEqual(originalPaths);
  });
});

describe('a failed write', () => {
  it('shows the cause and keeps the form, which then saves', async () => {
    const device = await launchTestApp(EMPTY_FOLDER);
    await openNewRecordForm();
    await typeText('Height', '12');
    jest
      .spyOn(device.connection, 'runAsync')
      .mockRejectedValueOnce(new Error('database or disk is full'));
    await pressControl('Save');
    expect(screen.getByText(/Not saved. The storage on this device is full/)).toBeOnTheScreen();
    await pressControl('Save');
    expect(screen.getByLabelText('Height, 12.0 cm')).toBeOnTheScreen();
  });

  it('says that the draft is not being kept', async () => {
    const device = await launchTestApp(EMPTY_FOLDER);
    await openNewRecordForm();
    jest.spyOn(device.connection, 'runAsync').mockRejectedValue(new Error('disk I/O error'));
    await typeText('Height', '12');
    expect(screen.getByText(/not being kept as a draft/)).toBeOnTheScreen();
  });

  it('stays on the camera, without a leftover file, when the photo does not fit', async () => {
    const device = await launchTestApp({ ...EMPTY_FOLDER, storage: 'full' });
    await openNewRecordForm();
    expect(screen.getByText(/The storage on this device is full/)).toBeOnTheScreen();
    expect(device.services.documentFiles.listPaths()).toEqual([]);
  });
});
