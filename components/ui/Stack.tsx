import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/tokens';

export interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

export function Column({ gap, fills = false, style, ...props }: StackProps) {
  return <View style={[gap && { gap: spacing[gap] }, fills && styles.fill, style]} {...props} />;
}

interface RowProps extends StackProps {
  wraps?: boolean;
  alignsTop?: boolean;
}

export function Row({ gap = 'md', wraps = false, alignsTop = false, style, ...props }: RowProps) {
  return (
    <Column
      gap={gap}
      style={[styles.row, wraps && styles.wrap, alignsTop && styles.top, style]}
      {...props}
    />
  );
}

export function Spacer() {
  return <View style={styles.fill} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
