import { createStore, type StoreApi } from 'zustand';

/** The states that the stand-ins can be in. The first of each is its default. */
const CONTROL_OPTIONS = {
  location: ['good', 'poor', 'slow', 'noFix', 'denied', 'disabled'],
  camera: ['granted', 'denied', 'broken'],
  tilt: ['3', '18', '60', 'none'],
  network: ['online', 'offline'],
  storage: ['normal', 'full'],
  estimation: ['success', 'notRice', 'refusal', 'invalidContent', 'delay'],
} as const;

export type ControlName = keyof typeof CONTROL_OPTIONS;
export type Controls = { [Name in ControlName]: (typeof CONTROL_OPTIONS)[Name][number] };
export type ControlStore = StoreApi<Controls>;

export const CONTROL_NAMES = Object.keys(CONTROL_OPTIONS) as ControlName[];

/** Takes each control from `getInitialValue` when that is one of its options. */
export function createControlStore(getInitialValue?: (name: ControlName) => unknown): ControlStore {
  const entries = CONTROL_NAMES.map((name) => {
    const options: readonly string[] = CONTROL_OPTIONS[name];
    return [name, options.find((option) => option === getInitialValue?.(name)) ?? options[0]];
  });
  return createStore(() => Object.fromEntries(entries) as Controls);
}

export function selectNextOption(controls: ControlStore, name: ControlName): void {
  const options: readonly string[] = CONTROL_OPTIONS[name];
  const nextIndex = (options.indexOf(controls.getState()[name]) + 1) % options.length;
  controls.setState({ [name]: options[nextIndex] });
}
