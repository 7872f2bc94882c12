import { useState } from 'react';

import type { RootScreenProps } from '@/components/navigation/routes';
import { DeletedRecordState } from '@/components/records/DeletedRecordState';
import { RecordOverview } from '@/components/records/RecordOverview';
import { Button, IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, useMainActionStyle } from '@/components/ui/Screen';
import { createDraftFromRecord } from '@/domain/drafts';
import type { CropRecord, MeasurementItem } from '@/domain/types';
import { formatFieldLabel, joinDetails } from '@/hooks/formatter';
import { useFolder } from '@/hooks/useFolders';
import { useItems } from '@/hooks/useItems';
import { useDeleteRecord, useRecord } from '@/hooks/useRecords';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

type Props = RootScreenProps<'RecordDetail'>;

function LoadedRecordDetail({
  navigation,
  record,
  items,
}: Pick<Props, 'navigation'> & { record: CropRecord; items: MeasurementItem[] }) {
  const mainActionStyle = useMainActionStyle();
  const { formatDateTime } = useFormatter();
  const folder = useFolder(record.folderId).data;
  const deleteRecord = useDeleteRecord();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen
      title={formatFieldLabel(record.fieldLabel)}
      subtitle={joinDetails([formatDateTime(record.capturedAt), folder?.name])}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('records.deleteAction')}
          onPress={() => setIsDeleting(true)}
        />
      }
      mainActions={
        <Button
          icon="pencil-outline"
          label={t('actions.edit')}
          style={mainActionStyle}
          onPress={() =>
            navigation.navigate('RecordEdit', { draft: createDraftFromRecord(record) })
          }
        />
      }
    >
      <RecordOverview record={record} items={items} />
      {isDeleting && (
        <ConfirmDialog
          title={t('records.deleteTitle')}
          message={t('records.deleteMessage')}
          confirmLabel={t('actions.delete')}
          isDestructive
          onConfirm={() => deleteRecord(record.id).then(() => navigation.goBack())}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

export function RecordDetailScreen({ navigation, route }: Props) {
  const recordQuery = useRecord(route.params.recordId);
  const itemsQuery = useItems();

  if (recordQuery.data && itemsQuery.data) {
    return (
      <LoadedRecordDetail
        navigation={navigation}
        record={recordQuery.data}
        items={itemsQuery.data}
      />
    );
  }
  return (
    <Screen>
      {recordQuery.data === null && !recordQuery.isFetching ? (
        <DeletedRecordState />
      ) : (
        <QueryState queries={[recordQuery, itemsQuery]} rowHeight={280} />
      )}
    </Screen>
  );
}
