import { median, pairs } from 'd3-array';

import { findDayIndex } from './interpolation';
import type { GrowthSeries, Visit } from './types';

const COLUMN_WIDTHS_DAYS = [1, 2, 3, 5, 7, 10, 14, 21];
const MAX_COLUMN_WIDTH_DAYS = 28;

/** Both ends are inclusive. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

/** Columns about as wide as the usual interval between visits. A range with no visit is omitted. */
export function buildPhotoColumns(series: GrowthSeries[]): DayRange[] {
  const intervals = series
    .flatMap(({ visits }) => pairs(visits, (from, to) => to.dayOffset - from.dayOffset))
    .filter((interval) => interval > 0);
  const usualInterval = median(intervals) ?? 7;
  const widthDays =
    COLUMN_WIDTHS_DAYS.find((width) => width >= usualInterval) ?? MAX_COLUMN_WIDTH_DAYS;

  const firstDays = new Set(
    series.flatMap(({ visits }) =>
      visits.map(({ dayOffset }) => Math.floor(dayOffset / widthDays) * widthDays),
    ),
  );
  return [...firstDays]
    .sort((left, right) => left - right)
    .map((firstDay) => ({ firstDay, lastDay: firstDay + widthDays - 1 }));
}

export function listVisitsInRange(visits: Visit[], { firstDay, lastDay }: DayRange): Visit[] {
  return visits.slice(findDayIndex(visits, firstDay), findDayIndex(visits, lastDay + 1));
}
