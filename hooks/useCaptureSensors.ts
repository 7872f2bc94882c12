import { useEffect, useState } from 'react';

import {
  rotateGravity,
  smoothGravity,
  updateWindowRotation,
  type GravityVector,
} from '@/domain/tilt';
import { watchLocationFixes, type LocationFix } from '@/services/locationFixes';

import { useForeground } from './useForeground';
import { useRuntime } from './useRuntime';

export type CameraPermission = 'pending' | 'granted' | 'denied';

/** Asks once, and checks again when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useRuntime();
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    camera.requestPermission().then(
      (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );
  }, [camera]);
  useForeground(() => {
    void camera.hasPermission().then((isGranted) => {
      if (isGranted) setPermission('granted');
    });
  });
  return permission;
}

export interface LiveLocation {
  fix: LocationFix | null;
  /** True once access was refused or the timeout has passed. */
  isOverdue: boolean;
}

/** Follows the user while enabled, so that the shutter finds a fix for where they stand. */
export function useLiveLocation(isEnabled: boolean): LiveLocation {
  const runtime = useRuntime();
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    return watchLocationFixes(runtime, { onFix: setFix, onDeadline: () => setIsOverdue(true) });
  }, [runtime, isEnabled]);
  return { fix, isOverdue };
}

/** Gravity in the window's axes. Null on a device without an accelerometer. */
export function useGravity(): GravityVector | null {
  const { motion } = useRuntime();
  const [gravity, setGravity] = useState<GravityVector | null>(null);

  useEffect(() => {
    let smoothed: GravityVector | null = null;
    let rotation = 0;
    return motion.watchGravity((reading) => {
      smoothed = smoothGravity(smoothed, reading);
      rotation = updateWindowRotation(rotation, smoothed);
      setGravity(rotateGravity(smoothed, rotation));
    });
  }, [motion]);
  return gravity;
}
