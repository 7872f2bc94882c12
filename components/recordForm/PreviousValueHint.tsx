import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Caption } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/tokens';
import { roundToDecimals } from '@/domain/numbers';
import type { MeasurementItem, MeasurementValue, PreviousValue } from '@/domain/types';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

interface PreviousValueHintProps {
  item: MeasurementItem;
  previous: PreviousValue | undefined;
  /** True while the input still holds the item's default. */
  showsDefault: boolean;
  onCopy: (value: MeasurementValue) => void;
}

/** The field's previous value, which one tap copies. It warns when an untouched default differs. */
export function PreviousValueHint({
  item,
  previous,
  showsDefault,
  onCopy,
}: PreviousValueHintProps) {
  const { formatDate, formatShortDate, formatMean } = useFormatter();
  if (!previous) return showsDefault ? <Caption>{t('recordForm.default')}</Caption> : null;

  const { value, date } = previous;
  const copiedValue = typeof value === 'number' ? roundToDecimals(value, item.decimals) : value;
  const valueText =
    typeof value === 'number' ? formatMean(value, item.decimals) : formatDate(value);
  const differsFromDefault = showsDefault && copiedValue !== item.defaultValue;
  const text = t(
    differsFromDefault ? 'recordForm.defaultDiffers' : `recordForm.previous.${item.type}`,
    {
      value: valueText,
      date: formatShortDate(date),
    },
  );

  return (
    <Touchable
      aria-label={t('recordForm.usePrevious', { name: item.name, value: valueText })}
      accessibilityHint={text}
      hitSlop={{ top: spacing.xs, bottom: spacing.md }}
      onPress={() => onCopy(copiedValue)}
      style={styles.hint}
    >
      <Icon
        name={differsFromDefault ? 'alert-outline' : 'history'}
        size={16}
        color={differsFromDefault ? 'warning' : 'primaryText'}
      />
      <Caption
        variant={differsFromDefault ? 'label' : 'caption'}
        color={differsFromDefault ? 'warning' : 'primaryText'}
      >
        {text}
      </Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: spacing.xxxl },
});
