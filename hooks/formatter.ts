import { addDays, getLocalDate, getLocalTime } from '@/domain/dates';
import { ESTIMATE_QUANTITIES, type EstimateKind } from '@/domain/estimates';
import {
  formatDecimal,
  formatStoredDecimal,
  getMeanDecimals,
  type DecimalSeparator,
} from '@/domain/numbers';
import type { DateFormat } from '@/domain/settings';
import type {
  CalendarDate,
  Coordinates,
  MeasurementItem,
  MeasurementValue,
  Timestamp,
} from '@/domain/types';
import type { ValidationIssue } from '@/domain/validation';
import { formatCalendarDate, t } from '@/locales';
import { getCurrentTimestamp } from '@/services/clock';
import type { Clock } from '@/services/types';

const DATE_PATTERNS: Record<DateFormat, { full: string; withoutYear: string }> = {
  'd MMM yyyy': { full: '%-d %b %Y', withoutYear: '%-d %b' },
  'MMM d, yyyy': { full: '%b %-d, %Y', withoutYear: '%b %-d' },
  'yyyy-MM-dd': { full: '%Y-%m-%d', withoutYear: '%m-%d' },
  'dd/MM/yyyy': { full: '%d/%m/%Y', withoutYear: '%d/%m' },
  'MM/dd/yyyy': { full: '%m/%d/%Y', withoutYear: '%m/%d' },
};

export function formatDateAs(date: CalendarDate, dateFormat: DateFormat): string {
  return formatCalendarDate(date, DATE_PATTERNS[dateFormat].full);
}

export function appendUnit(text: string, unit: string | null): string {
  return unit === null ? text : `${text} ${unit}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatFieldLabel(label: string | null): string {
  return label ?? t('states.unlabeled');
}

/** Always with decimal points, since a comma separates the two. */
export function formatCoordinates({ latitude, longitude }: Coordinates, decimals: number): string {
  return `${formatDecimal(latitude, decimals, '.')}, ${formatDecimal(longitude, decimals, '.')}`;
}

export type Formatter = ReturnType<typeof createFormatter>;

/** The formatting that depends on the user's date format and the device's decimal separator. */
export function createFormatter(dateFormat: DateFormat, separator: DecimalSeparator, clock: Clock) {
  const getToday = () => getLocalDate(getCurrentTimestamp(clock));
  const formatNumber = (value: number, decimals: number) =>
    formatDecimal(value, decimals, separator);
  const formatStoredNumber = (value: number, decimals = 0) =>
    formatStoredDecimal(value, decimals, separator);
  const formatDate = (date: CalendarDate) => formatDateAs(date, dateFormat);
  const formatShortDate = (date: CalendarDate) =>
    formatCalendarDate(date, DATE_PATTERNS[dateFormat].withoutYear);

  return {
    getToday,
    formatNumber,
    formatStoredNumber,
    formatDate,
    formatShortDate,

    formatMean: (value: number, itemDecimals: number) =>
      formatNumber(value, getMeanDecimals(value, itemDecimals)),

    formatRelativeDate: (date: CalendarDate) => {
      if (date === getToday()) return t('states.today');
      return date === addDays(getToday(), -1) ? t('states.yesterday') : formatDate(date);
    },

    formatDateRange: (firstDate: CalendarDate, lastDate: CalendarDate) => {
      if (firstDate === lastDate) return formatDate(lastDate);
      const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
      const omitsYear = isSameYear && dateFormat !== 'yyyy-MM-dd';
      return `${omitsYear ? formatShortDate(firstDate) : formatDate(firstDate)} – ${formatDate(lastDate)}`;
    },

    formatDateTime: (timestamp: Timestamp) =>
      `${formatDate(getLocalDate(timestamp))}, ${getLocalTime(timestamp)}`,

    formatItemValue: (value: MeasurementValue, item: MeasurementItem) =>
      typeof value === 'string'
        ? formatDate(value)
        : appendUnit(formatStoredNumber(value, item.decimals), item.unit),

    formatEstimate: (kind: EstimateKind, value: number) => {
      const { decimals, unit } = ESTIMATE_QUANTITIES[kind];
      return appendUnit(formatNumber(value, decimals), unit);
    },

    formatDistance: (meters: number) =>
      meters < 1000 ? `${formatNumber(meters, 0)} m` : `${formatNumber(meters / 1000, 1)} km`,

    formatByteCount: (byteCount: number) => {
      if (byteCount < 1e6) return `${Math.ceil(byteCount / 1e3)} kB`;
      if (byteCount < 1e9) return `${formatNumber(byteCount / 1e6, 1)} MB`;
      return `${formatNumber(byteCount / 1e9, 1)} GB`;
    },

    formatIssue: (issue: ValidationIssue) =>
      t(`validation.${issue.code}`, {
        separator,
        limit: 'limit' in issue ? formatStoredNumber(issue.limit) : '',
      }),
  };
}
