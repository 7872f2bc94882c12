import type { PreviewPage } from '../e2e/previewPage';
import { openApp, revealText, type CaptureScreen } from './tourSteps';

async function takePhoto(app: PreviewPage) {
  await app.pressControl('New record');
  await app.pressControl('Take photo');
  await app.getInput('Field label').waitFor();
}

export async function captureFirstUse(app: PreviewPage, captureScreen: CaptureScreen) {
  await openApp(app, 'scenario=empty');
  await captureScreen('folders-empty');
  await app.pressControl('Compare', 'tab');
  await captureScreen('compare-no-records');
  await app.pressControl('Go to folders');
  await app.pressControl('Create folder');
  await app.pressControl('Create');
  await captureScreen('folder-name-error');
  await app.getInput('Folder name').fill('Plot A');
  await app.pressControl('Create');
  await app.pressControl(/^Plot A/);
  await captureScreen('folder-empty');
  await app.pressControl('Export CSV');
  await captureScreen('export-nothing');
  await takePhoto(app);
  await captureScreen('record-edit-no-items');
  await app.pressControl('Save');
  await app.getControl('Edit').waitFor();
  await captureScreen('record-no-values');
  await openApp(app, 'scenario=empty');
  await app.pressControl('Compare', 'tab');
  await captureScreen('compare-no-items');
  await app.pressControl('Add a number item');
  await captureScreen('items-empty');
}

export async function captureFolders(app: PreviewPage, captureScreen: CaptureScreen) {
  await openApp(app);
  await app.getText('All folders').waitFor();
  await captureScreen('folders');
  await app.pressControl(/^More actions/);
  await captureScreen('folder-menu');
  await app.pressControl('Delete folder');
  await captureScreen('folder-delete');
  await app.pressControl('Cancel');
  await app.pressControl(/^Los Baños/);
  await captureScreen('folder-list');
  await app.pressControl('Timeline', 'radio');
  await captureScreen('timeline');
  await app.pressControl(/^N0 · /);
  await captureScreen('record-group');
  await app.pressControl('Back');
  await app.pressControl('More actions for N0');
  await app.pressControl('Rename label');
  await app.getInput('Field label').fill('n60');
  await app.pressControl('Rename');
  await captureScreen('timeline-merge');
  await app.pressControl('Cancel');
  await app.pressControl('Export CSV');
  await app.pressControl('Include photos', 'switch');
  await captureScreen('export');
  const download = app.downloadFile('Export ZIP');
  await app.getText(/^Adding photo/).waitFor();
  await captureScreen('export-progress', 0);
  await download;
  await captureScreen('export-done');
}

export async function captureRecording(app: PreviewPage, captureScreen: CaptureScreen) {
  await openApp(app);
  await app.pressControl(/^Los Baños/);
  await app.pressControl('N120');
  await app.pressControl('New record');
  await app.pressControl('Rice estimate', 'switch');
  await captureScreen('capture');
  await app.pressControl('Take photo');
  await app.getInput('Plant height').fill('96.5');
  await captureScreen('record-edit');
  await app.getInput('Tillers').fill('500');
  await app.pressControl('Save');
  await captureScreen('record-edit-invalid');
  await revealText(app, 'Time and location');
  await captureScreen('record-edit-location');
  await app.pressControl('Back');
  await captureScreen('record-discard');
  await openApp(app, 'tilt=18&location=denied');
  await captureScreen('draft-resume');
  await app.pressControl('Discard');
  await app.pressControl('New record');
  await captureScreen('capture-tilted-no-location');
  await app.pressControl('Take photo');
  await revealText(app, /^Location access is off/);
  await captureScreen('record-edit-location-denied');
  await openApp(app, 'camera=denied');
  await app.pressControl('Discard');
  await app.pressControl('New record');
  await captureScreen('capture-denied');
  await openApp(app, 'camera=broken');
  await app.pressControl('New record');
  await captureScreen('capture-broken');
  await openApp(app, 'storage=full&location=poor');
  await app.pressControl('New record');
  await app.pressControl('Take photo');
  await captureScreen('capture-disk-full');
}

export async function captureEstimates(app: PreviewPage, captureScreen: CaptureScreen) {
  const openRecord = async (query: string) => {
    await openApp(app, query);
    await app.pressControl(/^Open the last record/);
    await app.getText('Rice biomass · during growth').first().waitFor();
  };
  const capturePanel = async (name: string) => {
    await revealText(app, 'Rice biomass · during growth');
    await captureScreen(name);
  };
  await openRecord('estimation=notRice');
  await captureScreen('record');
  await capturePanel('estimate-switched-off');
  await app.pressControl('Go to Settings');
  await app.pressControl('Allow network estimation', 'switch');
  await app.pressControl('Back');
  await app.pressControl('Estimate rice yield again');
  await captureScreen('estimate-confirm');
  await app.pressControl('Replace estimate');
  await app.getText('NOT_RICE').waitFor();
  await capturePanel('estimate-failed');
  await app.pressControl('Dismiss');
  await revealText(app, 'Location');
  await captureScreen('record-location');
  await app.pressControl('Open the photo at full size');
  await captureScreen('photo-viewer');
  await openRecord('estimation=delay');
  await app.pressControl('Estimate rice biomass');
  await app.pressControl('Send photo');
  await capturePanel('estimate-pending');
  await openRecord('network=offline');
  await capturePanel('estimate-offline-interrupted');
  await openRecord('fault=noEstimationUrl');
  await app.pressControl('Dismiss');
  await capturePanel('estimate-no-service');
}

export async function captureSettings(app: PreviewPage, captureScreen: CaptureScreen) {
  await openApp(app);
  await app.pressControl('Settings', 'tab');
  await captureScreen('settings');
  await app.pressControl(/^Date format/);
  await captureScreen('settings-date-format');
  await app.pressControl('Close');
  await app.pressControl(/^Measurement items/);
  await captureScreen('items');
  await app.pressControl(/^Edit N rate/);
  await app.getInput('Unit').fill('g/m²');
  await captureScreen('item-edit');
  await app.pressControl('Delete item');
  await captureScreen('item-delete');
}

export async function captureFaults(app: PreviewPage, captureScreen: CaptureScreen) {
  for (const [fault, name] of [
    ['stall', 'loading'],
    ['read', 'load-error'],
    ['launch', 'launch-error'],
  ]) {
    await openApp(app, `scenario=empty&fault=${fault}`);
    await captureScreen(name);
  }
}
