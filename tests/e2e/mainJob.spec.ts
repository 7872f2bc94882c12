import { expect } from '@playwright/test';

import { parseCsvRecords, readZipEntries } from '../support/readers';
import { test } from './previewPage';

async function createFolder(app) {
  await app.openApp('scenario=empty');
  await app.pressControl('Create folder');
  await app.getInput('Folder name').fill('Plot A');
  await app.pressControl('Create');
  await app.getControl('Plot A, 0 records').waitFor();
}

test('a record made in an empty app survives a restart and is exported', async ({ app }) => {
  await createFolder(app);
  await app.pressControl('Settings', 'tab');
  await app.pressControl(/^Measurement items/);
  for (const name of ['Plant height', 'Sowing date']) {
    await app.pressControl(name);
    await app.pressControl('Save');
    await app.getControl(`Reorder ${name}`).waitFor();
  }
  await app.pressControl('Back');
  await app.pressControl('Folders', 'tab');
  await app.pressControl(/^Plot A/);
  await app.pressControl('New record');
  await app.pressControl('Take photo');
  await app.getInput('Field label').fill('F1');
  await app.getInput('Plant height').fill('42,5');
  await app.pickDate(/^Sowing date, /, '2026-05-12');
  await app.pressControl('Save');
  await app.getControl('Edit').waitFor();

  await app.openApp('scenario=empty');
  await app.pressControl(/^Plot A, 1 record/);
  await app.pressControl(/^F1, /);
  await expect(app.getText('42.5 cm')).toBeVisible();
  await app.pressControl('Back');
  await app.pressControl('Export CSV');
  await app.getText('Columns').waitFor();
  const { name, bytes } = await app.downloadFile('Export CSV');

  expect(name).toMatch(/^Plot A_\d{8}-\d{4}\.csv$/);
  expect(parseCsvRecords(bytes)).toMatchObject([
    {
      field_label: 'F1',
      latitude: '14.168512',
      'Plant height [cm]': '42.5',
      'Sowing date': '2026-05-12',
    },
  ]);
});

test('a gallery photo keeps its own time and position, and is stored upright without EXIF', async ({
  app,
  page,
}) => {
  await createFolder(app);
  await app.pressControl(/^Plot A/);
  await app.pressControl('New record');
  // 3,000 × 2,000 px with orientation 6, so it is upright at 2,000 × 3,000.
  await app.pickGalleryFile('tests/fixtures/rotated-with-exif.jpg');
  await app.pressControl('Save');
  await expect(app.getText('1 Jul 2026, 06:30 · Plot A')).toBeVisible();
  await expect(app.getText('-33.860000, -70.600000')).toBeVisible();

  await app.pressControl('Back');
  await app.pressControl('Export CSV');
  await app.pressControl('Include photos', 'switch');
  const entries = await readZipEntries((await app.downloadFile('Export ZIP')).bytes);
  const photo = Object.entries(entries).find(([name]) => name.endsWith('.jpg'))[1];
  const size = await page.evaluate(
    async (bytes) => {
      const { width, height } = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      return { width, height };
    },
    [...photo],
  );
  expect(size).toEqual({ width: 1365, height: 2048 });
  expect(photo.includes('Exif')).toBe(false);
});

test('the return key moves through the number inputs of a preset field', async ({ app, page }) => {
  await app.openApp();
  await app.pressControl(/^Los Baños/);
  await app.pressControl('N120');
  await app.pressControl('New record');
  await app.pressControl('Take photo');
  await expect(app.getInput('Plant height')).toBeFocused();
  await page.keyboard.type('96.5\n');
  await expect(app.getInput('Tillers')).toBeFocused();
});

test('rotation keeps what was typed', async ({ app, page }) => {
  await app.openApp();
  await app.pressControl('New record');
  await app.pressControl('Take photo');
  await app.getInput('Tillers').fill('24');
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await expect(app.getInput('Tillers')).toHaveValue('24');
});

test('dragging reorders the measurement items', async ({ app, page }) => {
  await app.openApp();
  await app.pressControl('Settings', 'tab');
  await app.pressControl(/^Measurement items/);
  await app.getControl('Reorder Plant height').hover();
  const target = await app.getControl('Reorder Tillers').boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height * 0.8, { steps: 30 });
  await page.mouse.up();
  await expect(app.getControl(/^Reorder /).first()).toHaveAccessibleName('Reorder Tillers');
});
