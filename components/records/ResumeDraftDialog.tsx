import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog, DialogActions } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import type { EditableDraft } from '@/domain/drafts';
import { describeError } from '@/hooks/errorMessages';
import { joinDetails } from '@/hooks/formatter';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardDraft } from '@/hooks/useRecords';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

export function ResumeDraftDialog({ draft }: { draft: EditableDraft }) {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const discardDraft = useDiscardDraft();
  const [isAnswered, setIsAnswered] = useState(false);
  const discarding = useAsyncAction(async () => {
    await discardDraft(draft.recordId);
    setIsAnswered(true);
  });
  const resumeDraft = () => {
    setIsAnswered(true);
    navigation.navigate('RecordEdit', { draft });
  };

  if (isAnswered) return null;
  return (
    <Dialog
      title={t('recordForm.resumeTitle')}
      subtitle={joinDetails([draft.form.fieldLabel, formatDateTime(draft.form.capturedAt)])}
      // If the draft cannot be deleted now, the next launch offers it again.
      onClose={discarding.error === null ? undefined : () => setIsAnswered(true)}
      actions={
        <DialogActions
          cancelLabel={t('actions.discard')}
          onCancel={discarding.run}
          confirm={{ label: t('recordForm.resume'), onPress: resumeDraft }}
        />
      }
    >
      <Photo path={draft.photo.path} style={styles.photo} />
      <Text color="textSecondary">{t('recordForm.resumeMessage')}</Text>
      {discarding.error !== null && (
        <Notice tone="error" message={describeError(discarding.error)} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  photo: { height: 160 },
});
