import type { RootScreenProps } from '@/components/navigation/routes';
import { RecordEditor } from '@/components/recordForm/RecordEditor';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useItems } from '@/hooks/useItems';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';

export function RecordEditScreen({ route }: RootScreenProps<'RecordEdit'>) {
  const { draft, awaitsFix = false } = route.params;
  const itemsQuery = useItems();
  const recordQuery = useRecord(draft.recordId, { isEnabled: !draft.isNew });
  const savedRecord = draft.isNew ? null : recordQuery.data;

  if (!itemsQuery.data || savedRecord === undefined) {
    return (
      <Screen title={t(draft.isNew ? 'records.new' : 'recordForm.editTitle')}>
        <QueryState queries={[itemsQuery, recordQuery]} rowHeight={200} />
      </Screen>
    );
  }
  return (
    // A retake returns with a new draft, from which the form starts again.
    <RecordEditor
      key={draft.photo.path}
      draft={draft}
      savedRecord={savedRecord}
      items={itemsQuery.data}
      awaitsFix={awaitsFix}
    />
  );
}
