import { extent } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import { FLOAT_TOLERANCE } from '../numbers';
import { listGrowthRates } from './growthRates';
import type { Metric } from './ranking';
import type { GrowthSeries } from './types';

export type Scale = ScaleLinear<number, number>;
export type PixelRange = [number, number];

const VALUE_TICK_SPACING_PX = 40;
const DAY_TICK_SPACING_PX = 72;
const SINGLE_DAY_MARGIN = 3;
/** An axis starts at 0 when its data starts within this fraction of its maximum. */
const ZERO_PROXIMITY = 0.25;

/** More bands than this merge into one grey area. */
const MAX_BAND_COUNT = 6;

export interface ChartContent {
  series: GrowthSeries[];
  /** The series that are drawn with their range band. */
  bandedSeries: GrowthSeries[];
  metric: Metric;
}

/** All series when they are few, else only the highlighted one. Rates have no range. */
export function selectBandedSeries(
  series: GrowthSeries[],
  metric: Metric,
  highlightedKey: string | null,
): GrowthSeries[] {
  if (metric === 'rate') return [];
  const drawnSeries = series.filter(({ points }) => points.length > 0);
  return drawnSeries.length <= MAX_BAND_COUNT
    ? drawnSeries
    : drawnSeries.filter(({ key }) => key === highlightedKey);
}

function listPlottedValues({ series, bandedSeries, metric }: ChartContent): number[] {
  if (metric === 'rate') {
    return [
      0,
      ...series.flatMap(({ points }) => listGrowthRates(points).map((rate) => rate.ratePerDay)),
    ];
  }
  return [
    ...series.flatMap(({ points, partialPoints }) =>
      [...points, ...partialPoints].map(({ mean }) => mean),
    ),
    ...bandedSeries.flatMap(({ points }) => points.flatMap(({ min, max }) => [min, max])),
  ];
}

function extendToZero([min, max]: [number, number]): [number, number] {
  return [min > 0 && min <= max * ZERO_PROXIMITY ? 0 : min, max];
}

export function createValueAxis(content: ChartContent, range: PixelRange) {
  const [min = 0, max = 0] = extent(listPlottedValues(content));
  const flatMargin = Math.abs(max) * 0.1 || 1;
  const domain =
    max - min < FLOAT_TOLERANCE ? [min - flatMargin, max + flatMargin] : extendToZero([min, max]);
  const tickCount = Math.max(Math.round(Math.abs(range[1] - range[0]) / VALUE_TICK_SPACING_PX), 2);
  const scale = scaleLinear(domain, range).nice(tickCount);
  const ticks = scale.ticks(tickCount);
  const step = (ticks[1] ?? 1) - (ticks[0] ?? 0);
  return { scale, ticks, decimals: Math.max(0, -Math.floor(Math.log10(step) + FLOAT_TOLERANCE)) };
}

/** `pointDays` is ascending. Ticks are whole days, at least `labelWidthPx` apart. */
export function createDayAxis(pointDays: number[], range: PixelRange, labelWidthPx: number) {
  const firstDay = pointDays[0] ?? 0;
  const lastDay = pointDays.at(-1) ?? 0;
  const domain =
    firstDay === lastDay
      ? [firstDay - SINGLE_DAY_MARGIN, lastDay + SINGLE_DAY_MARGIN]
      : extendToZero([firstDay, lastDay]);
  const scale = scaleLinear(domain, range);
  const tickCount = Math.max(Math.round((range[1] - range[0]) / DAY_TICK_SPACING_PX), 5);
  const candidates = scale.ticks(tickCount).filter(Number.isInteger);
  const spacingPx = scale(candidates[1] ?? Infinity) - scale(candidates[0] ?? 0);
  const stride = Math.ceil(labelWidthPx / spacingPx) || 1;
  return { scale, ticks: candidates.filter((_day, index) => index % stride === 0) };
}
