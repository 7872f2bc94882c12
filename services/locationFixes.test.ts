import { systemClock } from './clock';
import { requestLocationFix } from './locationFixes';

async function startRequest({ watchDelayMs = 0 } = {}) {
  const unsubscribe = jest.fn();
  let onReading;
  const location = {
    requestAccess: async () => 'precise',
    watchPosition(listener) {
      onReading = listener;
      return new Promise((resolve) => setTimeout(resolve, watchDelayMs, unsubscribe));
    },
  };
  const outcome = requestLocationFix({ location, clock: systemClock }, () => undefined);
  await jest.advanceTimersByTimeAsync(0);
  const emitReading = ({ latitude = 1, accuracyM = 4, ageMs = 0 } = {}) =>
    onReading({ latitude, longitude: 2, accuracyM, timestampMs: Date.now() - ageMs });
  return { outcome, emitReading, unsubscribe };
}

describe('requestLocationFix', () => {
  beforeEach(() => jest.useFakeTimers());

  it('skips a cached reading', async () => {
    const { outcome, emitReading } = await startRequest();
    emitReading({ latitude: 1, ageMs: 60_000 });
    emitReading({ latitude: 5 });
    expect((await outcome).fix.location.latitude).toBe(5);
  });

  it('accepts new readings when the clock of the device runs ahead', async () => {
    const { outcome, emitReading } = await startRequest();
    emitReading({ latitude: 1, ageMs: 600_000 });
    emitReading({ latitude: 5, ageMs: 599_000 });
    expect((await outcome).fix.location.latitude).toBe(5);
  });

  it('gives the best of several poor fixes after 15 seconds', async () => {
    const { outcome, emitReading } = await startRequest();
    for (const accuracyM of [300, 80, 120]) emitReading({ accuracyM });
    await jest.advanceTimersByTimeAsync(15_000);
    expect((await outcome).fix.location.accuracyM).toBe(80);
  });

  it('stops the watch after an accurate fix', async () => {
    const { emitReading, unsubscribe } = await startRequest();
    emitReading();
    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });

  it('stops a watch that starts only after the timeout', async () => {
    const { outcome, unsubscribe } = await startRequest({ watchDelayMs: 20_000 });
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await outcome).toEqual({ failure: 'timeout' });
    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });

  it('reports a location service that throws as disabled', async () => {
    const location = { requestAccess: () => Promise.reject(new Error('No Play Services')) };
    expect(await requestLocationFix({ location, clock: systemClock }, () => undefined)).toEqual({
      failure: 'disabled',
    });
  });
});
