import { normalizeLocation } from '@/domain/geography';
import type { RecordLocation } from '@/domain/types';

import type { LocationAccess, PositionReading, Services, Unsubscribe } from './types';

const LOCATION_TIMEOUT_MS = 15_000;
/** A walking user covers about 5 m in this time, which is the accuracy of a good fix. */
const MAX_FIX_AGE_MS = 4000;
const SUFFICIENT_ACCURACY_M = 15;
const CLOCK_TOLERANCE_MS = 1000;

export type LocationFailure = 'denied' | 'disabled' | 'timeout';

export interface LocationFix {
  location: RecordLocation;
  receivedAtMs: number;
  /** True when the user has allowed only an approximate position. */
  isApproximate: boolean;
}

export interface LocationListener {
  onFix: (fix: LocationFix) => void;
  /** Called once: when access is refused, or when the timeout has passed since it was granted. */
  onDeadline: (reason: LocationFailure) => void;
}

type LocationServices = Pick<Services, 'location' | 'clock'>;

export function isFixCurrent(fix: LocationFix, epochMs: number): boolean {
  return epochMs - fix.receivedAtMs <= MAX_FIX_AGE_MS;
}

/**
 * Both platforms may first deliver a cached position. A reading is fresh if it is dated after the
 * start, or after the first reading: an offline tablet's clock can run ahead of satellite time.
 */
function createFreshnessCheck(startMs: number): (reading: PositionReading) => boolean {
  let firstTimestampMs: number | undefined;
  return ({ timestampMs }) => {
    firstTimestampMs ??= timestampMs;
    return timestampMs >= startMs - CLOCK_TOLERANCE_MS || timestampMs > firstTimestampMs;
  };
}

/** Asks for access, then reports every fresh fix until it is unsubscribed. */
export function watchLocationFixes(
  { location, clock }: LocationServices,
  { onFix, onDeadline }: LocationListener,
): Unsubscribe {
  const controller = new AbortController();
  const runOnStop = (cleanup: () => void) => {
    if (controller.signal.aborted) cleanup();
    else controller.signal.addEventListener('abort', cleanup);
  };

  const startWatch = async (access: LocationAccess) => {
    if (controller.signal.aborted) return;
    if (access === 'denied' || access === 'disabled') {
      onDeadline(access);
      return;
    }
    const timer = setTimeout(onDeadline, LOCATION_TIMEOUT_MS, 'timeout');
    runOnStop(() => clearTimeout(timer));

    const isFresh = createFreshnessCheck(clock.getEpochMs());
    const unsubscribe = await location.watchPosition((reading) => {
      if (controller.signal.aborted || !isFresh(reading)) return;
      onFix({
        location: normalizeLocation(reading),
        receivedAtMs: clock.getEpochMs(),
        isApproximate: access === 'approximate',
      });
    });
    runOnStop(unsubscribe);
  };

  location
    .requestAccess()
    .then(startWatch)
    .catch(() => {
      if (!controller.signal.aborted) onDeadline('disabled');
      controller.abort();
    });
  return () => controller.abort();
}

export type LocationOutcome = { fix: LocationFix } | { failure: LocationFailure };

function getAccuracyM(fix: LocationFix | null): number {
  return fix?.location.accuracyM ?? Infinity;
}

/** Waits for an accurate fix or the timeout, and passes each better fix to `onImprovement`. */
export function requestLocationFix(
  services: LocationServices,
  onImprovement: (fix: LocationFix) => void,
): Promise<LocationOutcome> {
  return new Promise((resolve) => {
    let bestFix: LocationFix | null = null;
    const finishRequest = (outcome: LocationOutcome) => {
      unsubscribe();
      resolve(outcome);
    };
    const unsubscribe = watchLocationFixes(services, {
      onFix: (fix) => {
        if (bestFix && getAccuracyM(fix) >= getAccuracyM(bestFix)) return;
        bestFix = fix;
        onImprovement(fix);
        if (getAccuracyM(fix) <= SUFFICIENT_ACCURACY_M) finishRequest({ fix });
      },
      onDeadline: (failure) => finishRequest(bestFix ? { fix: bestFix } : { failure }),
    });
  });
}
