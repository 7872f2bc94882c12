import type { Coordinates } from '@/domain/types';
import type { Clock, LocationService, MotionService, NetworkService } from '@/services/types';

import type { ControlStore } from './controls';

/** Beside the N120 plot of the sample data. */
const FAKE_POSITION: Coordinates = { latitude: 14.168512, longitude: 121.254731 };

const FIX_INTERVAL_MS = 1000;
const SLOW_FIX_DELAY_MS = 8000;
const GRAVITY_INTERVAL_MS = 200;

export function createFakeLocationService(controls: ControlStore, clock: Clock): LocationService {
  return {
    requestAccess() {
      const { location } = controls.getState();
      return Promise.resolve(
        location === 'denied' || location === 'disabled' ? location : 'precise',
      );
    },
    watchPosition(onReading) {
      const startMs = clock.getEpochMs();
      const emitReading = () => {
        const { location } = controls.getState();
        const timestampMs = clock.getEpochMs();
        const isSlowFixDue = location === 'slow' && timestampMs - startMs >= SLOW_FIX_DELAY_MS;
        if (location !== 'good' && location !== 'poor' && !isSlowFixDue) return;
        onReading({ ...FAKE_POSITION, accuracyM: location === 'poor' ? 85 : 4, timestampMs });
      };
      emitReading();
      const timer = setInterval(emitReading, FIX_INTERVAL_MS);
      return Promise.resolve(() => clearInterval(timer));
    },
  };
}

export function createFakeMotionService(controls: ControlStore): MotionService {
  return {
    watchGravity(onGravity) {
      const emitGravity = () => {
        const { tilt } = controls.getState();
        if (tilt === 'none') return;
        const radians = (Number(tilt) * Math.PI) / 180;
        onGravity({
          x: -0.6 * Math.sin(radians),
          y: -0.8 * Math.sin(radians),
          z: -Math.cos(radians),
        });
      };
      emitGravity();
      const timer = setInterval(emitGravity, GRAVITY_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}

export function createFakeNetworkService(controls: ControlStore): NetworkService {
  return {
    isOnline: () => Promise.resolve(controls.getState().network === 'online'),
    watchStatus: (onChange) => controls.subscribe(({ network }) => onChange(network === 'online')),
  };
}
