import { ItemEditor } from '@/components/items/ItemEditor';
import type { RootScreenProps } from '@/components/navigation/routes';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { BLANK_ITEM } from '@/domain/itemForm';
import { useItems, useItemValueCount } from '@/hooks/useItems';
import { t } from '@/locales';

export function MeasurementItemEditScreen({ route }: RootScreenProps<'MeasurementItemEdit'>) {
  const { itemId, template = BLANK_ITEM } = route.params;
  const itemsQuery = useItems();
  const countQuery = useItemValueCount(itemId);
  const items = itemsQuery.data;

  if (!items || countQuery.data === undefined) {
    return (
      <Screen hasMaxWidth title={t(itemId ? 'items.editTitle' : 'items.add')}>
        <QueryState queries={[itemsQuery, countQuery]} rowHeight={480} />
      </Screen>
    );
  }
  return (
    <ItemEditor
      itemId={itemId}
      initialItem={items.find(({ id }) => id === itemId) ?? template}
      otherItems={items.filter(({ id }) => id !== itemId)}
      valueCount={countQuery.data}
    />
  );
}
