import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

import { radii, sizes, spacing } from '@/constants/tokens';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Caption, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function RowContent({
  title,
  description,
  icon,
  isDestructive,
  leading,
  trailing,
}: RowContentProps) {
  const styles = useStyles();
  return (
    <>
      {leading}
      {icon && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
          <Icon name={icon} color={isDestructive ? 'error' : 'primaryText'} />
        </View>
      )}
      <Column fills>
        <Text variant="strong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {description ? <Caption>{description}</Caption> : null}
      </Column>
      {trailing}
    </>
  );
}

type ListRowProps = RowContentProps & {
  onPress?: () => void;
  controlProps?: Partial<Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'style'>>;
};

/** A row of a settings card or a sheet. It is a control when it has `onPress`. */
export function ListRow({ onPress, controlProps, ...content }: ListRowProps) {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[content.title, content.description].filter(Boolean).join(', ')}
      {...controlProps}
      onPress={() => onPress()}
      style={[styles.row, controlProps?.style]}
    >
      <RowContent {...content} />
    </Touchable>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps) {
  return (
    <PaperSwitch
      aria-label={label}
      value={isOn}
      disabled={isDisabled}
      color={useColors().primary}
      hitSlop={spacing.md}
      onValueChange={onChange}
    />
  );
}

export function SwitchRow({
  icon,
  description,
  ...switchProps
}: SwitchProps & Pick<RowContentProps, 'icon' | 'description'>) {
  return (
    <ListRow
      icon={icon}
      title={switchProps.label}
      description={description}
      trailing={<Switch {...switchProps} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.xs + 2,
  },
  iconTile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.photo,
    backgroundColor: colors.tint,
  },
  destructiveTile: { backgroundColor: colors.errorSurface },
}));
