import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { G, Path } from 'react-native-svg';

import type { Colors } from '@/constants/tokens';
import {
  createBandPath,
  createLinePath,
  createMarkerPath,
  type SeriesGeometry,
} from '@/domain/comparison/chartPaths';

import { getSeriesColor } from '../SeriesMarker';
import type { ComparisonModel } from '../useComparisonModel';
import { ChartAxes, CoverageLabels, DirectLabels } from './ChartLabels';
import type { ChartLayout } from './chartLayout';

/** Shared by all bands, so that many overlapping ones stay lighter than the lines. */
const TOTAL_BAND_OPACITY = 0.5;
const MAX_BAND_OPACITY = 0.16;
const DIMMED_OPACITY = 0.35;

/** Any number of series as two paths: their lines, and a dot for each that has one point. */
function MutedLines({ geometries, colors }: { geometries: SeriesGeometry[]; colors: Colors }) {
  const [dots, lines] = partition(geometries, ({ vertices }) => vertices.length === 1);
  const joinPaths = (group: SeriesGeometry[]) =>
    group.map(({ vertices }) => createLinePath(vertices)).join('');
  const pathProps = { fill: 'none', stroke: colors.seriesMuted, strokeLinecap: 'round' } as const;
  return (
    <>
      <Path {...pathProps} d={joinPaths(lines)} strokeWidth={1} strokeOpacity={0.8} />
      <Path {...pathProps} d={joinPaths(dots)} strokeWidth={6} />
    </>
  );
}

interface SeriesLineProps {
  geometry: SeriesGeometry;
  styleIndex: number | undefined;
  colors: Colors;
}

function SeriesLine({ geometry, styleIndex, colors }: SeriesLineProps) {
  const color = getSeriesColor(colors, styleIndex);
  const shapeIndex = styleIndex ?? 0;
  return (
    <>
      <Path
        d={createLinePath(geometry.vertices)}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Path
        d={createMarkerPath(geometry.markers, shapeIndex)}
        fill={color}
        stroke={colors.surface}
        strokeWidth={1}
      />
      <Path
        d={createMarkerPath(geometry.hollowMarkers, shapeIndex)}
        fill={colors.surface}
        stroke={color}
        strokeWidth={1.5}
      />
    </>
  );
}

interface ChartPlotProps {
  model: ComparisonModel;
  layout: ChartLayout;
  colors: Colors;
}

/** Everything of the chart but its cursor, as SVG content for the screen and the shared image. */
export function ChartPlot({ model, layout, colors }: ChartPlotProps) {
  const { styleIndexes } = model;
  const isHighlighted = ({ series }: SeriesGeometry) => series.key === layout.highlightedKey;
  const [styled, muted] = partition(
    layout.geometries,
    (geometry) => styleIndexes.has(geometry.series.key) || isHighlighted(geometry),
  );
  const highlighted = styled.filter(isHighlighted);
  const emphasized = highlighted.length > 0 ? highlighted : styled;
  const bandedSeries = layout.bandedSeries.filter((series) =>
    emphasized.some((geometry) => geometry.series === series),
  );
  const bandOpacity = Math.min(TOTAL_BAND_OPACITY / bandedSeries.length, MAX_BAND_OPACITY);

  return (
    <>
      <ChartAxes layout={layout} colors={colors} />
      {bandedSeries.map((series) => {
        const color = getSeriesColor(colors, styleIndexes.get(series.key));
        return (
          <Path
            key={series.key}
            d={createBandPath(series.points, layout)}
            fill={color}
            fillOpacity={bandOpacity}
            stroke={series.points.length === 1 ? color : 'none'}
            strokeOpacity={MAX_BAND_OPACITY}
            strokeWidth={8}
          />
        );
      })}
      <MutedLines geometries={muted} colors={colors} />
      {sortBy(styled, isHighlighted).map((geometry) => (
        <G key={geometry.series.key} opacity={emphasized.includes(geometry) ? 1 : DIMMED_OPACITY}>
          <SeriesLine
            geometry={geometry}
            styleIndex={styleIndexes.get(geometry.series.key)}
            colors={colors}
          />
        </G>
      ))}
      <CoverageLabels layout={layout} colors={colors} geometries={emphasized} />
      <DirectLabels model={model} layout={layout} colors={colors} geometries={styled} />
    </>
  );
}
