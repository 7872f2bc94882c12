import { ItemList } from '@/components/items/ItemList';
import { ItemTemplates } from '@/components/items/ItemTemplates';
import type { RootScreenProps } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, useMainActionStyle } from '@/components/ui/Screen';
import { useItems } from '@/hooks/useItems';
import { t } from '@/locales';

export function MeasurementItemsScreen({ navigation }: RootScreenProps<'MeasurementItems'>) {
  const itemsQuery = useItems();
  const items = itemsQuery.data;

  return (
    <Screen
      hasMaxWidth
      title={t('items.title')}
      subtitle={t('items.subtitle')}
      mainActions={
        <Button
          variant="primary"
          icon="plus"
          label={t('items.add')}
          style={useMainActionStyle()}
          onPress={() => navigation.navigate('MeasurementItemEdit', {})}
        />
      }
    >
      {!items ? (
        <QueryState queries={[itemsQuery]} rowHeight={72} />
      ) : items.length === 0 ? (
        <EmptyState icon="ruler" title={t('items.emptyTitle')} message={t('items.emptyMessage')}>
          <ItemTemplates items={items} />
        </EmptyState>
      ) : (
        <ItemList items={items} />
      )}
    </Screen>
  );
}
