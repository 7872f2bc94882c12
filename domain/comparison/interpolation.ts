import { bisector } from 'd3-array';

import type { SeriesPoint, Visit } from './types';

const dayBisector = bisector((entry: { dayOffset: number }) => entry.dayOffset);

/** The index of the first entry on or after `dayOffset`. */
export function findDayIndex(entries: { dayOffset: number }[], dayOffset: number): number {
  return dayBisector.left(entries, dayOffset);
}

export interface ValueAtDay {
  value: number;
  /** The point on that day; null between two points. */
  point: SeriesPoint | null;
  isInterpolated: boolean;
}

export function getPointValue(point: SeriesPoint): ValueAtDay {
  return { value: point.mean, point, isInterpolated: point.isInterpolated };
}

/** The point's mean or the linear interpolation of its neighbors. Null outside the series. */
export function interpolateValue(points: SeriesPoint[], dayOffset: number): ValueAtDay | null {
  const index = findDayIndex(points, dayOffset);
  const next = points[index];
  if (next?.dayOffset === dayOffset) return getPointValue(next);

  const previous = points[index - 1];
  if (!previous || !next) return null;
  const fraction = (dayOffset - previous.dayOffset) / (next.dayOffset - previous.dayOffset);
  const value = previous.mean + (next.mean - previous.mean) * fraction;
  return { value, point: null, isInterpolated: true };
}

/** The visit nearest to `dayOffset`, and the earlier one on a tie. */
export function findNearestVisit(visits: Visit[], dayOffset: number): Visit | null {
  const index = findDayIndex(visits, dayOffset);
  const previous = visits[index - 1];
  const next = visits[index];
  if (!previous || !next) return previous ?? next ?? null;
  return dayOffset - previous.dayOffset <= next.dayOffset - dayOffset ? previous : next;
}
