import { pairs } from 'd3-array';

import { FLOAT_TOLERANCE } from '../numbers';
import { findDayIndex } from './interpolation';
import type { SeriesPoint } from './types';

export interface GrowthRate {
  from: SeriesPoint;
  to: SeriesPoint;
  ratePerDay: number;
}

function calculateGrowthRate(from: SeriesPoint, to: SeriesPoint): GrowthRate {
  return { from, to, ratePerDay: (to.mean - from.mean) / (to.dayOffset - from.dayOffset) };
}

export function listGrowthRates(points: SeriesPoint[]): GrowthRate[] {
  return pairs(points, calculateGrowthRate);
}

/** From the first to the last point. Null for fewer than two points. */
export function calculateAverageRate(points: SeriesPoint[]): GrowthRate | null {
  const first = points[0];
  const last = points.at(-1);
  return first && last && first !== last ? calculateGrowthRate(first, last) : null;
}

/** The greatest signed slope, and the earliest on a tie. */
export function findPeakRate(points: SeriesPoint[]): GrowthRate | null {
  return listGrowthRates(points).reduce<GrowthRate | null>(
    (peak, rate) => (!peak || rate.ratePerDay > peak.ratePerDay + FLOAT_TOLERANCE ? rate : peak),
    null,
  );
}

/** The rate of the interval that contains `dayOffset`; on a point, of the one that ends there. */
export function findRateAtDay(points: SeriesPoint[], dayOffset: number): GrowthRate | null {
  const index = Math.max(findDayIndex(points, dayOffset), 1);
  const from = points[index - 1];
  const to = points[index];
  return from && to && from.dayOffset <= dayOffset ? calculateGrowthRate(from, to) : null;
}
