import { ExportForm } from '@/components/export/ExportForm';
import type { RootScreenProps } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useFolder } from '@/hooks/useFolders';
import { useRecordCount } from '@/hooks/useRecords';
import { t } from '@/locales';

export function ExportScreen({ navigation, route }: RootScreenProps<'Export'>) {
  const { folderId } = route.params;
  const folderQuery = useFolder(folderId);
  const countQuery = useRecordCount(folderId);
  const folder = folderQuery.data;

  if (folder && countQuery.data)
    return <ExportForm folder={folder} recordCount={countQuery.data} />;
  return (
    <Screen title={t('exporting.title')} subtitle={folder?.name}>
      {countQuery.data === 0 ? (
        <EmptyState
          icon="tray-arrow-up"
          title={t('exporting.nothingTitle')}
          message={t('exporting.nothingMessage')}
        >
          <Button
            variant="primary"
            icon="camera-outline"
            label={t('records.new')}
            onPress={() => navigation.replace('Capture', { folderId, fieldLabel: null })}
          />
        </EmptyState>
      ) : (
        <QueryState queries={[folderQuery, countQuery]} rowHeight={160} />
      )}
    </Screen>
  );
}
