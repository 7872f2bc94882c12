import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Colors } from '@/constants/tokens';
import { createMarkerPath } from '@/domain/comparison/chartPaths';
import { useColors } from '@/hooks/useTheme';

export const SERIES_MARKER_WIDTH = 24;

/** A series without a style is drawn in the text color while it is highlighted. */
export function getSeriesColor(colors: Colors, styleIndex: number | undefined): string {
  return colors.series[styleIndex ?? -1] ?? colors.text;
}

interface SeriesSwatchProps {
  styleIndex: number | undefined;
  isHighlighted?: boolean;
  colors: Colors;
  x: number;
  y: number;
}

/** A piece of the series' line with its marker, centered on `x` and `y`. */
export function SeriesSwatch({ styleIndex, isHighlighted, colors, x, y }: SeriesSwatchProps) {
  const linePath = `M${x - SERIES_MARKER_WIDTH / 2} ${y}h${SERIES_MARKER_WIDTH}`;
  if (styleIndex === undefined && !isHighlighted)
    return <Path d={linePath} stroke={colors.seriesMuted} strokeWidth={2} />;

  const color = getSeriesColor(colors, styleIndex);
  return (
    <>
      <Path d={linePath} stroke={color} strokeWidth={2.5} />
      <Path
        d={createMarkerPath([[x, y]], styleIndex ?? 0)}
        fill={color}
        stroke={colors.surface}
        strokeWidth={1}
      />
    </>
  );
}

export const SeriesMarker = memo(function SeriesMarker(
  props: Pick<SeriesSwatchProps, 'styleIndex' | 'isHighlighted'>,
) {
  return (
    <Svg width={SERIES_MARKER_WIDTH} height={16} style={{ flexShrink: 0 }} aria-hidden>
      <SeriesSwatch {...props} colors={useColors()} x={SERIES_MARKER_WIDTH / 2} y={8} />
    </Svg>
  );
});
