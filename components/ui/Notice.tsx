import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants/tokens';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { TONES } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  neutral: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} as const;

export interface NoticeProps {
  message: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, tone = 'neutral', icon, action, style }: NoticeProps) {
  const { color, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <Row wraps style={[styles.notice, { backgroundColor }, style]}>
      <Row gap="sm" style={styles.content}>
        <Icon name={icon ?? ICONS[tone]} size={20} color={color} />
        <Text
          variant="caption"
          color={color}
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          style={styles.message}
        >
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={tone === 'neutral' ? 'primaryText' : color}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 0,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  // Below this width the action moves under the message.
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 190, minHeight: sizes.touchTarget },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    marginLeft: 'auto',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
