import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { isOneTimeMeasurement, listPointDays } from './cursor';
import { createPoint } from './growthSeries';
import { interpolateValue } from './interpolation';
import type { GrowthSeries, SeriesPoint } from './types';

function averageByDay(members: GrowthSeries[]): SeriesPoint[] {
  return listPointDays(members).map((dayOffset) => {
    const readings = members.flatMap(({ points }) => interpolateValue(points, dayOffset) ?? []);
    const values = readings.map(({ value }) => value);
    const isInterpolated = readings.some((reading) => reading.isInterpolated);
    return { ...createPoint(null, dayOffset, values), isInterpolated };
  });
}

/** One point from the members' only points, whatever their days, placed on their mean day. */
function averageOneTimePoints(members: GrowthSeries[]): SeriesPoint[] {
  const points = members.flatMap((member) => member.points);
  if (points.length === 0) return [];
  const meanDayOffset = Math.round(meanBy(points, ({ dayOffset }) => dayOffset));
  const values = points.map(({ mean }) => mean);
  return [createPoint(null, meanDayOffset, values)];
}

/** One series for each folder, weighting each of its series that has a value equally. */
export function buildFolderMeans(fieldSeries: GrowthSeries[]): GrowthSeries[] {
  const averagePoints = isOneTimeMeasurement(fieldSeries) ? averageOneTimePoints : averageByDay;

  return Object.values(groupBy(fieldSeries, ({ folderId }) => folderId)).flatMap((folderSeries) => {
    const [first] = folderSeries;
    if (!first) return [];
    const members = folderSeries.filter(({ points }) => points.length > 0);
    // A day that a series does not cover stays off the line: its absence would look like growth.
    const [points, partialPoints] = partition(
      averagePoints(members),
      ({ sampleCount }) => sampleCount === members.length,
    );
    const visits = folderSeries.flatMap((series) => series.visits);
    return {
      key: `folder:${first.folderId}`,
      folderId: first.folderId,
      folderName: first.folderName,
      field: null,
      originDate: null,
      isSplit: false,
      visits: sortBy(visits, ({ dayOffset }) => dayOffset),
      points,
      partialPoints,
      members,
    };
  });
}
