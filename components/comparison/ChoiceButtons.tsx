import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/tokens';
import type { Comparison } from '@/domain/comparison/comparison';
import { createThemedStyles } from '@/hooks/useTheme';
import { t } from '@/locales';

import { describeSelection, getAlignmentName, getMeasurementTitle } from './comparisonText';

export type ChoiceName = 'fields' | 'measurement' | 'alignment';

interface ChoiceButtonsProps {
  comparison: Comparison;
  isHorizontal: boolean;
  onOpen: (choice: ChoiceName) => void;
}

/** The three choices that define a comparison, each with its current value. */
export function ChoiceButtons({ comparison, isHorizontal, onOpen }: ChoiceButtonsProps) {
  const styles = useStyles();
  const { fields, measurement, alignment } = comparison;
  const choices: { name: ChoiceName; icon: IconName; label: string; value: string }[] = [
    {
      name: 'fields',
      icon: 'view-grid-outline',
      label: t('comparison.fields'),
      value: describeSelection(fields),
    },
    {
      name: 'measurement',
      icon: 'ruler',
      label: t('comparison.measurement'),
      value: measurement ? getMeasurementTitle(measurement) : t('states.none'),
    },
    {
      name: 'alignment',
      icon: 'calendar-outline',
      label: t('comparison.alignment.label'),
      value: getAlignmentName(alignment),
    },
  ];

  return (
    <Column gap="md" style={isHorizontal && styles.horizontal}>
      {choices.map(({ name, icon, label, value }) => (
        <Touchable
          key={name}
          aria-label={`${label}, ${value}`}
          onPress={() => onOpen(name)}
          style={[styles.button, isHorizontal && styles.shared]}
        >
          <Icon name={icon} color="primary" />
          <Column fills>
            <Caption>{label}</Caption>
            <Text variant="strong" numberOfLines={2}>
              {value}
            </Text>
          </Column>
          <Icon name="chevron-down" />
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  horizontal: { flexDirection: 'row' },
  shared: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
}));
