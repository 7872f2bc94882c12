import type { CalendarDate, Timestamp } from './types';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Days since 1970-01-01. ECMAScript parses a date-only string as UTC, so no zone applies. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function formatUtcOffset(offsetMinutes: number): string {
  const hoursAndMinutes = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return `${offsetMinutes < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

export function createTimestamp(epochMs: number, offsetMinutes: number): Timestamp {
  const localDateTime = new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, 19);
  return `${localDateTime}${formatUtcOffset(offsetMinutes)}`;
}

/** The date in the timestamp's own offset. */
export function getLocalDate(timestamp: Timestamp): CalendarDate {
  return timestamp.slice(0, 10);
}

/** `HH:mm` in the timestamp's own offset. */
export function getLocalTime(timestamp: Timestamp): string {
  return timestamp.slice(11, 16);
}

export function replaceLocalDate(timestamp: Timestamp, date: CalendarDate): Timestamp {
  return `${date}${timestamp.slice(10)}`;
}

/** `time` is `HH:mm`. The date, the seconds and the offset stay. */
export function replaceLocalTime(timestamp: Timestamp, time: string): Timestamp {
  return `${timestamp.slice(0, 11)}${time}${timestamp.slice(16)}`;
}
