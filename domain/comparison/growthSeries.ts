import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { getLocalDate, toDayNumber } from '../dates';
import type { CalendarDate, Field } from '../types';
import type {
  AlignmentKind,
  GrowthSeries,
  Observation,
  SeriesPoint,
  UnalignedField,
  Visit,
} from './types';

/** Summarizes `values`, which must not be empty. */
export function createPoint(
  date: CalendarDate | null,
  dayOffset: number,
  values: number[],
): SeriesPoint {
  const sampleCount = values.length;
  let sum = 0;
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    sum += value;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  // Equal values keep their exact value, which sum / sampleCount may miss by a rounding error.
  const mean = min === max ? min : sum / sampleCount;
  const standardDeviation =
    sampleCount > 1
      ? Math.sqrt(
          values.reduce((total, value) => total + (value - mean) ** 2, 0) / (sampleCount - 1),
        )
      : null;
  return { date, dayOffset, mean, sampleCount, min, max, standardDeviation, isInterpolated: false };
}

function listValues(observations: Observation[]): number[] {
  return observations.map(({ value }) => value).filter((value) => value !== null);
}

/** Groups by each record's origin date: its own, else the nearest earlier, else the nearest later. */
function groupByOriginDate(observations: Observation[]): [CalendarDate, Observation[]][] {
  const firstOriginDate = observations.find(({ originDate }) => originDate !== null)?.originDate;
  if (!firstOriginDate) return [];

  let currentOriginDate = firstOriginDate;
  const groups = groupBy(observations, ({ originDate }) => {
    currentOriginDate = originDate ?? currentOriginDate;
    return currentOriginDate;
  });
  return sortBy(Object.entries(groups), ([originDate]) => originDate);
}

function groupByAlignment(
  observations: Observation[],
  alignment: AlignmentKind,
): [CalendarDate | null, Observation[]][] {
  switch (alignment) {
    case 'calendar':
      return [[null, observations]];
    case 'firstRecord':
      return observations
        .slice(0, 1)
        .map((first) => [getLocalDate(first.capturedAt), observations]);
    case 'dateItem':
      return groupByOriginDate(observations);
  }
}

function buildVisits(observations: Observation[], originDate: CalendarDate | null): Visit[] {
  const originDayNumber = originDate === null ? 0 : toDayNumber(originDate);
  return Object.entries(groupBy(observations, ({ capturedAt }) => getLocalDate(capturedAt)))
    .map(([date, group]) => ({
      date,
      dayOffset: toDayNumber(date) - originDayNumber,
      observations: group,
    }))
    .sort((left, right) => left.dayOffset - right.dayOffset);
}

function buildPoints(visits: Visit[]): SeriesPoint[] {
  const points: SeriesPoint[] = [];
  for (const { date, dayOffset, observations } of visits) {
    const values = listValues(observations);
    if (values.length > 0) points.push(createPoint(date, dayOffset, values));
  }
  return points;
}

/** Builds the series of `fields`, in their order. Each field's `observations` run oldest first. */
export function buildGrowthSeries(
  fields: Field[],
  observations: Observation[],
  alignment: AlignmentKind,
): { series: GrowthSeries[]; unalignedFields: UnalignedField[] } {
  const observationsByField = groupBy(observations, ({ fieldId }) => fieldId);
  const series: GrowthSeries[] = [];
  const unalignedFields: UnalignedField[] = [];

  for (const field of fields) {
    const fieldObservations = observationsByField[field.id];
    if (!fieldObservations) continue;

    const groups = groupByAlignment(fieldObservations, alignment);
    if (groups.length === 0) {
      unalignedFields.push({ field, recordIds: fieldObservations.map(({ recordId }) => recordId) });
    }
    groups.forEach(([originDate, groupObservations], groupIndex) => {
      const visits = buildVisits(groupObservations, originDate);
      series.push({
        key: `field:${field.id}:${groupIndex}`,
        folderId: field.folderId,
        folderName: field.folderName,
        field,
        originDate,
        isSplit: groups.length > 1,
        visits,
        points: buildPoints(visits),
        partialPoints: [],
        members: [],
      });
    });
  }
  return { series, unalignedFields };
}

export function listRecordIds(visits: Visit[]): string[] {
  return visits.flatMap(({ observations }) => observations.map(({ recordId }) => recordId));
}
