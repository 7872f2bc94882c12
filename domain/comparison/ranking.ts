import sortBy from 'lodash/sortBy';

import type { ComparisonOptions } from '../settings';
import { findRateAtDay } from './growthRates';
import {
  findNearestVisit,
  getPointValue,
  interpolateValue,
  type ValueAtDay,
} from './interpolation';
import type { GrowthSeries, SeriesPoint, Visit } from './types';

export type Metric = ComparisonOptions['metric'];

export interface Difference {
  absolute: number;
  /** Null when the reference is 0 or less. */
  percent: number | null;
}

export interface RankingEntry {
  series: GrowthSeries;
  /** Null where the series does not cover the day. */
  reading: ValueAtDay | null;
  /** A folder mean's point on that day, when only some of its series cover it. */
  partialPoint: SeriesPoint | null;
  difference: Difference | null;
  isReference: boolean;
}

export interface RankingOptions {
  /** Null for a one-time measurement, which ranks each series' only point. */
  cursorDay: number | null;
  metric: Metric;
  referenceKey: string | null;
}

export function calculateDifference(value: number, referenceValue: number): Difference {
  const absolute = value - referenceValue;
  return { absolute, percent: referenceValue > 0 ? (absolute / referenceValue) * 100 : null };
}

function readSeries({ points }: GrowthSeries, options: RankingOptions): ValueAtDay | null {
  if (options.cursorDay === null) return points[0] ? getPointValue(points[0]) : null;
  if (options.metric === 'value') return interpolateValue(points, options.cursorDay);
  const rate = findRateAtDay(points, options.cursorDay);
  return rate && { value: rate.ratePerDay, point: null, isInterpolated: false };
}

/** Highest first; series without a value last, in their given order. */
export function rankSeries(seriesList: GrowthSeries[], options: RankingOptions): RankingEntry[] {
  const referenceSeries = seriesList.find(({ key }) => key === options.referenceKey);
  const referenceReading = referenceSeries && readSeries(referenceSeries, options);

  const entries = seriesList.map((series): RankingEntry => {
    const reading = readSeries(series, options);
    const isReference = series === referenceSeries;
    const partialPoint = series.partialPoints.find(
      ({ dayOffset }) => options.metric === 'value' && dayOffset === options.cursorDay,
    );
    const difference =
      reading && referenceReading && !isReference
        ? calculateDifference(reading.value, referenceReading.value)
        : null;
    return { series, reading, partialPoint: partialPoint ?? null, difference, isReference };
  });
  return sortBy(entries, ({ reading }) => (reading ? -reading.value : Infinity));
}

/** The visit whose photo stands for the series: the nearest to the cursor, or to its only point. */
export function findShownVisit(series: GrowthSeries, cursorDay: number | null): Visit | null {
  return findNearestVisit(series.visits, cursorDay ?? series.points[0]?.dayOffset ?? Infinity);
}
