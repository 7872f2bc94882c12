import range from 'lodash/range';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { SvgLabel } from '@/components/ui/SvgLabel';
import { radii } from '@/constants/tokens';
import { createMapSketch } from '@/domain/mapSketch';
import type { Coordinates, RecordLocation } from '@/domain/types';
import { useMeasuredSize } from '@/hooks/useLayout';
import { useFormatter } from '@/hooks/useSettings';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import { t } from '@/locales';

const GRID_STEP = 38;
const INSET = 14;
/** The tip of the pin is at 0,0. */
const PIN_PATH = 'M0 0C-4-7-13-14-13-23a13 13 0 0 1 26 0C13-14 4-7 0 0Z';

interface MapSketchProps {
  location: RecordLocation;
  neighbors: Coordinates[];
  style?: StyleProp<ViewStyle>;
}

function Drawing({
  location,
  neighbors,
  width,
  height,
}: MapSketchProps & { width: number; height: number }) {
  const colors = useColors();
  const { formatDistance } = useFormatter();
  const sketch = createMapSketch(location, neighbors, { width, height });
  const gridPath = [
    ...range((width / 2) % GRID_STEP, width, GRID_STEP).map((x) => `M${x} 0V${height}`),
    ...range((height / 2) % GRID_STEP, height, GRID_STEP).map((y) => `M0 ${y}H${width}`),
  ].join('');

  return (
    <Svg width={width} height={height}>
      <Path d={gridPath} stroke={colors.primary} strokeOpacity={0.12} />
      <G transform={`translate(${width / 2} ${height / 2})`}>
        <Circle
          r={(location.accuracyM ?? 0) * sketch.pixelsPerMeter}
          fill={colors.primary}
          fillOpacity={0.15}
          stroke={colors.primary}
          strokeOpacity={0.5}
        />
        {sketch.neighbors.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={5} fill={colors.textSecondary} fillOpacity={0.7} />
        ))}
        <Path d={PIN_PATH} fill={colors.primary} />
        <Circle cy={-23} r={4.5} fill={colors.tint} />
      </G>
      <Path
        d={`M${INSET} ${height - INSET - 5}v5h${sketch.scaleBarM * sketch.pixelsPerMeter}v-5`}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.5}
      />
      <SvgLabel isBold color={colors.textSecondary} x={INSET} y={height - INSET - 14}>
        {formatDistance(sketch.scaleBarM)}
      </SvgLabel>
      <Path d={`M${width - INSET - 5} ${INSET - 4}l5 10h-10Z`} fill={colors.textSecondary} />
      <SvgLabel
        isBold
        color={colors.textSecondary}
        x={width - INSET - 5}
        y={INSET + 16}
        anchor="middle"
      >
        {t('records.north')}
      </SvgLabel>
    </Svg>
  );
}

/** The record's pin, its accuracy circle and the nearby fields, to scale and without a network. */
export function MapSketch({ style, ...props }: MapSketchProps) {
  const styles = useStyles();
  const { size, onLayout } = useMeasuredSize();
  return (
    <View
      accessible
      role="img"
      aria-label={t('records.mapLabel')}
      onLayout={onLayout}
      style={[styles.frame, style]}
    >
      {size && <Drawing {...props} {...size} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    height: 176,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
}));
