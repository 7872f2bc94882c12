import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '@/db/settingsRepository';

import {
  advanceTime,
  getControl,
  openLastRecord,
  pressControl,
  renderApp,
  restartApp,
  setSwitch,
  waitUntilIdle,
} from '../support/appDriver';
import { createSampleRecord } from '../support/fixtures';
import { createTestDevice } from '../support/testDevice';

const SELECT_ESTIMATES = 'SELECT kind, status, value, error_code FROM estimates ORDER BY status';

async function openRecord({
  record = {},
  isAllowed = true,
  isConfigured = true,
  ...controls
} = {}) {
  const device = await createTestDevice({ records: [createSampleRecord(record)], ...controls });
  await updateSettings(
    device.runtime.database,
    isAllowed ? { networkEstimationAllowed: true } : {},
  );
  if (!isConfigured) device.services.estimationClient = null;
  await renderApp(device);
  await openLastRecord();
  return device;
}

async function requestEstimate(kind = 'yield') {
  await pressControl(`Estimate rice ${kind}`);
  await pressControl('Send photo');
  await waitUntilIdle();
}

describe('an estimate', () => {
  it('shows 6.2 t/ha with the accuracy warning, and is done', async () => {
    const device = await openRecord();
    await requestEstimate();
    expect(screen.getByText('6.2 t/ha')).toBeOnTheScreen();
    expect(
      screen.getByText('Estimate; accuracy varies with shooting conditions'),
    ).toBeOnTheScreen();
    expect(await device.queryRows(SELECT_ESTIMATES)).toMatchObject([
      { status: 'done', value: 6.2 },
    ]);
  });

  it('sends nothing before the rice and height confirmation', async () => {
    const device = await openRecord();
    await pressControl('Estimate rice yield');
    expect(screen.getByText(/rice canopy, taken from 80–90 cm/)).toBeOnTheScreen();
    expect(await device.queryRows(SELECT_ESTIMATES)).toEqual([]);
  });

  it('gives both kinds for one photo', async () => {
    await openRecord();
    await requestEstimate('yield');
    await requestEstimate('biomass');
    expect(screen.getByText('6.2 t/ha')).toBeOnTheScreen();
    expect(screen.getByText('1140 g/m²')).toBeOnTheScreen();
  });

  it('fails with TIMEOUT and Retry when the service takes 40 seconds', async () => {
    const device = await openRecord({ estimation: 'delay' });
    await requestEstimate('biomass');
    await advanceTime(29_000);
    expect(screen.getByText('Estimating…')).toBeOnTheScreen();
    await advanceTime(1000);
    await waitUntilIdle();
    expect(getControl('Retry')).toBeEnabled();
    expect(await device.queryRows(SELECT_ESTIMATES)).toMatchObject([
      { status: 'failed', error_code: 'TIMEOUT' },
    ]);
  });

  it.each([
    ['notRice', /did not find a rice canopy/],
    ['refusal', /refused this photo/],
    ['invalidContent', /answer made no sense/],
  ])('tells the user what to do after the reply %s', async (estimation, message) => {
    await openRecord({ estimation });
    await requestEstimate();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('succeeds on Retry', async () => {
    const device = await openRecord({ estimation: 'refusal' });
    await requestEstimate();
    device.controls.setState({ estimation: 'success' });
    await pressControl('Retry');
    await waitUntilIdle();
    expect(await device.queryRows(SELECT_ESTIMATES)).toMatchObject([{ status: 'done' }]);
  });

  it('replaces the previous one after confirmation', async () => {
    const device = await openRecord({ record: { estimates: { yield: 4 } } });
    await pressControl('Estimate rice yield again');
    expect(screen.getByText(/will replace 4.0 t\/ha/)).toBeOnTheScreen();
    await pressControl('Replace estimate');
    await waitUntilIdle();
    expect(await device.queryRows(SELECT_ESTIMATES)).toMatchObject([{ value: 6.2 }]);
  });

  it('keeps the previous one when the new run fails', async () => {
    await openRecord({ record: { estimates: { yield: 4 } }, estimation: 'notRice' });
    await pressControl('Estimate rice yield again');
    await pressControl('Replace estimate');
    await waitUntilIdle();
    expect(screen.getByText('NOT_RICE')).toBeOnTheScreen();
    expect(screen.getByText('4.0 t/ha')).toBeOnTheScreen();
  });

  it('shows a lower confidence above 10° of tilt, and stores the original', async () => {
    const device = await openRecord({ record: { tiltDeg: 18 } });
    await requestEstimate();
    expect(screen.getByText('Medium confidence')).toBeOnTheScreen();
    expect(screen.getByText(/tilted 18°/)).toBeOnTheScreen();
    expect(await device.queryRows('SELECT confidence FROM estimates')).toEqual([
      { confidence: 'high' },
    ]);
  });

  it('completes after the user has left the screen', async () => {
    const device = await openRecord();
    let sendReply;
    jest
      .spyOn(device.services.estimationClient, 'estimate')
      .mockReturnValue(new Promise((resolve) => (sendReply = resolve)));
    await requestEstimate();
    await pressControl('Back');
    sendReply({ value: 5.5, unit: 't/ha', confidence: null, modelVersion: null });
    await waitUntilIdle();
    await openLastRecord();
    expect(screen.getByText('5.5 t/ha')).toBeOnTheScreen();
  });

  it('offers Retry after the process was killed while it was pending', async () => {
    const device = await openRecord({ estimation: 'delay' });
    await requestEstimate();
    await restartApp(device);
    await openLastRecord();
    expect(screen.getByText('INTERRUPTED')).toBeOnTheScreen();
    expect(getControl('Retry')).toBeEnabled();
  });

  it('is removed with a replaced photo, after a warning', async () => {
    const device = await openRecord({ record: { estimates: { yield: 4 } } });
    await pressControl('Edit');
    await pressControl('Retake');
    expect(screen.getByText(/Saving a new photo removes them/)).toBeOnTheScreen();
    await pressControl('Replace photo');
    await pressControl('Take photo');
    await pressControl('Save');
    expect(await device.queryRows(SELECT_ESTIMATES)).toEqual([]);
  });
});

describe('the estimate buttons', () => {
  it.each([
    [{ network: 'offline' }, 'Estimation needs a connection'],
    [{ isAllowed: false }, 'Estimation is switched off'],
    [{ isConfigured: false }, 'This build of Tillerlog has no estimation service'],
  ])('are disabled with their reason for %j', async (options, message) => {
    await openRecord(options);
    expect(getControl('Estimate rice yield')).toBeDisabled();
    expect(getControl('Estimate rice biomass')).toBeDisabled();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('are enabled when the connection returns', async () => {
    const device = await openRecord({ network: 'offline' });
    act(() => device.controls.setState({ network: 'online' }));
    expect(getControl('Estimate rice yield')).toBeEnabled();
  });

  it('are enabled through the link to Settings', async () => {
    await openRecord({ isAllowed: false });
    await pressControl('Go to Settings');
    await setSwitch('Allow network estimation', true);
    await pressControl('Back');
    expect(getControl('Estimate rice yield')).toBeEnabled();
  });
});
