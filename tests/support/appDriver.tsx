import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { resetCursor } from '@/store/cursorStore';
import { hideToast } from '@/store/toastStore';

import { createTestDevice } from './testDevice';

/** 17 Aug 2026, 09:41 on the test device, which is at +09:00. */
const NOW = new Date('2026-08-17T00:41:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetCursor();
  hideToast();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Each round lets effects start their queries, and those queries render their results. */
export async function waitUntilIdle() {
  for (let round = 0; round < 5; round += 1) await advanceTime(20);
}

export async function renderApp(device) {
  render(<App services={device.services} />);
  await waitUntilIdle();
}

export async function launchTestApp(options = {}) {
  const device = await createTestDevice(options);
  await renderApp(device);
  return device;
}

/** Drops the running app without any navigation, as a killed process does, and starts it again. */
export async function restartApp(device) {
  screen.unmount();
  jest.clearAllTimers();
  await renderApp(device);
}

function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Matches the accessibility label alone, and not the text inside a control. */
function listControls(name, role) {
  return screen
    .queryAllByRole(role)
    .filter((control) =>
      name instanceof RegExp ? name.test(getLabel(control)) : name === getLabel(control),
    );
}

/** The last match, which is the one in an open dialog if there is one. */
export function getControl(name, role = 'button') {
  const control = listControls(name, role).at(-1);
  if (control) return control;
  const labels = screen.queryAllByRole(role).map(getLabel);
  throw new Error(`No ${role} has the label ${name}. The labels are: ${labels.join(' | ')}`);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(getControl(name, role));
  await waitUntilIdle();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

export async function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await waitUntilIdle();
}

export async function pickDate(inputName, date) {
  await pressControl(inputName);
  await typeText('YYYY-MM-DD', date);
  await pressControl('Done');
}

export function listControlLabels(name, role = 'button') {
  return listControls(name, role).map(getLabel);
}

export async function openFolder(name = 'Plot A') {
  await pressControl(new RegExp(`^${name}, \\d+ record`));
}

/** From the Folders tab to the form of a new record in "Plot A". */
export async function openNewRecordForm() {
  await openFolder();
  await pressControl('New record');
  await pressControl('Take photo');
}

export async function openLastRecord() {
  await pressControl(/^Open the last record/);
}
