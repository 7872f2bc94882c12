import { screen } from '@testing-library/react-native';

import {
  launchTestApp,
  listControlLabels,
  openFolder,
  pressControl,
  typeText,
} from '../support/appDriver';
import {
  createFieldRecords,
  createSampleRecord,
  HEIGHT_ITEM,
  NITROGEN_ITEM,
  SOWING_ITEM,
} from '../support/fixtures';

async function openTimeline(records) {
  const device = await launchTestApp({ items: [HEIGHT_ITEM, NITROGEN_ITEM, SOWING_ITEM], records });
  await openFolder();
  await pressControl('Timeline', 'radio');
  return device;
}

const listGroupNames = () =>
  listControlLabels(/^More actions for /).map((label) => label.replace('More actions for ', ''));
const createRecords = (...labels) => labels.map((fieldLabel) => createSampleRecord({ fieldLabel }));

async function renameLabel(label, newLabel) {
  await pressControl(`More actions for ${label}`);
  await pressControl('Rename label');
  await typeText('Field label', newLabel);
  await pressControl('Rename');
}

describe('the timeline', () => {
  it('shows the records of a field in ascending date order', async () => {
    await openTimeline(
      createFieldRecords('F1', [
        [30, 60],
        [10, 20],
        [20, 40],
      ]),
    );
    expect(listControlLabels(/^F1 · /)).toEqual([
      'F1 · 11 May 2026 · 20.0 · 1 record',
      'F1 · 21 May 2026 · 40.0 · 1 record',
      'F1 · 31 May 2026 · 60.0 · 1 record',
    ]);
  });

  it('orders groups naturally, with Unlabeled last', async () => {
    await openTimeline(createRecords(null, 'Z1', 'F10', 'F2'));
    expect(listGroupNames()).toEqual(['F2', 'F10', 'Z1', 'Unlabeled']);
  });

  it('shows a day as one tile with its mean, which opens its records', async () => {
    await openTimeline(
      createFieldRecords('F1', [
        [10, 20],
        [10, 25],
      ]),
    );
    await pressControl('F1 · 11 May 2026 · 22.5 · 2 records');
    expect(listControlLabels(/^F1, 11 May/)).toHaveLength(2);
  });

  it('obeys the field filter', async () => {
    await openTimeline(createRecords('F1', 'F2'));
    await pressControl('F2');
    expect(listGroupNames()).toEqual(['F2']);
  });

  it('shows the chosen measurement', async () => {
    await openTimeline([createSampleRecord({ values: { Height: 20, 'N rate': 120 } })]);
    await pressControl(/^Measurement, /);
    await pressControl('N rate (kg/ha)', 'radio');
    expect(screen.getByText('120 kg/ha')).toBeOnTheScreen();
  });

  it('adds a record to a field', async () => {
    await openTimeline(createRecords('F1'));
    await pressControl('More actions for F1');
    await pressControl('Add a record to this field');
    expect(screen.getByText('F1 · sample 1 today')).toBeOnTheScreen();
  });

  it('renames a label in all its records', async () => {
    await openTimeline(createRecords('F1', 'F1'));
    await renameLabel('F1', 'North');
    await pressControl('List', 'radio');
    expect(listControlLabels(/^North, /)).toHaveLength(2);
  });

  it('merges with an existing label only after confirmation', async () => {
    await openTimeline(createRecords('F1', 'Fl'));
    await renameLabel('Fl', 'f1');
    expect(screen.getByText('Merge into “F1”?')).toBeOnTheScreen();
    await pressControl('Merge');
    expect(listGroupNames()).toEqual(['F1']);
  });
});
