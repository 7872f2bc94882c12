import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { spacing } from '@/constants/tokens';
import { useMeasuredSize } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';
import { t } from '@/locales';

import { IconButton } from './Button';
import { Photo } from './Photo';
import { Row } from './Stack';

const MAX_SCALE = 8;
const ZOOM_STEP = 2;

/** Fills its parent. Pinch, double-tap or use the buttons to zoom, and drag to pan. */
export function ZoomablePhoto({ path }: { path: string }) {
  const styles = useStyles();
  const { size, onLayout } = useMeasuredSize();
  const { width, height } = size ?? { width: 0, height: 0 };
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const limitOffset = (value: number, length: number) => {
    'worklet';
    const limit = (length * (scale.get() - 1)) / 2;
    return clamp(value, -limit, limit);
  };
  const zoomBy = (factor: number) =>
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)));

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set({ x: limitOffset(x + changeX, width), y: limitOffset(y + changeY, height) });
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : ZOOM_STEP))),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offset.get().x, width) },
      { translateY: limitOffset(offset.get().y, height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <View style={styles.viewport} onLayout={onLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, animatedStyle]}>
            <Photo path={path} source="full" fit="contain" isZoomable style={styles.photo} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="sm" style={styles.controls}>
        <IconButton
          icon="minus"
          variant="overlay"
          label={t('records.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="plus"
          variant="overlay"
          label={t('records.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.camera },
  fill: { flex: 1 },
  photo: { flex: 1, borderRadius: 0, backgroundColor: colors.camera },
  controls: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
