import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { radii, spacing } from '@/constants/tokens';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

import { Column, type StackProps } from './Stack';

const FADE_IN = FadeIn.duration(180);

export function Card({ gap = 'md', style, ...props }: StackProps) {
  const styles = useStyles();
  return <Column gap={gap} style={[styles.card, style]} {...props} />;
}

/** The green gradient behind its siblings. */
export function GradientFill({ borderRadius }: { borderRadius: number }) {
  const { gradientStart, gradientEnd } = useColors();
  return (
    <LinearGradient
      colors={[gradientStart, gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}

export function HeroCard({ children, style }: Pick<ViewProps, 'children' | 'style'>) {
  const styles = useStyles();
  return (
    <Animated.View entering={FADE_IN} style={[styles.hero, style]}>
      <GradientFill borderRadius={radii.hero} />
      {children}
    </Animated.View>
  );
}

export function Divider() {
  return <Column style={useStyles().divider} />;
}

/** The card's surface, for a card that is itself a control. */
export function useCardSurface() {
  return useStyles().surface;
}

const useStyles = createThemedStyles((colors) => {
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  };
  return {
    surface,
    card: { ...surface, padding: spacing.lg + 2 },
    hero: {
      gap: spacing.md,
      padding: spacing.xl,
      borderRadius: radii.hero,
      boxShadow: `0 10px 24px ${colors.shadowStrong}`,
    },
    divider: { height: 1, backgroundColor: colors.border },
  };
});
