import type { Ref } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import { SvgLabel } from '@/components/ui/SvgLabel';
import { lightColors as colors } from '@/constants/tokens';
import { fitText } from '@/domain/comparison/chartLabels';
import type { Measurement } from '@/domain/comparison/choices';
import { joinDetails } from '@/hooks/formatter';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

import { describeSelection, getMeasurementTitle } from '../comparisonText';
import { SERIES_MARKER_WIDTH, SeriesSwatch } from '../SeriesMarker';
import type { ComparisonModel } from '../useComparisonModel';
import { createChartLayout } from './chartLayout';
import { ChartPlot } from './ChartPlot';

export const CHART_IMAGE_SIZE = { width: 960, height: 660 };

const MARGIN = 32;
const CONTENT_WIDTH = CHART_IMAGE_SIZE.width - 2 * MARGIN;
const PLOT = { top: 56, height: 470 };
const LEGEND = { top: 578, columnCount: 3, rowHeight: 24 };
const TITLE_FONT_SIZE = 24;

function Legend({ model: { comparison, styleIndexes, text } }: { model: ComparisonModel }) {
  const styledSeries = comparison.series.filter(({ key }) => styleIndexes.has(key));
  const mutedCount = comparison.series.filter(
    ({ key, points }) => !styleIndexes.has(key) && points.length > 0,
  ).length;
  const entries = styledSeries.map((series) => ({
    styleIndex: styleIndexes.get(series.key),
    label: text.getUniqueName(series),
  }));
  if (mutedCount > 0)
    entries.push({
      styleIndex: undefined,
      label: t('comparison.otherSeries', { count: mutedCount }),
    });

  const columnWidth = CONTENT_WIDTH / LEGEND.columnCount;
  return entries.map(({ styleIndex, label }, index) => {
    const x = MARGIN + (index % LEGEND.columnCount) * columnWidth;
    const y = LEGEND.top + Math.floor(index / LEGEND.columnCount) * LEGEND.rowHeight;
    return (
      <G key={index}>
        <SeriesSwatch
          styleIndex={styleIndex}
          colors={colors}
          x={x + SERIES_MARKER_WIDTH / 2}
          y={y}
        />
        <SvgLabel x={x + SERIES_MARKER_WIDTH + 8} y={y} color={colors.text}>
          {fitText(label, columnWidth - SERIES_MARKER_WIDTH - 12)}
        </SvgLabel>
      </G>
    );
  });
}

interface ChartImageProps {
  model: ComparisonModel;
  measurement: Measurement;
  size: { width: number | string; height: number | string };
  ref?: Ref<Svg>;
}

/** The chart with its title, axis title and legend, always in the light theme. */
export function ChartImage({ model, measurement, size, ref }: ChartImageProps) {
  const layout = createChartLayout(
    model,
    { width: CONTENT_WIDTH, height: PLOT.height, highlightedKey: null },
    useFormatter(),
  );
  const subtitle = joinDetails([
    describeSelection(model.comparison.fields),
    measurement.source === 'estimate' && t('estimates.warning'),
  ]);
  const noteProps = { fontSize: 13, color: colors.textSecondary };
  return (
    <Svg ref={ref} {...size} viewBox={`0 0 ${CHART_IMAGE_SIZE.width} ${CHART_IMAGE_SIZE.height}`}>
      <Rect {...CHART_IMAGE_SIZE} fill={colors.surface} />
      <SvgLabel isBold fontSize={TITLE_FONT_SIZE} x={MARGIN} y={40} color={colors.text}>
        {fitText(getMeasurementTitle(measurement, model.metric), CONTENT_WIDTH, TITLE_FONT_SIZE)}
      </SvgLabel>
      <SvgLabel {...noteProps} x={MARGIN} y={66}>
        {fitText(subtitle, CONTENT_WIDTH, noteProps.fontSize)}
      </SvgLabel>
      <G transform={`translate(${MARGIN} ${PLOT.top})`}>
        <ChartPlot model={model} layout={layout} colors={colors} />
        <SvgLabel
          {...noteProps}
          x={(layout.plot.left + layout.plot.right) / 2}
          y={PLOT.height + 14}
          anchor="middle"
        >
          {model.text.axisTitle}
        </SvgLabel>
      </G>
      <Legend model={model} />
    </Svg>
  );
}
