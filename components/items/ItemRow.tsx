import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useCardSurface } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow, Switch } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/tokens';
import type { MeasurementItem } from '@/domain/types';
import { joinDetails, type Formatter } from '@/hooks/formatter';
import { useLayout } from '@/hooks/useLayout';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

const DRAG_DELAY_MS = 120;

function describeRange({ min, max }: MeasurementItem, { formatStoredNumber }: Formatter) {
  if (min === null) return max !== null && t('items.rangeTo', { max: formatStoredNumber(max) });
  if (max === null) return t('items.rangeFrom', { min: formatStoredNumber(min) });
  return t('items.range', { min: formatStoredNumber(min), max: formatStoredNumber(max) });
}

function describeItem(item: MeasurementItem, formatter: Formatter): string {
  return joinDetails([
    !item.isActive && t('items.inactive'),
    t(`items.types.${item.type}`),
    item.unit,
    describeRange(item, formatter),
    item.defaultValue !== null &&
      t('items.defaultSummary', {
        value: formatter.formatItemValue(item.defaultValue, { ...item, unit: null }),
      }),
  ]);
}

interface ItemRowProps {
  item: MeasurementItem;
  onDrag: () => void;
  /** A tap on the handle offers the moves without dragging. */
  onOpenMoveMenu: () => void;
  onMove: (offset: -1 | 1) => void;
  onSetActive: (isActive: boolean) => void;
}

export function ItemRow({ item, onDrag, onOpenMoveMenu, onMove, onSetActive }: ItemRowProps) {
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const description = describeItem(item, useFormatter());

  return (
    <Row gap="xs" style={[useCardSurface(), styles.row]}>
      <Touchable
        aria-label={t('items.reorder', { name: item.name })}
        accessibilityActions={[
          { name: 'moveUp', label: t('items.moveUp') },
          { name: 'moveDown', label: t('items.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={onDrag}
        onPress={onOpenMoveMenu}
        style={styles.handle}
      >
        <Icon name="drag-vertical" size={26} color="textSecondary" />
      </Touchable>
      <ListRow
        icon={isCompact ? undefined : item.type === 'date' ? 'calendar-outline' : 'ruler'}
        title={item.name}
        description={description}
        controlProps={{
          'aria-label': `${t('items.editItem', { name: item.name })}, ${description}`,
          style: styles.content,
        }}
        onPress={() => navigation.navigate('MeasurementItemEdit', { itemId: item.id })}
      />
      <Switch
        label={t('items.active', { name: item.name })}
        isOn={item.isActive}
        onChange={onSetActive}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    marginBottom: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.row,
  },
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1 },
});
