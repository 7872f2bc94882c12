import { radii, sizes, spacing } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 44;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, icon, trailingIcon, isSelected, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'text';
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-selected={isSelected}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: spacing.xs + 2,
    minHeight: CHIP_HEIGHT,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.primary },
}));
