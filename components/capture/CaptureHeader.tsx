import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { spacing } from '@/constants/tokens';
import type { RecordDraft } from '@/domain/drafts';
import { isAccuracyPoor } from '@/domain/geography';
import type { LiveLocation } from '@/hooks/useCaptureSensors';
import { useFolder } from '@/hooks/useFolders';
import { useSampleCaption } from '@/hooks/useRecords';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

function LocationTag({ fix, isOverdue }: LiveLocation) {
  const { formatDistance } = useFormatter();
  if (!fix) {
    return isOverdue ? (
      <Tag isLarge tone="warning" icon="map-marker-off-outline" label={t('records.noLocation')} />
    ) : (
      <Tag isLarge tone="overlay" icon="crosshairs" label={t('capture.locating')} />
    );
  }
  const { accuracyM } = fix.location;
  return (
    <Tag
      isLarge
      tone={fix.isApproximate || isAccuracyPoor(accuracyM) ? 'warning' : 'overlay'}
      icon="crosshairs-gps"
      label={accuracyM === null ? t('capture.located') : `±${formatDistance(accuracyM)}`}
    />
  );
}

interface CaptureHeaderProps {
  draft: RecordDraft;
  liveLocation: LiveLocation | null;
}

export function CaptureHeader({ draft, liveLocation }: CaptureHeaderProps) {
  const navigation = useNavigation();
  const folder = useFolder(draft.folderId).data;
  const { folderId, recordId, form } = draft;
  const sampleCaption = useSampleCaption({
    folderId,
    recordId,
    fieldLabel: form.fieldLabel,
    capturedAt: form.capturedAt,
  });

  return (
    <Column gap="sm" style={styles.header}>
      <Row gap="sm">
        <IconButton
          icon="close"
          variant="overlay"
          label={t('capture.close')}
          onPress={() => navigation.goBack()}
        />
        <Row fills>{folder && <Tag isLarge tone="overlay" label={folder.name} />}</Row>
        {liveLocation && <LocationTag {...liveLocation} />}
      </Row>
      {sampleCaption !== null && (
        <Tag
          isLarge
          tone="accent"
          icon="tag-outline"
          lineCount={2}
          label={sampleCaption}
          style={styles.sample}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: spacing.lg, left: spacing.lg, right: spacing.lg },
  sample: { alignSelf: 'center' },
});
