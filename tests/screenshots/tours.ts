import type { PreviewPage } from '../e2e/previewPage';

type Capture = (name: string, settleMs?: number) => Promise<void>;
type Tour = (app: PreviewPage, capture: Capture) => Promise<void>;

const openApp = (app: PreviewPage, query = '') => app.openApp(`panel=hidden&${query}`);
const revealText = (app: PreviewPage, text: string | RegExp) =>
  app
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));

async function takePhoto(app: PreviewPage) {
  await app.pressControl('New record');
  await app.pressControl('Take photo');
  await app.getInput('Field label').waitFor();
}

const firstUse: Tour = async (app, capture) => {
  await openApp(app, 'scenario=empty');
  await capture('folders-empty');
  await app.pressControl('Compare', 'tab');
  await capture('compare-no-records');
  await app.pressControl('Go to folders');
  await app.pressControl('Create folder');
  await app.pressControl('Create');
  await capture('folder-name-error');
  await app.getInput('Folder name').fill('Plot A');
  await app.pressControl('Create');
  await app.pressControl(/^Plot A/);
  await capture('folder-empty');
  await app.pressControl('Export CSV');
  await capture('export-nothing');
  await takePhoto(app);
  await capture('record-edit-no-items');
  await app.pressControl('Save');
  await app.getControl('Edit').waitFor();
  await capture('record-no-values');
  await openApp(app, 'scenario=empty');
  await app.pressControl('Compare', 'tab');
  await capture('compare-no-items');
  await app.pressControl('Add a number item');
  await capture('items-empty');
};

const folders: Tour = async (app, capture) => {
  await openApp(app);
  await app.getText('All folders').waitFor();
  await capture('folders');
  await app.pressControl(/^More actions/);
  await capture('folder-menu');
  await app.pressControl('Delete folder');
  await capture('folder-delete');
  await app.pressControl('Cancel');
  await app.pressControl(/^Los Baños/);
  await capture('folder-list');
  await app.pressControl('Timeline', 'radio');
  await capture('timeline');
  await app.pressControl(/^N0 · /);
  await capture('record-group');
  await app.pressControl('Back');
  await app.pressControl('More actions for N0');
  await app.pressControl('Rename label');
  await app.getInput('Field label').fill('n60');
  await app.pressControl('Rename');
  await capture('timeline-merge');
  await app.pressControl('Cancel');
  await app.pressControl('Export CSV');
  await app.pressControl('Include photos', 'switch');
  await capture('export');
  const download = app.downloadFile('Export ZIP');
  await app.getText(/^Adding photo/).waitFor();
  await capture('export-progress', 0);
  await download;
  await capture('export-done');
};

const recording: Tour = async (app, capture) => {
  await openApp(app);
  await app.pressControl(/^Los Baños/);
  await app.pressControl('N120');
  await app.pressControl('New record');
  await app.pressControl('Rice estimate', 'switch');
  await capture('capture');
  await app.pressControl('Take photo');
  await app.getInput('Plant height').fill('96.5');
  await capture('record-edit');
  await app.getInput('Tillers').fill('500');
  await app.pressControl('Save');
  await capture('record-edit-invalid');
  await revealText(app, 'Time and location');
  await capture('record-edit-location');
  await app.pressControl('Back');
  await capture('record-discard');
  await openApp(app, 'tilt=18&location=denied');
  await capture('draft-resume');
  await app.pressControl('Discard');
  await app.pressControl('New record');
  await capture('capture-tilted-no-location');
  await app.pressControl('Take photo');
  await revealText(app, /^Location access is off/);
  await capture('record-edit-location-denied');
  await openApp(app, 'camera=denied');
  await app.pressControl('Discard');
  await app.pressControl('New record');
  await capture('capture-denied');
  await openApp(app, 'camera=broken');
  await app.pressControl('New record');
  await capture('capture-broken');
  await openApp(app, 'storage=full&location=poor');
  await app.pressControl('New record');
  await app.pressControl('Take photo');
  await capture('capture-disk-full');
};

const estimates: Tour = async (app, capture) => {
  const openRecord = async (query: string) => {
    await openApp(app, query);
    await app.pressControl(/^Open the last record/);
    await app.getText('Rice biomass · during growth').first().waitFor();
  };
  const capturePanel = async (name: string) => {
    await revealText(app, 'Rice biomass · during growth');
    await capture(name);
  };
  await openRecord('estimation=notRice');
  await capture('record');
  await capturePanel('estimate-switched-off');
  await app.pressControl('Go to Settings');
  await app.pressControl('Allow network estimation', 'switch');
  await app.pressControl('Back');
  await app.pressControl('Estimate rice yield again');
  await capture('estimate-confirm');
  await app.pressControl('Replace estimate');
  await app.getText('NOT_RICE').waitFor();
  await capturePanel('estimate-failed');
  await app.pressControl('Dismiss');
  await revealText(app, 'Location');
  await capture('record-location');
  await app.pressControl('Open the photo at full size');
  await capture('photo-viewer');
  await openRecord('estimation=delay');
  await app.pressControl('Estimate rice biomass');
  await app.pressControl('Send photo');
  await capturePanel('estimate-pending');
  await openRecord('network=offline');
  await capturePanel('estimate-offline-interrupted');
  await openRecord('fault=noEstimationUrl');
  await app.pressControl('Dismiss');
  await capturePanel('estimate-no-service');
};

const comparison: Tour = async (app, capture) => {
  await openApp(app);
  await app.pressControl('Compare', 'tab');
  await app.openComparisonChoice('Fields');
  await app.pressControl(/^N180,/, 'checkbox');
  await app.getInput('Search').fill('mekong');
  await app.pressControl(/^East paddy,/, 'checkbox');
  await app.getInput('Search').fill('terraces 9');
  await capture('compare-picker-no-match');
  await app.getInput('Search').fill('');
  await capture('compare-picker');
  await app.pressControl('Compare 4 fields');
  await app.pressControl('Choose a reference');
  await app.pressControl(/^N0,/, 'radio');
  await app.dragAcrossChart(0.8, 0.53);
  await capture('compare-chart');
  await app.pressControl(/^Rank 2/);
  await capture('compare-highlight');
  await app.pressControl('Clear the highlight');
  await app.pressControl('Share this comparison');
  await capture('compare-share');
  await app.pressControl('Close');
  await app.pressControl('Table', 'radio');
  await capture('compare-table');
  await app.pressControl('Photos', 'radio');
  await capture('compare-photos');
  await app.pressControl('Side by side');
  await app.pressControl(/^Photo of N0, Day 20/);
  await app.pressControl(/^Photo of N60, Day 20/);
  await capture('compare-photo-pair');
  await app.pressControl('Close');
  await app.pressControl('Chart', 'radio');
  if (await app.getControl('What to compare').isVisible()) {
    await app.pressControl('What to compare');
    await capture('compare-options');
  }
  await app.pressControl('Growth per day', 'radio');
  await capture('compare-rate');
  await app.openComparisonChoice('Measurement');
  await capture('compare-measurements');
  await app.pressControl(/^Estimated yield/, 'radio');
  await capture('compare-one-time');
};

const folderMeans: Tour = async (app, capture) => {
  await openApp(app);
  await app.pressControl('Compare', 'tab');
  await app.openComparisonChoice('Fields');
  await app.pressControl('Folder means', 'radio');
  for (const name of ['Central Java terraces', 'Mekong Delta survey']) {
    await app.getInput('Search').fill(name);
    await app.pressControl(`All fields in ${name}`, 'checkbox');
  }
  await app.pressControl('Compare 10 fields');
  await capture('compare-folder-means');
  await app.openComparisonChoice('Line up by');
  await app.pressControl('Calendar date', 'radio');
  await capture('compare-calendar');
};

const settings: Tour = async (app, capture) => {
  await openApp(app);
  await app.pressControl('Settings', 'tab');
  await capture('settings');
  await app.pressControl(/^Date format/);
  await capture('settings-date-format');
  await app.pressControl('Close');
  await app.pressControl(/^Measurement items/);
  await capture('items');
  await app.pressControl(/^Edit N rate/);
  await app.getInput('Unit').fill('g/m²');
  await capture('item-edit');
  await app.pressControl('Delete item');
  await capture('item-delete');
};

const edgeCases: Tour = async (app, capture) => {
  await openApp(app, 'scenario=edgeCases');
  await capture('edge-folders');
  await app.pressControl(/^Alternate wetting/);
  await capture('edge-folder-list');
  await app.pressControl(/^Fallow, /);
  await capture('edge-photo-missing');
  await app.pressControl('Back');
  await app.pressControl(/^Replicate 12.*Yield/);
  await capture('edge-record');
  await app.pressControl('Edit');
  await capture('edge-record-edit');
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.pressControl('Timeline', 'radio');
  await capture('edge-timeline');
  await app.pressControl('Compare fields');
  await capture('edge-compare');
  await app.pressControl('Review');
  await capture('edge-compare-issues');
  await app.pressControl('Set date, Unlabeled');
  await capture('edge-compare-set-date');
  await app.pressControl('Cancel');
  await app.pressControl('Close');
  for (const grouping of ['Folder means', 'Each field']) {
    await app.openComparisonChoice('Fields');
    await app.pressControl(grouping, 'radio');
    await app.pressControl('Compare 4 fields');
    if (grouping === 'Folder means') await capture('edge-compare-partial-mean');
  }
  await app.openComparisonChoice('Line up by');
  await app.pressControl('Days after heading date', 'radio');
  await capture('edge-compare-unaligned');
  await app.pressControl('Line up by calendar date');
  await app.openComparisonChoice('Measurement');
  await app.pressControl(/^Water depth/, 'radio');
  await capture('edge-compare-equal-values');
  await app.openComparisonChoice('Measurement');
  await app.pressControl('Lodging score', 'radio');
  await capture('edge-compare-no-values');
};

const faults: Tour = async (app, capture) => {
  for (const [fault, name] of [
    ['stall', 'loading'],
    ['read', 'load-error'],
    ['launch', 'launch-error'],
  ]) {
    await openApp(app, `scenario=empty&fault=${fault}`);
    await capture(name);
  }
};

export const TOURS = {
  firstUse,
  folders,
  recording,
  estimates,
  comparison,
  folderMeans,
  settings,
  edgeCases,
  faults,
};
