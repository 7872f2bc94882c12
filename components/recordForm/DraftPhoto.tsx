import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { Column, Row } from '@/components/ui/Stack';
import { radii, spacing } from '@/constants/tokens';
import type { EditableDraft } from '@/domain/drafts';
import { useEstimateState } from '@/hooks/useEstimates';
import type { FormLocation } from '@/hooks/useFormLocation';
import { useLayout } from '@/hooks/useLayout';
import type { RecordForm } from '@/hooks/useRecordForm';
import { t } from '@/locales';

import { LocationStatusTag } from './TimeAndLocationCard';

interface DraftPhotoProps {
  form: RecordForm;
  draft: EditableDraft;
  location: FormLocation;
}

export function DraftPhoto({ form, draft, location }: DraftPhotoProps) {
  const navigation = useNavigation();
  const { isWide, isCompact, isShort } = useLayout();
  const timeSource = useWatch({ control: form.control, name: 'timeSource' });
  const estimates = [
    useEstimateState(draft.recordId, 'yield'),
    useEstimateState(draft.recordId, 'biomass'),
  ];
  const hasEstimate = estimates.some(({ data }) => data?.result ?? data?.run);
  const [isConfirming, setIsConfirming] = useState(false);

  const openCamera = () => {
    setIsConfirming(false);
    navigation.navigate('Capture', { retakenDraft: { ...draft, form: form.getValues() } });
  };

  return (
    <Column gap="sm">
      <Photo
        path={draft.photo.path}
        source="full"
        style={[
          styles.photo,
          isWide ? styles.wholePhoto : { height: isCompact || isShort ? 150 : 280 },
        ]}
      >
        {/* On a phone the location card is far below. */}
        {isCompact && (
          <Row style={styles.status}>
            <LocationStatusTag form={form} location={location} />
          </Row>
        )}
        <Button
          variant="overlay"
          icon="camera-retake-outline"
          label={t('recordForm.retake')}
          onPress={hasEstimate ? () => setIsConfirming(true) : openCamera}
          style={styles.retake}
        />
      </Photo>
      {timeSource === 'fallback' && <Notice tone="warning" message={t('recordForm.noPhotoDate')} />}
      {isConfirming && (
        <ConfirmDialog
          title={t('recordForm.retakeTitle')}
          message={t('recordForm.retakeMessage')}
          confirmLabel={t('recordForm.retakeAnyway')}
          onConfirm={openCamera}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.card },
  wholePhoto: { aspectRatio: 4 / 3 },
  status: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md },
  retake: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
