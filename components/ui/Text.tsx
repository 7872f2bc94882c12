import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName } from '@/constants/tokens';
import { useColors } from '@/hooks/useTheme';

export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.base, styles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** Secondary text under a title or a value. */
export function Caption(props: TextProps) {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

export function Heading(props: TextProps) {
  return <Text variant="heading" role="heading" {...props} />;
}

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
