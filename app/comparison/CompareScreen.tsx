import { useNavigation } from '@react-navigation/native';

import { ComparisonView } from '@/components/comparison/ComparisonView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useComparisonData, useComparisonOptions } from '@/hooks/useComparison';
import { t } from '@/locales';

export function CompareScreen() {
  const navigation = useNavigation();
  const dataQuery = useComparisonData(useComparisonOptions().options);

  if (dataQuery.data && !dataQuery.isError) return <ComparisonView data={dataQuery.data} />;
  return (
    <Screen isTab title={t('comparison.title')} subtitle={t('comparison.subtitle')}>
      {dataQuery.data === null && !dataQuery.isFetching && !dataQuery.isError ? (
        <EmptyState
          icon="chart-line"
          title={t('comparison.empty.noRecordsTitle')}
          message={t('comparison.empty.noRecordsMessage')}
        >
          <Button
            variant="primary"
            label={t('comparison.empty.goToFolders')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Folders' })}
          />
        </EmptyState>
      ) : (
        <QueryState queries={[dataQuery]} rowHeight={320} />
      )}
    </Screen>
  );
}
