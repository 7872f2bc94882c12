import { area, line } from 'd3-shape';

import type { Scale } from './chartScales';
import { listGrowthRates } from './growthRates';
import type { Metric } from './ranking';
import type { GrowthSeries, SeriesPoint } from './types';

export type Position = [x: number, y: number];

export interface ChartScales {
  dayScale: Scale;
  valueScale: Scale;
}

export interface SeriesGeometry {
  series: GrowthSeries;
  /** The vertices of the line. */
  vertices: Position[];
  markers: Position[];
  hollowMarkers: Position[];
}

const PATH_DIGITS = 1;
const drawLine = line().digits(PATH_DIGITS);

/** Values are joined point to point. Rates are steps, with a marker at the middle of each. */
export function projectSeries(
  series: GrowthSeries,
  metric: Metric,
  { dayScale, valueScale }: ChartScales,
): SeriesGeometry {
  const projectValue = (day: number, value: number): Position => [dayScale(day), valueScale(value)];
  if (metric === 'value') {
    const projectPoint = ({ dayOffset, mean }: SeriesPoint) => projectValue(dayOffset, mean);
    const vertices = series.points.map(projectPoint);
    return {
      series,
      vertices,
      markers: vertices,
      hollowMarkers: series.partialPoints.map(projectPoint),
    };
  }

  const rates = listGrowthRates(series.points);
  return {
    series,
    vertices: rates.flatMap(({ from, to, ratePerDay }) => [
      projectValue(from.dayOffset, ratePerDay),
      projectValue(to.dayOffset, ratePerDay),
    ]),
    markers: rates.map(({ from, to, ratePerDay }) =>
      projectValue((from.dayOffset + to.dayOffset) / 2, ratePerDay),
    ),
    hollowMarkers: [],
  };
}

export function createLinePath(vertices: Position[]): string {
  return drawLine(vertices) ?? '';
}

/** The range of each point. For a single point it is a vertical line. */
export function createBandPath(
  points: SeriesPoint[],
  { dayScale, valueScale }: ChartScales,
): string {
  const drawBand = area<SeriesPoint>()
    .x(({ dayOffset }) => dayScale(dayOffset))
    .y0(({ min }) => valueScale(min))
    .y1(({ max }) => valueScale(max))
    .digits(PATH_DIGITS);
  return drawBand(points) ?? '';
}

/** One shape for each series style, in commands relative to its center. */
const MARKER_SHAPES = [
  'm-5 0a5 5 0 1 0 10 0a5 5 0 1 0-10 0z',
  'm-4.5-4.5h9v9h-9z',
  'm0-6.5l6.2 11h-12.4z',
  'm0-6.5l6.5 6.5l-6.5 6.5l-6.5-6.5z',
  'm0 6.5l6.2-11h-12.4z',
  'm-2.2-6h4.4v3.8h3.8v4.4h-3.8v3.8h-4.4v-3.8h-3.8v-4.4h3.8z',
  'm0-7.5l2.3 4.6l5 .7l-3.6 3.6l.8 5l-4.5-2.4l-4.5 2.4l.8-5l-3.6-3.6l5-.7z',
  'm-6-5l12 10v-10l-12 10z',
];

/** All of a series' markers as one path, which costs one native view instead of one each. */
export function createMarkerPath(positions: Position[], styleIndex: number): string {
  const shape = MARKER_SHAPES[styleIndex] ?? '';
  return positions
    .map(([x, y]) => `M${x.toFixed(PATH_DIGITS)} ${y.toFixed(PATH_DIGITS)}${shape}`)
    .join('');
}

/** The series with the nearest marker within `maxDistancePx` of a position. */
export function findNearestSeries(
  geometries: SeriesGeometry[],
  [x, y]: Position,
  maxDistancePx: number,
): GrowthSeries | null {
  let nearest: GrowthSeries | null = null;
  let nearestDistance = maxDistancePx;
  for (const { series, markers, hollowMarkers } of geometries) {
    for (const [markerX, markerY] of [...markers, ...hollowMarkers]) {
      const distance = Math.hypot(markerX - x, markerY - y);
      if (distance < nearestDistance) [nearest, nearestDistance] = [series, distance];
    }
  }
  return nearest;
}
