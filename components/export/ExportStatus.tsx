import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Heading, Text } from '@/components/ui/Text';
import { radii } from '@/constants/tokens';
import { showErrorToast } from '@/hooks/errorMessages';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useFormatter } from '@/hooks/useSettings';
import { useSharing } from '@/hooks/useSharing';
import { t } from '@/locales';
import type { ExportProgress } from '@/services/export/folderExport';
import type { SharedFile } from '@/services/types';

interface ExportProgressCardProps {
  progress: ExportProgress | null;
  onCancel: () => void;
}

export function ExportProgressCard({ progress, onCancel }: ExportProgressCardProps) {
  const label = progress
    ? t(`exporting.progress.${progress.stage}`, { ...progress })
    : t('exporting.starting');
  return (
    <Card>
      <Text variant="strong">{label}</Text>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={label}
          animatedValue={progress ? progress.completedCount / progress.totalCount : 0}
          style={styles.bar}
        />
      </View>
      <Button label={t('actions.cancel')} onPress={onCancel} />
    </Card>
  );
}

function ExportedFileRow({ file }: { file: SharedFile }) {
  const { cacheFiles } = useRuntime();
  const { formatByteCount } = useFormatter();
  const { anchorProps, shareFile } = useSharing();
  const sharing = useAsyncAction(() => shareFile(file).catch(showErrorToast));
  return (
    <ListRow
      icon="file-check-outline"
      title={file.name}
      description={formatByteCount(cacheFiles.getByteCount(file.path) ?? 0)}
      trailing={
        <View {...anchorProps}>
          <IconButton
            icon="share-variant-outline"
            label={t('exporting.shareFile', { name: file.name })}
            onPress={sharing.run}
          />
        </View>
      }
    />
  );
}

export function ExportedFilesCard({ files }: { files: SharedFile[] }) {
  return (
    <Card gap="sm">
      <Heading aria-live="polite">{t('exporting.ready', { count: files.length })}</Heading>
      {files.map((file) => (
        <ExportedFileRow key={file.path} file={file} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radii.full },
});
