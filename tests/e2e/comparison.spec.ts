import { expect } from '@playwright/test';

import { test } from './previewPage';

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.pressControl('Compare', 'tab');
});

test('fields of two folders are compared by days after transplanting', async ({ app }) => {
  await app.openComparisonChoice('Fields');
  await app.pressControl('Clear');
  for (const label of ['N120', 'East paddy']) {
    await app.getInput('Search').fill(label);
    await app.pressControl(new RegExp(`^${label},`), 'checkbox');
  }
  await app.pressControl('Compare 2 fields');
  await app.openComparisonChoice('Line up by');
  await app.pressControl('Days after transplanting date', 'radio');
  await app.pressControl('Choose a reference');
  await app.pressControl(/^East paddy,/, 'radio');

  await expect(app.getControl('Day 88', 'heading')).toBeVisible();
  await expect(
    app.getControl(
      /^Rank 1, N120, Los Baños nitrogen trial, about [\d.]+ cm, \+[\d.]+ \(\+\d+%\)$/,
    ),
  ).toBeVisible();
  await expect(
    app.getControl(/^Rank 2, East paddy, Mekong Delta survey, [\d.]+ cm, Reference, 2 samples$/),
  ).toBeVisible();
});

test('dragging on the chart moves the cursor', async ({ app }) => {
  await expect(app.getControl('Day 97', 'heading')).toBeVisible();
  await app.dragAcrossChart(0.8, 0.02);
  await expect(app.getControl('Day 9', 'heading')).toBeVisible();
});

test('the chart is shared as a PNG', async ({ app }, testInfo) => {
  await app.pressControl('Share this comparison');
  const { name, bytes } = await app.downloadFile('Share chart (PNG)');
  await testInfo.attach(name, { body: bytes, contentType: 'image/png' });
  expect(bytes.toString('ascii', 1, 4)).toBe('PNG');
  expect([bytes.readUInt32BE(16), bytes.readUInt32BE(20)]).toEqual([960, 660]);
});
