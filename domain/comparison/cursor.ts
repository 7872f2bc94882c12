import { bisectLeft, bisectRight } from 'd3-array';

import type { GrowthSeries } from './types';

/** True when every series with a value has one point, such as yield at harvest. */
export function isOneTimeMeasurement(series: GrowthSeries[]): boolean {
  return (
    series.some(({ points }) => points.length === 1) &&
    series.every(({ points }) => points.length <= 1)
  );
}

/** The days on which any series has a point, ascending. */
export function listPointDays(series: GrowthSeries[]): number[] {
  const days = new Set<number>();
  for (const { points, partialPoints } of series) {
    for (const { dayOffset } of points) days.add(dayOffset);
    for (const { dayOffset } of partialPoints) days.add(dayOffset);
  }
  return [...days].sort((left, right) => left - right);
}

/** The latest of the days that the greatest number of series cover. */
export function findDefaultCursorDay(series: GrowthSeries[]): number | null {
  const listDaysAt = (index: number) =>
    series
      .flatMap(({ points }) => points.at(index)?.dayOffset ?? [])
      .sort((left, right) => left - right);
  const firstDays = listDaysAt(0);
  const lastDays = listDaysAt(-1);

  // Coverage falls only after a series' last day, so the result is one of those days.
  let best = { day: listPointDays(series).at(-1) ?? null, coverage: 0 };
  for (const day of lastDays) {
    const coverage = bisectRight(firstDays, day) - bisectLeft(lastDays, day);
    if (coverage >= best.coverage) best = { day, coverage };
  }
  return best.day;
}

export function findAdjacentDays(
  pointDays: number[],
  cursorDay: number,
): { previousDay: number | null; nextDay: number | null } {
  return {
    previousDay: pointDays[bisectLeft(pointDays, cursorDay) - 1] ?? null,
    nextDay: pointDays[bisectRight(pointDays, cursorDay)] ?? null,
  };
}
