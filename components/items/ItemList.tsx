import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { sizes, spacing } from '@/constants/tokens';
import type { MeasurementItem } from '@/domain/types';
import { useItemListActions } from '@/hooks/useItems';
import { useContentPadding } from '@/hooks/useLayout';
import { t } from '@/locales';

import { ItemRow } from './ItemRow';
import { ItemTemplates } from './ItemTemplates';

const MOVES = [
  { offset: -1, label: t('items.moveUp'), icon: 'arrow-up' },
  { offset: 1, label: t('items.moveDown'), icon: 'arrow-down' },
] as const;

export function ItemList({ items }: { items: MeasurementItem[] }) {
  const padding = useContentPadding();
  const { setOrder, setActive } = useItemListActions(items);
  const [menuItem, setMenuItem] = useState<MeasurementItem | null>(null);

  const moveItem = (item: MeasurementItem, offset: number) => {
    const targetIndex = Math.max(items.findIndex(({ id }) => id === item.id) + offset, 0);
    const orderedItems = items.filter(({ id }) => id !== item.id);
    orderedItems.splice(targetIndex, 0, item);
    setOrder(orderedItems);
    setMenuItem(null);
  };

  return (
    <>
      <DraggableFlatList
        data={items}
        keyExtractor={({ id }) => id}
        activationDistance={8}
        onDragEnd={({ data }) => setOrder(data)}
        containerStyle={styles.container}
        contentContainerStyle={[
          styles.content,
          padding,
          { maxWidth: sizes.formMaxWidth + 2 * padding.paddingHorizontal },
        ]}
        ListFooterComponent={
          <View style={styles.footer}>
            <ItemTemplates items={items} />
          </View>
        }
        renderItem={({ item, drag }) => (
          <ScaleDecorator activeScale={1.02}>
            <ItemRow
              item={item}
              onDrag={drag}
              onOpenMoveMenu={() => setMenuItem(item)}
              onMove={(offset) => moveItem(item, offset)}
              onSetActive={(isActive) => setActive(item, isActive)}
            />
          </ScaleDecorator>
        )}
      />
      {menuItem && (
        <ActionSheet
          title={menuItem.name}
          actions={MOVES.map(({ offset, ...move }) => ({
            ...move,
            onPress: () => moveItem(menuItem, offset),
          }))}
          onClose={() => setMenuItem(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { width: '100%', alignSelf: 'center', paddingTop: spacing.xs },
  footer: { paddingTop: spacing.lg },
});
