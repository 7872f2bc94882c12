import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen, useMainActionStyle } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ExportOptions } from '@/domain/export/recordColumns';
import type { Folder } from '@/domain/types';
import { describeError } from '@/hooks/errorMessages';
import { useFolderExport } from '@/hooks/useFolderExport';
import { useFormatter } from '@/hooks/useSettings';
import { useSharing } from '@/hooks/useSharing';
import { t } from '@/locales';
import { InsufficientSpaceError } from '@/services/export/folderExport';

import { ColumnsCard } from './ColumnsCard';
import { ExportOptionsCard } from './ExportOptionsCard';
import { ExportedFilesCard, ExportProgressCard } from './ExportStatus';

const DEFAULT_OPTIONS: ExportOptions = {
  includesInactiveItems: false,
  includesPhotoFileColumn: true,
  includesPhotos: false,
};

function ExportFailure({ error }: { error: unknown }) {
  const { formatByteCount } = useFormatter();
  const cause =
    error instanceof InsufficientSpaceError
      ? t('exporting.insufficientSpace', {
          required: formatByteCount(error.requiredByteCount),
          available: formatByteCount(error.availableByteCount),
        })
      : describeError(error);
  return <Notice tone="error" message={t('exporting.failed', { cause })} />;
}

export function ExportForm({ folder, recordCount }: { folder: Folder; recordCount: number }) {
  const mainActionStyle = useMainActionStyle();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const { anchorProps, shareFile } = useSharing();
  const job = useFolderExport(folder, shareFile);

  return (
    <Screen
      hasMaxWidth
      title={t('exporting.title')}
      subtitle={t('exporting.description')}
      mainActions={
        <View {...anchorProps} style={[mainActionStyle, { paddingHorizontal: 0 }]}>
          <Button
            variant="primary"
            icon="tray-arrow-up"
            label={t(options.includesPhotos ? 'exporting.exportZip' : 'exporting.exportCsv')}
            isBusy={job.isWriting}
            onPress={() => job.startExport(options)}
          />
        </View>
      }
    >
      <ScrollContent hasMaxWidth>
        <HeroCard>
          <Column>
            <Text variant="overline" color="onPrimaryAccent">
              {t('counts.records', { count: recordCount })}
            </Text>
            <Text variant="title" color="onPrimary">
              {folder.name}
            </Text>
          </Column>
        </HeroCard>
        {job.error !== null && <ExportFailure error={job.error} />}
        {job.isWriting && (
          <ExportProgressCard progress={job.progress} onCancel={job.cancelExport} />
        )}
        {job.files.length > 0 && <ExportedFilesCard files={job.files} />}
        <ExportOptionsCard
          folderId={folder.id}
          options={options}
          isDisabled={job.isWriting}
          onChange={(changes) => {
            setOptions({ ...options, ...changes });
            job.clearFiles();
          }}
        />
        <ColumnsCard options={options} />
      </ScrollContent>
    </Screen>
  );
}
