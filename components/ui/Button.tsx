import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { radii, sizes, spacing, type ColorName } from '@/constants/tokens';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

import { GradientFill } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  accent: 'onAccent',
  danger: 'error',
  overlay: 'onCamera',
  hero: 'onPrimary',
  plain: 'textSecondary',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** `overlay` is for use on a photo, `accent` and `hero` on the green card. */
  variant?: keyof typeof CONTENT_COLORS;
  /** Shows the icon alone; `label` is then only the accessibility label. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'secondary',
  isIconOnly = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  const colors = useColors();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        isIconOnly ? styles.iconButton : styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && <GradientFill borderRadius={radii.control} />}
      {isBusy && <ActivityIndicator size={20} color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      {!isIconOnly && (
        <Text variant="strong" color={color} align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function IconButton(props: Omit<ButtonProps, 'isIconOnly'> & { icon: IconName }) {
  return <Button {...props} isIconOnly />;
}

const useStyles = createThemedStyles((colors) => {
  const base = {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  } as const;
  return {
    button: {
      ...base,
      gap: spacing.sm,
      minHeight: sizes.control,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.xs,
    },
    iconButton: { ...base, width: sizes.touchTarget, height: sizes.touchTarget },
    primary: { boxShadow: `0 6px 16px ${colors.shadowStrong}` },
    secondary: {
      backgroundColor: colors.surface,
      borderColor: colors.borderStrong,
      borderWidth: 1,
    },
    accent: { backgroundColor: colors.accent },
    danger: { backgroundColor: colors.errorSurface, borderColor: colors.error, borderWidth: 1 },
    overlay: { backgroundColor: colors.photoScrim, borderRadius: radii.full },
    hero: { backgroundColor: colors.onPrimarySurface },
    plain: {},
    disabled: { opacity: 0.45 },
  };
});
