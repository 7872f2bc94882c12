import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { playLightHaptic } from '@/components/ui/haptics';
import { Tag } from '@/components/ui/Tag';
import { isLevel, type GravityVector } from '@/domain/tilt';
import { useLayout } from '@/hooks/useLayout';
import { useColors } from '@/hooks/useTheme';
import { t } from '@/locales';

const OUTER_RADIUS = 96;
/** The bubble's center reaches this ring at 10°. */
const LEVEL_RADIUS = 42;
const UNITS_PER_DEGREE = LEVEL_RADIUS / 10;
const BUBBLE_RADIUS = 15;
const CROSSHAIR_PATH = 'M-96 0h38M96 0h-38M0 -96v38M0 96v-38';

interface LevelBubbleProps {
  gravity: GravityVector | null;
  tiltDeg: number | null;
}

/** A spirit level at the center of its parent. Nothing without a reading. */
export function LevelBubble({ gravity, tiltDeg }: LevelBubbleProps) {
  const colors = useColors();
  const { isCompact, isShort } = useLayout();
  if (gravity === null || tiltDeg === null) return null;

  const size = isShort ? 110 : isCompact ? 160 : 200;
  const color = isLevel(tiltDeg) ? colors.accent : colors.onCamera;
  const distance = Math.min(tiltDeg * UNITS_PER_DEGREE, OUTER_RADIUS - BUBBLE_RADIUS);
  // A bubble moves against gravity, and the y axis of SVG points down.
  const direction = Math.atan2(gravity.y, -gravity.x);
  return (
    <View aria-hidden style={styles.center}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle
          r={OUTER_RADIUS}
          fill={colors.camera}
          fillOpacity={0.2}
          stroke={colors.onCamera}
          strokeWidth={2}
        />
        <Path d={CROSSHAIR_PATH} stroke={colors.onCamera} strokeWidth={2} />
        <Circle r={LEVEL_RADIUS} fill={color} fillOpacity={0.18} stroke={color} strokeWidth={4} />
        <Circle
          cx={Math.cos(direction) * distance}
          cy={Math.sin(direction) * distance}
          r={BUBBLE_RADIUS}
          fill={color}
        />
      </Svg>
    </View>
  );
}

export function LevelTag({ tiltDeg }: { tiltDeg: number | null }) {
  const isWithinLimit = tiltDeg !== null && isLevel(tiltDeg);
  useEffect(() => {
    if (isWithinLimit) playLightHaptic();
  }, [isWithinLimit]);

  if (isWithinLimit)
    return (
      <Tag isLarge tone="accent" icon="check" label={t('capture.level', { degrees: tiltDeg })} />
    );
  const label = tiltDeg === null ? t('capture.noTilt') : t('capture.tilted', { degrees: tiltDeg });
  return <Tag isLarge tone="overlay" icon="spirit-level" label={label} />;
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
