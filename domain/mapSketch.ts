import { tickStep } from 'd3-array';

import { calculateOffsetM } from './geography';
import type { Coordinates, RecordLocation } from './types';

const MIN_RADIUS_M = 20;
/** Farther fields belong to another site, and would shrink the accuracy circle to a dot. */
const MAX_NEIGHBOR_DISTANCE_M = 2000;
const MAX_NEIGHBOR_COUNT = 12;
const RADIUS_MARGIN = 1.25;

export interface MapSketch {
  pixelsPerMeter: number;
  /** Pixel offsets from the center, north up. */
  neighbors: { x: number; y: number }[];
  scaleBarM: number;
}

/** Fits the accuracy circle and the nearest fields into a sketch centered on `location`. */
export function createMapSketch(
  location: RecordLocation,
  neighborCoordinates: Coordinates[],
  size: { width: number; height: number },
): MapSketch {
  const offsets = neighborCoordinates
    .map((coordinates) => calculateOffsetM(location, coordinates))
    .map((offset) => ({ ...offset, distanceM: Math.hypot(offset.eastM, offset.northM) }))
    .filter(({ distanceM }) => distanceM <= MAX_NEIGHBOR_DISTANCE_M)
    .sort((left, right) => left.distanceM - right.distanceM)
    .slice(0, MAX_NEIGHBOR_COUNT);

  const radiusM = Math.max(MIN_RADIUS_M, location.accuracyM ?? 0, offsets.at(-1)?.distanceM ?? 0);
  const pixelsPerMeter = Math.min(size.width, size.height) / 2 / (radiusM * RADIUS_MARGIN);
  return {
    pixelsPerMeter,
    neighbors: offsets.map(({ eastM, northM }) => ({
      x: eastM * pixelsPerMeter,
      y: -northM * pixelsPerMeter,
    })),
    scaleBarM: tickStep(0, radiusM * 0.7, 1),
  };
}
