import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const SPRING = { damping: 30, stiffness: 500, mass: 1 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressOut'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. Reanimated skips the spring when the system reduces motion. */
export function Touchable({ role = 'button', style, onPressIn, ...props }: TouchableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role={role}
      style={[style, animatedStyle]}
      onPressIn={(event) => {
        scale.set(withSpring(PRESSED_SCALE, SPRING));
        onPressIn?.(event);
      }}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      {...props}
    />
  );
}
