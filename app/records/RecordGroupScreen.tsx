import type { RootScreenProps } from '@/components/navigation/routes';
import { DeletedRecordState } from '@/components/records/DeletedRecordState';
import { RecordList } from '@/components/records/RecordList';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useRecordsByIds } from '@/hooks/useRecords';
import { t } from '@/locales';

/** The records behind a point, a photo or a day of the timeline. */
export function RecordGroupScreen({ route }: RootScreenProps<'RecordGroup'>) {
  const recordsQuery = useRecordsByIds(route.params.recordIds);
  const records = recordsQuery.data;
  return (
    <Screen
      title={route.params.title}
      subtitle={records && t('counts.records', { count: records.length })}
    >
      {!records ? (
        <QueryState queries={[recordsQuery]} />
      ) : records.length === 0 ? (
        <DeletedRecordState />
      ) : (
        <RecordList records={records} />
      )}
    </Screen>
  );
}
