import { useState } from 'react';

import { setDateValueOnRecords } from '@/db/recordRepository';
import type { Measurement } from '@/domain/comparison/choices';
import { resolveCursorDay, type Comparison } from '@/domain/comparison/comparison';
import { assignSeriesStyles, type SeriesStyleIndexes } from '@/domain/comparison/seriesStyles';
import type { GrowthSeries } from '@/domain/comparison/types';
import type { ComparisonOptions } from '@/domain/settings';
import type { CalendarDate, Field } from '@/domain/types';
import {
  loadComparison,
  loadTimelineMeasurement,
  loadTimelineSeries,
  type ComparisonRequest,
} from '@/services/comparison';
import { resetCursor, useCursorStore } from '@/store/cursorStore';

import { useRead, useWrite } from './useDatabase';
import { useSetting, useUpdateSettings } from './useSettings';

export function useComparisonOptions() {
  const options = useSetting('comparison');
  const updateSettings = useUpdateSettings();
  const updateOptions = (changes: Partial<ComparisonOptions>) => {
    // A day on one axis means nothing on another.
    if ('alignmentId' in changes || 'selection' in changes) resetCursor();
    updateSettings({ comparison: { ...options, ...changes } });
  };
  return { options, updateOptions };
}

export function useComparisonData({ selection, measurementId, alignmentId }: ComparisonRequest) {
  const request = { selection, measurementId, alignmentId };
  return useRead(['comparison', request], (database) => loadComparison(database, request), {
    keepsPreviousData: true,
    isLarge: true,
  });
}

function listStyledKeys(series: GrowthSeries[]): string[] {
  const hasValues = series.some(({ points }) => points.length > 0);
  return series
    .filter(({ points, partialPoints }) => !hasValues || points.length + partialPoints.length > 0)
    .map(({ key }) => key);
}

/** A series keeps its color and marker for as long as it stays in the comparison. */
export function useSeriesStyleIndexes(series: GrowthSeries[]): SeriesStyleIndexes {
  const [state, setState] = useState(() => ({
    series,
    styleIndexes: assignSeriesStyles(new Map(), listStyledKeys(series)),
  }));
  if (state.series === series) return state.styleIndexes;

  const styleIndexes = assignSeriesStyles(state.styleIndexes, listStyledKeys(series));
  setState({ series, styleIndexes });
  return styleIndexes;
}

export function useCursorDay(comparison: Comparison): number | null {
  return useCursorStore(({ requestedDay }) => resolveCursorDay(comparison, requestedDay));
}

export function useSetOriginDate() {
  return useWrite(
    ({ database }, input: { recordIds: string[]; itemId: string; date: CalendarDate }) =>
      setDateValueOnRecords(database, input),
  );
}

export function useTimelineMeasurement(folderId: string, measurementId: string | null) {
  return useRead(
    ['timelineMeasurement', folderId, measurementId],
    (database) => loadTimelineMeasurement(database, folderId, measurementId),
    { keepsPreviousData: true },
  );
}

export function useTimelineSeries(field: Field, measurement: Measurement | null) {
  return useRead(
    ['timelineSeries', field.id, measurement?.id],
    (database) => loadTimelineSeries(database, field, measurement),
    { keepsPreviousData: true },
  );
}
