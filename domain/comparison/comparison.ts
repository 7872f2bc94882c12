import type { ComparisonOptions, FieldSelection } from '../settings';
import type { Field } from '../types';
import type { Alignment, Measurement } from './choices';
import { findDefaultCursorDay, isOneTimeMeasurement, listPointDays } from './cursor';
import { buildFolderMeans } from './folderMeans';
import type { GrowthSeries, UnalignedField } from './types';

/** The selected fields' series, with the choices that produced them. */
export interface ComparisonData {
  selection: FieldSelection;
  fields: Field[];
  measurements: Measurement[];
  measurement: Measurement | null;
  alignments: Alignment[];
  alignment: Alignment;
  fieldSeries: GrowthSeries[];
  unalignedFields: UnalignedField[];
  /** True when a saved folder, field or item no longer exists. */
  hasDeletedChoice: boolean;
}

export interface Comparison extends ComparisonData {
  /** `fieldSeries`, or their folder means. */
  series: GrowthSeries[];
  pointDays: number[];
  isOneTime: boolean;
  /** Null when there is no cursor: for a one-time measurement, or without any point. */
  defaultCursorDay: number | null;
}

export function buildComparison(
  data: ComparisonData,
  grouping: ComparisonOptions['grouping'],
): Comparison {
  const series = grouping === 'folder' ? buildFolderMeans(data.fieldSeries) : data.fieldSeries;
  const isOneTime = isOneTimeMeasurement(data.fieldSeries);
  return {
    ...data,
    series,
    pointDays: listPointDays(series),
    isOneTime,
    defaultCursorDay: isOneTime ? null : findDefaultCursorDay(series),
  };
}

/** The requested day, while it lies within the chart, else the default. */
export function resolveCursorDay(
  { pointDays, defaultCursorDay }: Comparison,
  requestedDay: number | null,
): number | null {
  if (defaultCursorDay === null || requestedDay === null) return defaultCursorDay;
  const isInRange = requestedDay >= (pointDays[0] ?? 0) && requestedDay <= (pointDays.at(-1) ?? 0);
  return isInRange ? requestedDay : defaultCursorDay;
}
