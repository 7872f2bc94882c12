import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import Svg, { Circle, Path } from 'react-native-svg';

import { createLinePath, type Position } from '@/domain/comparison/chartPaths';
import type { SeriesPoint } from '@/domain/comparison/types';
import { useColors } from '@/hooks/useTheme';

const HEIGHT = 36;
const INSET = 5;

export function Sparkline({ points, width }: { points: SeriesPoint[]; width: number }) {
  const colors = useColors();
  const [firstDay = 0, lastDay = 0] = extent(points, ({ dayOffset }) => dayOffset);
  const [minMean = 0, maxMean = 0] = extent(points, ({ mean }) => mean);
  const dayScale = scaleLinear([firstDay, lastDay], [INSET, width - INSET]);
  const valueScale = scaleLinear([minMean, maxMean], [HEIGHT - INSET, INSET]);
  const vertices = points.map(({ dayOffset, mean }): Position => [
    dayScale(dayOffset),
    valueScale(mean),
  ]);
  const lastVertex = vertices.at(-1);
  if (!lastVertex || vertices.length < 2) return null;

  const linePath = createLinePath(vertices);
  return (
    <Svg width={width} height={HEIGHT} style={{ flexShrink: 0 }} aria-hidden>
      <Path d={`${linePath}V${HEIGHT}H${INSET}Z`} fill={colors.tint} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={lastVertex[0]} cy={lastVertex[1]} r={3.5} fill={colors.primary} />
    </Svg>
  );
}
