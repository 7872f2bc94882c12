import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { playLightHaptic } from '@/components/ui/haptics';
import { Column } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { isLevel, type GravityVector } from '@/domain/tilt';
import { useColors } from '@/hooks/useTheme';
import { t } from '@/locales';

const OUTER_RADIUS = 96;
/** The bubble's center reaches this ring at 10°. */
const LEVEL_RADIUS = 42;
const PIXELS_PER_DEGREE = LEVEL_RADIUS / 10;
const BUBBLE_RADIUS = 15;
const CROSSHAIR_PATH = 'M-96 0h38M96 0h-38M0 -96v38M0 96v-38';

interface LevelOverlayProps {
  gravity: GravityVector | null;
  tiltDeg: number | null;
}

function Level({ gravity, tiltDeg }: { gravity: GravityVector; tiltDeg: number }) {
  const colors = useColors();
  const isWithinLimit = isLevel(tiltDeg);
  const color = isWithinLimit ? colors.accent : colors.onCamera;
  const distance = Math.min(tiltDeg * PIXELS_PER_DEGREE, OUTER_RADIUS - BUBBLE_RADIUS);
  // A bubble rises, so it moves against gravity.
  const direction = Math.atan2(gravity.y, -gravity.x);

  useEffect(() => {
    if (isWithinLimit) playLightHaptic();
  }, [isWithinLimit]);

  return (
    <>
      <Svg width={200} height={200} viewBox="-100 -100 200 200" aria-hidden>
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
      <Tag
        isLarge
        tone={isWithinLimit ? 'accent' : 'overlay'}
        icon={isWithinLimit ? 'check' : 'spirit-level'}
        label={t(isWithinLimit ? 'capture.level' : 'capture.tilted', { degrees: tiltDeg })}
      />
    </>
  );
}

export function LevelOverlay({ gravity, tiltDeg }: LevelOverlayProps) {
  return (
    <Column gap="lg" style={styles.overlay}>
      {gravity && tiltDeg !== null ? (
        <Level gravity={gravity} tiltDeg={tiltDeg} />
      ) : (
        <Tag isLarge tone="overlay" icon="spirit-level" label={t('capture.noTilt')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    // Offsets the tag under the level, which puts the level itself at the center of the preview.
    paddingTop: 60,
    pointerEvents: 'none',
  },
});
