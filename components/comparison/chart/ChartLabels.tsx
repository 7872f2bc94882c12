import clamp from 'lodash/clamp';
import { Fragment } from 'react';
import { Path } from 'react-native-svg';

import { SvgLabel } from '@/components/ui/SvgLabel';
import type { Colors } from '@/constants/tokens';
import {
  estimateTextWidth,
  fitText,
  LABEL_HEIGHT,
  removeOverlappingLabels,
  spreadLabels,
} from '@/domain/comparison/chartLabels';
import { createMarkerPath, type SeriesGeometry } from '@/domain/comparison/chartPaths';
import { t } from '@/locales';

import { getSeriesColor } from '../SeriesMarker';
import type { ComparisonModel } from '../useComparisonModel';
import { LABEL_GAP, type ChartLayout } from './chartLayout';

export function ChartAxes({ layout, colors }: { layout: ChartLayout; colors: Colors }) {
  const { plot, valueTicks, dayTicks } = layout;
  return (
    <>
      {valueTicks.map(({ y, text, isZero }) => (
        <Fragment key={y}>
          <Path
            d={`M${plot.left} ${y}H${plot.right}`}
            stroke={isZero ? colors.borderStrong : colors.border}
          />
          <SvgLabel color={colors.textSecondary} x={plot.left - 8} y={y} anchor="end">
            {text}
          </SvgLabel>
        </Fragment>
      ))}
      {dayTicks.map(({ x, text }) => (
        <SvgLabel key={x} color={colors.textSecondary} x={x} y={plot.bottom + 17} anchor="middle">
          {text}
        </SvgLabel>
      ))}
    </>
  );
}

interface SeriesLabelsProps {
  model: ComparisonModel;
  layout: ChartLayout;
  colors: Colors;
  geometries: SeriesGeometry[];
}

/** Each series' name beside the plot, joined to the end of its line. */
export function DirectLabels({ model, layout, colors, geometries }: SeriesLabelsProps) {
  const { plot, labelWidth } = layout;
  if (labelWidth === 0) return null;
  const labels = geometries.flatMap(({ series, vertices, hollowMarkers }) => {
    const end = vertices.at(-1) ?? hollowMarkers.at(-1);
    return end ? { series, end, y: end[1] } : [];
  });

  return spreadLabels(labels, plot.bottom).map(({ series, end: [endX, endY], y }) => (
    <Fragment key={series.key}>
      <Path
        d={`M${endX + 7} ${endY}H${plot.right - 3}L${plot.right + LABEL_GAP - 18} ${y}`}
        fill="none"
        stroke={getSeriesColor(colors, model.styleIndexes.get(series.key))}
        strokeDasharray="1.5 3"
        strokeWidth={1.25}
      />
      <Path
        d={createMarkerPath(
          [[plot.right + LABEL_GAP - 11, y]],
          model.styleIndexes.get(series.key) ?? 0,
        )}
        fill={getSeriesColor(colors, model.styleIndexes.get(series.key))}
      />
      <SvgLabel isBold color={colors.text} x={plot.right + LABEL_GAP} y={y}>
        {fitText(model.text.getUniqueName(series), labelWidth)}
      </SvgLabel>
    </Fragment>
  ));
}

/** "2 of 5 fields" at each hollow marker that has room. The ranking gives it for every marker. */
export function CoverageLabels({ layout, colors, geometries }: Omit<SeriesLabelsProps, 'model'>) {
  const { plot } = layout;
  const labels = geometries.flatMap(({ series, hollowMarkers }) =>
    hollowMarkers.map(([x, y], index) => {
      const text = t('comparison.coverage', {
        count: series.partialPoints[index]?.sampleCount ?? 0,
        total: series.members.length,
      });
      const halfWidth = estimateTextWidth(text) / 2;
      return {
        text,
        x: clamp(x, plot.left + halfWidth, plot.right - halfWidth),
        y: y - LABEL_HEIGHT,
      };
    }),
  );

  return removeOverlappingLabels(labels).map(({ x, y, text }) => (
    <SvgLabel
      key={`${x} ${y}`}

      color={colors.textSecondary}
      x={x}
      y={y}
      anchor="middle"
    >
      {text}
    </SvgLabel>
  ));
}
