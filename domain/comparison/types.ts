import type { CalendarDate, Field, Timestamp } from '../types';

/** What a comparison reads of one record. */
export interface Observation {
  recordId: string;
  fieldId: number;
  capturedAt: Timestamp;
  photoPath: string;
  /** The record's value of the chosen measurement. */
  value: number | null;
  /** The record's own value of the chosen date item. */
  originDate: CalendarDate | null;
}

export type AlignmentKind = 'calendar' | 'firstRecord' | 'dateItem';

/** A field's records of one local date, oldest first. */
export interface Visit {
  date: CalendarDate;
  /** Whole days after the series' origin date; after 1970-01-01 when aligned by calendar. */
  dayOffset: number;
  observations: Observation[];
}

export interface SeriesPoint {
  /** Null in a folder mean, whose fields reach one crop age on different dates. */
  date: CalendarDate | null;
  dayOffset: number;
  mean: number;
  /** The number of values; in a folder mean, the number of series. */
  sampleCount: number;
  min: number;
  max: number;
  standardDeviation: number | null;
  /** True in a folder mean that includes an interpolated value. */
  isInterpolated: boolean;
}

export interface GrowthSeries {
  /** Stable over edits and renames. */
  key: string;
  folderId: string;
  folderName: string;
  /** Null for a folder mean. */
  field: Field | null;
  /** Null when aligned by calendar, and for a folder mean. */
  originDate: CalendarDate | null;
  /** True when the field has several origin dates, and so several series. */
  isSplit: boolean;
  /** Ascending by day, with or without a value. */
  visits: Visit[];
  /** Ascending by day. Lines, rates and differences use only these. */
  points: SeriesPoint[];
  /** A folder mean's days that only some of its series cover. */
  partialPoints: SeriesPoint[];
  /** The series that a folder mean averages. */
  members: GrowthSeries[];
}

/** A field that cannot be lined up, because none of its records has the chosen date. */
export interface UnalignedField {
  field: Field;
  recordIds: string[];
}
