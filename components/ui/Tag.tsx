import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, type ColorName } from '@/constants/tokens';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export const TONES = {
  success: { color: 'primaryText', background: 'tint' },
  neutral: { color: 'textSecondary', background: 'surfaceMuted' },
  warning: { color: 'warning', background: 'warningSurface' },
  error: { color: 'error', background: 'errorSurface' },
  overlay: { color: 'onCamera', background: 'photoScrim' },
  accent: { color: 'onAccent', background: 'accent' },
  hero: { color: 'onPrimary', background: 'onPrimarySurface' },
} as const satisfies Record<string, { color: ColorName; background: ColorName }>;

interface TagProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** The size that is legible at arm's length over the camera preview. */
  isLarge?: boolean;
  lineCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function Tag({
  label,
  tone = 'success',
  icon,
  isLarge = false,
  lineCount = 1,
  style,
}: TagProps) {
  const { color, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <Row gap="xs" style={[styles.tag, isLarge && styles.large, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={isLarge ? 20 : 15} color={color} />}
      <Text variant={isLarge ? 'strong' : 'small'} color={color} numberOfLines={lineCount}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  large: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
