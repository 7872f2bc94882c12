import sumBy from 'lodash/sumBy';
import { useState } from 'react';

import { FolderToolbar, type FolderView } from '@/components/folders/FolderToolbar';
import type { RootScreenProps } from '@/components/navigation/routes';
import { FolderRecordList } from '@/components/records/RecordList';
import { Timeline } from '@/components/timeline/Timeline';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, useMainActionStyle } from '@/components/ui/Screen';
import { createFolderSelection } from '@/domain/comparison/selection';
import { DEFAULT_COMPARISON_OPTIONS } from '@/domain/settings';
import type { FieldSummary } from '@/domain/types';
import { joinDetails } from '@/hooks/formatter';
import { useComparisonOptions } from '@/hooks/useComparison';
import { useFieldSummaries, useFolder } from '@/hooks/useFolders';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/locales';

function describeFields(fields: FieldSummary[]): string {
  return joinDetails([
    t('counts.records', { count: sumBy(fields, 'recordCount') }),
    fields.length > 0 && t('counts.fields', { count: fields.length }),
  ]);
}

export function FolderDetailScreen({ navigation, route }: RootScreenProps<'FolderDetail'>) {
  const { folderId } = route.params;
  const { isCompact } = useLayout();
  const mainActionStyle = useMainActionStyle();
  const { updateOptions } = useComparisonOptions();
  const folderQuery = useFolder(folderId);
  const fieldsQuery = useFieldSummaries(folderId);
  const [view, setView] = useState<FolderView>('list');
  const [fieldId, setFieldId] = useState<number | null>(null);
  const fields = fieldsQuery.data;
  const selectedField = fields?.find(({ id }) => id === fieldId) ?? null;

  const openComparison = () => {
    updateOptions({ ...DEFAULT_COMPARISON_OPTIONS, selection: createFolderSelection(folderId) });
    navigation.popTo('Tabs', { screen: 'Compare' });
  };
  const newRecordProps = {
    variant: 'primary',
    icon: 'camera-outline',
    label: t('records.new'),
    onPress: () =>
      navigation.navigate('Capture', { folderId, fieldLabel: selectedField?.label ?? null }),
  } as const;

  return (
    <Screen
      title={folderQuery.data?.name}
      subtitle={fields && describeFields(fields)}
      actions={
        <Button
          icon="tray-arrow-up"
          label={t('exporting.exportCsv')}
          isIconOnly={isCompact}
          onPress={() => navigation.navigate('Export', { folderId })}
        />
      }
      mainActions={
        Boolean(fields?.length) && <Button {...newRecordProps} style={mainActionStyle} />
      }
    >
      {!fields ? (
        <QueryState queries={[folderQuery, fieldsQuery]} />
      ) : fields.length === 0 ? (
        <EmptyState
          icon="camera-outline"
          title={t('folders.noRecordsTitle')}
          message={t('folders.noRecordsMessage')}
        >
          <Button {...newRecordProps} />
        </EmptyState>
      ) : (
        <>
          <FolderToolbar
            view={view}
            onChangeView={setView}
            onCompare={openComparison}
            filter={{ fields, selectedField, onChange: setFieldId }}
          />
          {view === 'list' ? (
            <FolderRecordList
              key={selectedField?.id}
              folderId={folderId}
              fieldId={selectedField?.id ?? null}
            />
          ) : (
            <Timeline folderId={folderId} fields={fields} selectedField={selectedField} />
          )}
        </>
      )}
    </Screen>
  );
}
