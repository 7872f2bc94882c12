import clamp from 'lodash/clamp';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { SvgLabel } from '@/components/ui/SvgLabel';
import { estimateTextWidth } from '@/domain/comparison/chartLabels';
import { interpolateValue } from '@/domain/comparison/interpolation';
import { useCursorDay } from '@/hooks/useComparison';
import { useColors } from '@/hooks/useTheme';

import { getSeriesColor } from '../SeriesMarker';
import type { ComparisonModel } from '../useComparisonModel';
import { type ChartLayout } from './chartLayout';

const PILL_HEIGHT = 26;

/** A layer of its own above the plot: it is all that a move of the cursor redraws. */
export function ChartCursor({ model, layout }: { model: ComparisonModel; layout: ChartLayout }) {
  const colors = useColors();
  const day = useCursorDay(model.comparison);
  if (day === null) return null;

  const x = layout.dayScale(day);
  const label = model.text.formatShortDay(day);
  const pillWidth = estimateTextWidth(label) + 20;
  const pillLeft = clamp(x - pillWidth / 2, 0, layout.width - pillWidth);
  const interpolatedReadings = model.comparison.series.flatMap(({ key, points }) => {
    const styleIndex = model.styleIndexes.get(key);
    const reading =
      styleIndex !== undefined && model.metric === 'value' && interpolateValue(points, day);
    return reading && !reading.point ? { key, styleIndex, value: reading.value } : [];
  });

  return (
    <Svg width={layout.width} height={layout.height} style={StyleSheet.absoluteFill}>
      <Path
        d={`M${x} ${PILL_HEIGHT}V${layout.plot.bottom}`}
        stroke={colors.text}
        strokeWidth={1.5}
        strokeOpacity={0.8}
      />
      {interpolatedReadings.map(({ key, styleIndex, value }) => (
        <Circle
          key={key}
          cx={x}
          cy={layout.valueScale(value)}
          r={4}
          fill={colors.surface}
          stroke={getSeriesColor(colors, styleIndex)}
          strokeWidth={2}
        />
      ))}
      <Rect
        transform={`translate(${pillLeft} 0)`}
        width={pillWidth}
        height={PILL_HEIGHT}
        rx={PILL_HEIGHT / 2}
        fill={colors.text}
      />
      <SvgLabel
        isBold
        x={pillLeft + pillWidth / 2}
        y={PILL_HEIGHT / 2}
        color={colors.background}
        anchor="middle"
      >
        {label}
      </SvgLabel>
    </Svg>
  );
}
