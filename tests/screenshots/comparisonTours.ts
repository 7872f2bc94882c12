import type { PreviewPage } from '../e2e/previewPage';
import { openApp, type CaptureScreen } from './tourSteps';

export async function captureComparison(app: PreviewPage, captureScreen: CaptureScreen) {
  await openApp(app);
  await app.pressControl('Compare', 'tab');
  await app.openComparisonChoice('Fields');
  await app.pressControl(/^N180,/, 'checkbox');
  await app.getInput('Search').fill('mekong');
  await app.pressControl(/^East paddy,/, 'checkbox');
  await app.getInput('Search').fill('terraces 9');
  await captureScreen('compare-picker-no-match');
  await app.getInput('Search').fill('');
  await captureScreen('compare-picker');
  await app.pressControl('Compare 4 fields');
  await app.pressControl('Choose a reference');
  await app.pressControl(/^N0,/, 'radio');
  await app.dragAcrossChart(0.8, 0.53);
  await captureScreen('compare-chart');
  await app.pressControl(/^Rank 2/);
  await captureScreen('compare-highlight');
  await app.pressControl('Clear the highlight');
  await app.pressControl('Share this comparison');
  await captureScreen('compare-share');
  await app.pressControl('Close');
  await app.pressControl('Table', 'radio');
  await captureScreen('compare-table');
  await app.pressControl('Photos', 'radio');
  await captureScreen('compare-photos');
  await app.pressControl('Side by side');
  await app.pressControl(/^Photo of N0, Day 20/);
  await app.pressControl(/^Photo of N60, Day 20/);
  await captureScreen('compare-photo-pair');
  await app.pressControl('Close');
  await app.pressControl('Chart', 'radio');
  if (await app.getControl('What to compare').isVisible()) {
    await app.pressControl('What to compare');
    await captureScreen('compare-options');
  }
  await app.pressControl('Growth per day', 'radio');
  await captureScreen('compare-rate');
  await app.openComparisonChoice('Measurement');
  await captureScreen('compare-measurements');
  await app.pressControl(/^Estimated yield/, 'radio');
  await captureScreen('compare-one-time');
}

export async function captureFolderMeans(app: PreviewPage, captureScreen: CaptureScreen) {
  await openApp(app);
  await app.pressControl('Compare', 'tab');
  await app.openComparisonChoice('Fields');
  await app.pressControl('Folder means', 'radio');
  for (const name of ['Central Java terraces', 'Mekong Delta survey']) {
    await app.getInput('Search').fill(name);
    await app.pressControl(`All fields in ${name}`, 'checkbox');
  }
  await app.pressControl('Compare 10 fields');
  await captureScreen('compare-folder-means');
  await app.openComparisonChoice('Line up by');
  await app.pressControl('Calendar date', 'radio');
  await captureScreen('compare-calendar');
}

export async function captureEdgeCases(app: PreviewPage, captureScreen: CaptureScreen) {
  await openApp(app, 'scenario=edgeCases');
  await captureScreen('edge-folders');
  await app.pressControl(/^Alternate wetting/);
  await captureScreen('edge-folder-list');
  await app.pressControl(/^Fallow, /);
  await captureScreen('edge-photo-missing');
  await app.pressControl('Back');
  await app.pressControl(/^Replicate 12.*Yield/);
  await captureScreen('edge-record');
  await app.pressControl('Edit');
  await captureScreen('edge-record-edit');
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.pressControl('Timeline', 'radio');
  await captureScreen('edge-timeline');
  await app.pressControl('Compare fields');
  await captureScreen('edge-compare');
  await app.pressControl('Review');
  await captureScreen('edge-compare-issues');
  await app.pressControl('Set date, Unlabeled');
  await captureScreen('edge-compare-set-date');
  await app.pressControl('Cancel');
  await app.pressControl('Close');
  for (const grouping of ['Folder means', 'Each field']) {
    await app.openComparisonChoice('Fields');
    await app.pressControl(grouping, 'radio');
    await app.pressControl('Compare 4 fields');
    if (grouping === 'Folder means') await captureScreen('edge-compare-partial-mean');
  }
  await app.openComparisonChoice('Line up by');
  await app.pressControl('Days after heading date', 'radio');
  await captureScreen('edge-compare-unaligned');
  await app.pressControl('Line up by calendar date');
  await app.openComparisonChoice('Measurement');
  await app.pressControl(/^Water depth/, 'radio');
  await captureScreen('edge-compare-equal-values');
  await app.openComparisonChoice('Measurement');
  await app.pressControl('Lodging score', 'radio');
  await captureScreen('edge-compare-no-values');
}
