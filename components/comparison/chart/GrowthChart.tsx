import { bisectCenter } from 'd3-array';
import clamp from 'lodash/clamp';
import { useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { findNearestSeries } from '@/domain/comparison/chartPaths';
import { useMeasuredSize } from '@/hooks/useLayout';
import { useFormatter } from '@/hooks/useSettings';
import { useColors } from '@/hooks/useTheme';
import { t } from '@/locales';
import { highlightSeries, moveCursor, useCursorStore } from '@/store/cursorStore';

import type { ComparisonModel } from '../useComparisonModel';
import { ChartCursor } from './ChartCursor';
import { createChartLayout, type ChartLayout } from './chartLayout';
import { ChartPlot } from './ChartPlot';

const DRAG_SNAP_DISTANCE_PX = 5;
const TAP_DISTANCE_PX = 22;

/** The day under `x`, or a day with a point when one lies within `snapDistancePx`. */
function findDayAt(
  { dayScale }: ChartLayout,
  pointDays: number[],
  x: number,
  snapDistancePx: number,
): number {
  const day = clamp(dayScale.invert(x), pointDays[0] ?? 0, pointDays.at(-1) ?? 0);
  const pointDay = pointDays[bisectCenter(pointDays, day)] ?? day;
  return Math.abs(dayScale(pointDay) - x) <= snapDistancePx ? pointDay : Math.round(day);
}

/** A horizontal drag moves the cursor and leaves vertical scrolling alone. A tap also picks a point. */
function createChartGesture(layout: ChartLayout, pointDays: number[]) {
  return Gesture.Race(
    Gesture.Pan()
      .withTestId('chart-pan')
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-14, 14])
      .onUpdate(({ x }) => moveCursor(findDayAt(layout, pointDays, x, DRAG_SNAP_DISTANCE_PX))),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x, y }) => {
        moveCursor(findDayAt(layout, pointDays, x, TAP_DISTANCE_PX));
        highlightSeries(findNearestSeries(layout.geometries, [x, y], TAP_DISTANCE_PX)?.key ?? null);
      }),
  );
}

function SizedChart({
  model,
  width,
  height,
}: {
  model: ComparisonModel;
  width: number;
  height: number;
}) {
  const colors = useColors();
  const formatter = useFormatter();
  const highlightedKey = useCursorStore((state) => state.highlightedKey);
  const layout = useMemo(
    () => createChartLayout(model, { width, height, highlightedKey }, formatter),
    [model, width, height, highlightedKey, formatter],
  );
  const { pointDays } = model.comparison;
  const gesture = useMemo(() => createChartGesture(layout, pointDays), [layout, pointDays]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Svg testID="chart-plot" width={width} height={height}>
          <ChartPlot model={model} layout={layout} colors={colors} />
        </Svg>
        <ChartCursor model={model} layout={layout} />
      </View>
    </GestureDetector>
  );
}

interface GrowthChartProps {
  model: ComparisonModel;
  title: string;
  style: StyleProp<ViewStyle>;
}

export function GrowthChart({ model, title, style }: GrowthChartProps) {
  const { size, onLayout } = useMeasuredSize();
  return (
    <View
      accessible
      role="img"
      aria-label={t('comparison.chartLabel', { title })}
      onLayout={onLayout}
      style={style}
    >
      {size && <SizedChart model={model} {...size} />}
    </View>
  );
}
