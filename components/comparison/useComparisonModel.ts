import { useMemo } from 'react';

import { useOpenRecords } from '@/components/navigation/useOpenRecords';
import {
  buildComparison,
  type Comparison,
  type ComparisonData,
} from '@/domain/comparison/comparison';
import { listRecordIds } from '@/domain/comparison/growthSeries';
import { listVisitsInRange, type DayRange } from '@/domain/comparison/photoGrid';
import type { Metric } from '@/domain/comparison/ranking';
import type { SeriesStyleIndexes } from '@/domain/comparison/seriesStyles';
import type { GrowthSeries } from '@/domain/comparison/types';
import type { ComparisonOptions } from '@/domain/settings';
import { joinDetails } from '@/hooks/formatter';
import { useSeriesStyleIndexes } from '@/hooks/useComparison';
import { useFormatter } from '@/hooks/useSettings';

import { createComparisonText, type ComparisonText } from './comparisonText';

/** What every view of a comparison draws from. Its identity does not change with the cursor. */
export interface ComparisonModel {
  comparison: Comparison;
  metric: Metric;
  referenceKey: string | null;
  styleIndexes: SeriesStyleIndexes;
  text: ComparisonText;
}

export function useComparisonModel(
  data: ComparisonData,
  { grouping, metric, referenceKey }: ComparisonOptions,
): ComparisonModel {
  const formatter = useFormatter();
  const comparison = useMemo(() => buildComparison(data, grouping), [data, grouping]);
  const styleIndexes = useSeriesStyleIndexes(comparison.series);
  return useMemo(
    () => ({
      comparison,
      metric: comparison.isOneTime ? 'value' : metric,
      referenceKey,
      styleIndexes,
      text: createComparisonText(comparison, formatter),
    }),
    [comparison, metric, referenceKey, styleIndexes, formatter],
  );
}

/** Returns a function that opens the records of a series within a range of days. */
export function useOpenSeriesRecords({ text }: ComparisonModel) {
  const openRecords = useOpenRecords();
  return (series: GrowthSeries, range: DayRange) =>
    openRecords(
      joinDetails([text.getName(series), text.formatDayRange(range.firstDay, range.lastDay)]),
      listRecordIds(listVisitsInRange(series.visits, range)),
    );
}
