import countBy from 'lodash/countBy';
import lowerFirst from 'lodash/lowerFirst';

import type { Alignment, Measurement } from '@/domain/comparison/choices';
import type { Comparison } from '@/domain/comparison/comparison';
import type { ValueAtDay } from '@/domain/comparison/interpolation';
import type { Difference, Metric } from '@/domain/comparison/ranking';
import type { GrowthSeries } from '@/domain/comparison/types';
import { fromDayNumber } from '@/domain/dates';
import { getRateDecimals } from '@/domain/numbers';
import type { Field } from '@/domain/types';
import { appendUnit, formatFieldLabel, joinDetails, type Formatter } from '@/hooks/formatter';
import { t } from '@/locales';

export function getMeasurementName(measurement: Measurement): string {
  return measurement.source === 'item'
    ? measurement.name
    : t(`estimates.measurement.${measurement.kind}`);
}

export function getMeasurementTitle(measurement: Measurement, metric: Metric = 'value'): string {
  const name = getMeasurementName(measurement);
  const title = metric === 'rate' ? t('comparison.rateTitle', { name }) : name;
  return measurement.unit === null ? title : `${title} (${measurement.unit})`;
}

/** "Sowing date" becomes "sowing date" inside a sentence; "N top dressing" and "PI" stay. */
export function toInlineName(name: string): string {
  return /^[A-Z][a-z]/.test(name) ? lowerFirst(name) : name;
}

export function getAlignmentName(alignment: Alignment): string {
  return alignment.kind === 'dateItem'
    ? t('comparison.alignment.dateItem', { name: toInlineName(alignment.name) })
    : t(`comparison.alignment.${alignment.kind}`);
}

export function describeSelection(fields: Field[]): string {
  const folderCount = new Set(fields.map(({ folderId }) => folderId)).size;
  return t('comparison.fieldsInFolders', {
    fields: t('counts.fields', { count: fields.length }),
    folders:
      folderCount === 1 && fields[0]
        ? fields[0].folderName
        : t('counts.folders', { count: folderCount }),
  });
}

export type ComparisonText = ReturnType<typeof createComparisonText>;

/** The names, days and values of one comparison, as every view shows them. */
export function createComparisonText(
  { measurement, alignment, fields }: Comparison,
  formatter: Formatter,
) {
  const { formatNumber, formatMean, formatDate, formatShortDate } = formatter;
  const { decimals, unit } = measurement ?? { decimals: 0, unit: null };
  const isCalendar = alignment.kind === 'calendar';
  const labelCounts = countBy(fields, ({ label }) => `label:${label ?? ''}`);

  const getName = ({ field, folderName, isSplit, originDate }: GrowthSeries) => {
    if (!field) return folderName;
    const label = formatFieldLabel(field.label);
    return isSplit && originDate ? `${label} (${formatDate(originDate)})` : label;
  };
  const formatValue = (value: number, metric: Metric = 'value') =>
    metric === 'rate'
      ? formatNumber(value, getRateDecimals(value, decimals))
      : formatMean(value, decimals);
  const formatTick = (day: number) =>
    isCalendar ? formatShortDate(fromDayNumber(day)) : String(day);
  const formatDay = (day: number) =>
    isCalendar ? formatDate(fromDayNumber(day)) : t('comparison.day', { day });
  const formatShortDay = (day: number) => (isCalendar ? formatTick(day) : formatDay(day));
  const addSign = (text: string) => (text.startsWith('-') ? `−${text.slice(1)}` : `+${text}`);

  return {
    axisTitle: joinDetails([
      getAlignmentName(alignment),
      alignment.kind === 'firstRecord' && t('comparison.alignment.notCropAge'),
    ]),
    getName,
    formatValue,
    formatTick,
    formatDay,
    formatShortDay,

    /** The name, with the folder where another selected field has the same label. */
    getUniqueName: (series: GrowthSeries) => {
      const isShared = series.field && labelCounts[`label:${series.field.label ?? ''}`] !== 1;
      return joinDetails([getName(series), isShared && series.folderName]);
    },

    getOrigin: ({ field, folderName, members }: GrowthSeries) =>
      field ? folderName : t('comparison.folderMean', { count: members.length }),

    formatDayRange: (firstDay: number, lastDay: number) => {
      if (firstDay === lastDay) return formatShortDay(firstDay);
      if (isCalendar) return `${formatTick(firstDay)} – ${formatTick(lastDay)}`;
      return t('comparison.days', { range: `${firstDay}${firstDay < 0 ? ' – ' : '–'}${lastDay}` });
    },

    formatReading: ({ value, isInterpolated }: Omit<ValueAtDay, 'point'>, metric: Metric) => {
      const valueUnit = metric === 'rate' ? t('comparison.rateUnit', { unit: unit ?? '' }) : unit;
      return appendUnit(`${isInterpolated ? '≈ ' : ''}${formatValue(value, metric)}`, valueUnit);
    },

    formatDifference: ({ absolute, percent }: Difference, metric: Metric) => {
      const absoluteText = addSign(formatValue(absolute, metric));
      return percent === null
        ? absoluteText
        : `${absoluteText} (${addSign(formatNumber(percent, 0))}%)`;
    },
  };
}
