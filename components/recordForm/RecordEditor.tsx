import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';

import type { RootScreenProps } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { FormFailure } from '@/components/ui/FormFailure';
import { playLightHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/Notice';
import { Screen, useMainActionStyle } from '@/components/ui/Screen';
import { spacing } from '@/constants/tokens';
import { createDraftFromRecord, type EditableDraft } from '@/domain/drafts';
import type { CropRecord, MeasurementItem } from '@/domain/types';
import { describeError, showErrorToast } from '@/hooks/errorMessages';
import { joinDetails } from '@/hooks/formatter';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFolder } from '@/hooks/useFolders';
import { useFormLocation } from '@/hooks/useFormLocation';
import { useLayout } from '@/hooks/useLayout';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSampleCaption } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { t } from '@/locales';
import { showToast } from '@/store/toastStore';

import { RecordFormBody, useHistoryRequest } from './RecordFormBody';

interface RecordEditorProps {
  draft: EditableDraft;
  /** Null for a new record. */
  savedRecord: CropRecord | null;
  items: MeasurementItem[];
  awaitsFix: boolean;
}

export function RecordEditor({ draft, savedRecord, items, awaitsFix }: RecordEditorProps) {
  const navigation = useNavigation<RootScreenProps<'RecordEdit'>['navigation']>();
  const mainActionStyle = useMainActionStyle();
  const { isCompact, pagePadding } = useLayout();
  const { decimalSeparator } = useRuntime();
  const { recordId, folderId, isNew } = draft;
  const context = { items, savedValues: savedRecord?.values ?? null, decimalSeparator };
  const { form, isEdited, draftError, commitForm, discardForm } = useRecordForm(draft, context);
  const location = useFormLocation(form, awaitsFix);
  const sampleCaption = useSampleCaption(useHistoryRequest(form, draft));
  const folder = useFolder(folderId).data;

  const hasChanges =
    isEdited || !savedRecord || !isEqual(draft, createDraftFromRecord(savedRecord));
  const guard = useLeaveGuard(hasChanges);
  // A cancelled retake stores a draft although nothing changed.
  useEffect(() => {
    if (hasChanges) return;
    return navigation.addListener('beforeRemove', () => void discardForm().catch(showErrorToast));
  });

  const saving = useAsyncAction((nextScreen: 'detail' | 'camera') =>
    form.handleSubmit(async (content) => {
      await commitForm(content);
      location.forwardAwaitedFix(recordId);
      playLightHaptic();
      guard.releaseGuard();
      if (nextScreen === 'detail') {
        navigation.popTo('RecordDetail', { recordId });
        return;
      }
      // With a label, the next sample number on the camera confirms the save.
      if (content.fieldLabel === null) showToast(t('recordForm.saved'));
      navigation.replace('Capture', { folderId, fieldLabel: content.fieldLabel });
    })(),
  );

  return (
    <Screen
      title={t(isNew ? 'records.new' : 'recordForm.editTitle')}
      subtitle={
        isCompact ? (sampleCaption ?? folder?.name) : joinDetails([sampleCaption, folder?.name])
      }
      mainActions={
        <>
          {isNew && (
            <Button
              icon="camera-plus-outline"
              label={t('recordForm.saveAndNext')}
              style={mainActionStyle}
              onPress={() => saving.run('camera')}
            />
          )}
          <Button
            variant="primary"
            icon="check"
            label={t('actions.save')}
            isBusy={saving.isPending}
            style={mainActionStyle}
            onPress={() => saving.run('detail')}
          />
        </>
      }
    >
      <FormFailure control={form.control} saveError={saving.error} />
      {draftError !== null && saving.error === null && (
        <Notice
          tone="warning"
          message={t('recordForm.draftFailed', { cause: describeError(draftError) })}
          style={{ marginHorizontal: pagePadding, marginBottom: spacing.sm }}
        />
      )}
      <RecordFormBody form={form} draft={draft} context={context} location={location} />
      <DiscardDialog
        guard={guard}
        subject={isNew ? 'newRecord' : 'changes'}
        onDiscard={() => discardForm().catch(showErrorToast)}
      />
    </Screen>
  );
}
