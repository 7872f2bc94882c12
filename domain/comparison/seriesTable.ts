import sortBy from 'lodash/sortBy';

import { compareNames } from '../text';
import { calculateAverageRate, findPeakRate, type GrowthRate } from './growthRates';
import type { RankingEntry } from './ranking';
import type { SeriesPoint } from './types';

export const TABLE_VALUE_COLUMNS = [
  'latest',
  'cursor',
  'difference',
  'averageRate',
  'peakRate',
  'visitCount',
] as const;

export type TableValueColumn = (typeof TABLE_VALUE_COLUMNS)[number];

export interface TableOrder {
  column: 'name' | TableValueColumn;
  isDescending: boolean;
}

export interface TableRow extends RankingEntry {
  latest: SeriesPoint | null;
  averageRate: GrowthRate | null;
  peakRate: GrowthRate | null;
  visitCount: number;
}

function createTableRow(entry: RankingEntry): TableRow {
  const { points, visits } = entry.series;
  return {
    ...entry,
    latest: points.at(-1) ?? null,
    averageRate: calculateAverageRate(points),
    peakRate: findPeakRate(points),
    visitCount: new Set(visits.map(({ date }) => date)).size,
  };
}

const SORT_VALUE_READERS: Record<TableValueColumn, (row: TableRow) => number | undefined> = {
  latest: (row) => row.latest?.mean,
  cursor: (row) => row.reading?.value,
  difference: (row) => (row.isReference ? 0 : row.difference?.absolute),
  averageRate: (row) => row.averageRate?.ratePerDay,
  peakRate: (row) => row.peakRate?.ratePerDay,
  visitCount: (row) => row.visitCount,
};

function getSortName({ series }: TableRow): string | null {
  return series.field ? series.field.label : series.folderName;
}

/** Rows without a value in the sorted column come last in both directions. */
export function buildTableRows(ranking: RankingEntry[], order: TableOrder): TableRow[] {
  const rows = ranking.map(createTableRow);
  const direction = order.isDescending ? -1 : 1;
  if (order.column === 'name') {
    return rows.sort(
      (left, right) => direction * compareNames(getSortName(left), getSortName(right)),
    );
  }
  const readSortValue = SORT_VALUE_READERS[order.column];
  return sortBy(rows, (row) => {
    const value = readSortValue(row);
    return value === undefined ? Infinity : direction * value;
  });
}
