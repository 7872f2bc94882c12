import { max } from 'd3-array';

import { estimateTextWidth } from '@/domain/comparison/chartLabels';
import {
  projectSeries,
  type ChartScales,
  type SeriesGeometry,
} from '@/domain/comparison/chartPaths';
import {
  createDayAxis,
  createValueAxis,
  selectBandedSeries,
} from '@/domain/comparison/chartScales';
import type { GrowthSeries } from '@/domain/comparison/types';
import type { Formatter } from '@/hooks/formatter';

import type { ComparisonModel } from '../useComparisonModel';

/** From the plot to a direct label, with the label's marker in between. */
export const LABEL_GAP = 30;
const TICK_GAP = 22;

const CURSOR_LABEL_SPACE = 36;
const DAY_AXIS_SPACE = 26;
/** Keeps the first and last markers inside the plot. */
const MARKER_INSET = 10;
const MIN_WIDTH_FOR_LABELS = 440;
const MAX_LABEL_WIDTH_RATIO = 0.24;

export interface ChartLayout extends ChartScales {
  width: number;
  height: number;
  plot: { left: number; right: number; top: number; bottom: number };
  /** The room for direct labels; 0 on a narrow chart, where the ranking is the legend. */
  labelWidth: number;
  valueTicks: { y: number; text: string; isZero: boolean }[];
  dayTicks: { x: number; text: string }[];
  geometries: SeriesGeometry[];
  bandedSeries: GrowthSeries[];
  highlightedKey: string | null;
}

function measureLabelWidth({ comparison, text }: ComparisonModel, chartWidth: number): number {
  if (chartWidth < MIN_WIDTH_FOR_LABELS) return 0;
  const widest =
    max(comparison.series, (series) => estimateTextWidth(text.getUniqueName(series))) ?? 0;
  return Math.min(widest, chartWidth * MAX_LABEL_WIDTH_RATIO);
}

export function createChartLayout(
  model: ComparisonModel,
  { width, height, highlightedKey }: Pick<ChartLayout, 'width' | 'height' | 'highlightedKey'>,
  { formatNumber }: Formatter,
): ChartLayout {
  const { comparison, metric, text } = model;
  const top = CURSOR_LABEL_SPACE;
  const bottom = height - DAY_AXIS_SPACE;
  const bandedSeries = selectBandedSeries(comparison.series, metric, highlightedKey);
  const valueAxis = createValueAxis({ series: comparison.series, bandedSeries, metric }, [
    bottom,
    top,
  ]);
  const valueTicks = valueAxis.ticks.map((value) => ({
    y: valueAxis.scale(value),
    text: formatNumber(value, valueAxis.decimals),
    isZero: value === 0,
  }));

  const labelWidth = measureLabelWidth(model, width);
  const left = (max(valueTicks, (tick) => estimateTextWidth(tick.text)) ?? 0) + 8;
  const right = width - (labelWidth > 0 ? labelWidth + LABEL_GAP : 0);
  const tickWidth = estimateTextWidth(text.formatTick(comparison.pointDays.at(-1) ?? 0)) + TICK_GAP;
  const dayAxis = createDayAxis(
    comparison.pointDays,
    [left + MARKER_INSET, right - MARKER_INSET],
    tickWidth,
  );
  const dayTicks = dayAxis.ticks
    .map((day) => ({ x: dayAxis.scale(day), text: text.formatTick(day) }))
    .filter((tick) => Math.min(tick.x, width - tick.x) >= estimateTextWidth(tick.text) / 2);

  const scales = { dayScale: dayAxis.scale, valueScale: valueAxis.scale };
  return {
    ...scales,
    width,
    height,
    plot: { left, right, top, bottom },
    labelWidth,
    valueTicks,
    dayTicks,
    bandedSeries,
    highlightedKey,
    geometries: comparison.series.map((series) => projectSeries(series, metric, scales)),
  };
}
