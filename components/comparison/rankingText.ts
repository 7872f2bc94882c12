import { extent } from 'd3-array';

import { getPointValue } from '@/domain/comparison/interpolation';
import type { RankingEntry } from '@/domain/comparison/ranking';
import { joinDetails } from '@/hooks/formatter';
import { t } from '@/locales';

import type { ComparisonModel } from './useComparisonModel';

export interface RankingText {
  value: string;
  /** The difference from the reference, or why there is no value. */
  note: string | null;
  /** The sample count, and the day of a one-time measurement. */
  basis: string;
}

function describeGap(
  { series, partialPoint }: RankingEntry,
  { text }: ComparisonModel,
): RankingText {
  if (partialPoint) {
    const note = t('comparison.coverage', {
      count: partialPoint.sampleCount,
      total: series.members.length,
    });
    return { value: text.formatReading(getPointValue(partialPoint), 'value'), note, basis: '' };
  }
  const first = series.points[0];
  const last = series.points.at(-1);
  return first && last
    ? {
        value: t('comparison.noValue'),
        note: text.formatDayRange(first.dayOffset, last.dayOffset),
        basis: '',
      }
    : {
        value: t(series.partialPoints.length > 0 ? 'comparison.noValue' : 'comparison.noValues'),
        note: null,
        basis: '',
      };
}

export function describeRankingEntry(entry: RankingEntry, model: ComparisonModel): RankingText {
  const { series, reading, difference, isReference } = entry;
  const { text, metric, comparison } = model;
  if (!reading) return describeGap(entry, model);

  const points = series.field ? series.points : series.members.flatMap((member) => member.points);
  const [firstDay = 0, lastDay = 0] = comparison.isOneTime
    ? extent(points, ({ dayOffset }) => dayOffset)
    : [];
  return {
    value: text.formatReading(reading, metric),
    note: isReference
      ? t('comparison.reference')
      : difference && text.formatDifference(difference, metric),
    basis: joinDetails([
      comparison.isOneTime && text.formatDayRange(firstDay, lastDay),
      series.field && reading.point && t('counts.samples', { count: reading.point.sampleCount }),
    ]),
  };
}
