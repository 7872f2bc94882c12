import { roundToDecimals } from './numbers';
import type { Coordinates, RecordLocation } from './types';

/** About 0.1 m. */
export const COORDINATE_DECIMALS = 6;
export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

const POOR_ACCURACY_M = 50;
const METERS_PER_DEGREE = 111_195;

export function isAccuracyPoor(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > POOR_ACCURACY_M;
}

export function createCoordinates(
  latitude: number | null,
  longitude: number | null,
): Coordinates | null {
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

/** Rounds a sensor's reading for storage. An accuracy that is not positive means unknown. */
export function normalizeLocation(location: RecordLocation): RecordLocation {
  const accuracyM = roundToDecimals(location.accuracyM ?? 0, 1);
  return {
    latitude: roundToDecimals(location.latitude, COORDINATE_DECIMALS),
    longitude: roundToDecimals(location.longitude, COORDINATE_DECIMALS),
    accuracyM: accuracyM > 0 ? accuracyM : null,
  };
}

/** Equirectangular projection around `origin`, which is accurate at the scale of a region. */
export function calculateOffsetM(
  origin: Coordinates,
  target: Coordinates,
): { eastM: number; northM: number } {
  const longitudeDelta = ((target.longitude - origin.longitude + 540) % 360) - 180;
  const meanLatitudeRadians = (((origin.latitude + target.latitude) / 2) * Math.PI) / 180;
  return {
    eastM: longitudeDelta * Math.cos(meanLatitudeRadians) * METERS_PER_DEGREE,
    northM: (target.latitude - origin.latitude) * METERS_PER_DEGREE,
  };
}

export function calculateDistanceM(origin: Coordinates, target: Coordinates): number {
  const { eastM, northM } = calculateOffsetM(origin, target);
  return Math.hypot(eastM, northM);
}
