import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { NameDialog } from '@/components/ui/NameDialog';
import { findFieldByLabel } from '@/domain/fields';
import { MAX_FIELD_LABEL_LENGTH } from '@/domain/text';
import type { FieldSummary } from '@/domain/types';
import { formatFieldLabel } from '@/hooks/formatter';
import { useRenameField } from '@/hooks/useFolders';
import { t } from '@/locales';

interface FieldMenuProps {
  field: FieldSummary;
  folderFields: FieldSummary[];
  onClose: () => void;
}

export function FieldMenu({ field, folderFields, onClose }: FieldMenuProps) {
  const navigation = useNavigation();
  const renameField = useRenameField();
  const [isRenaming, setIsRenaming] = useState(false);
  const [mergeTarget, setMergeTarget] = useState<FieldSummary | null>(null);
  const name = formatFieldLabel(field.label);

  const submitLabel = async (label: string) => {
    const existingField = findFieldByLabel(folderFields, label);
    if (existingField && existingField.id !== field.id) setMergeTarget(existingField);
    else await renameField({ field, label }).then(onClose);
  };
  const addRecord = () => {
    onClose();
    navigation.navigate('Capture', { folderId: field.folderId, fieldLabel: field.label });
  };

  if (mergeTarget) {
    const label = formatFieldLabel(mergeTarget.label);
    return (
      <ConfirmDialog
        title={t('timeline.mergeTitle', { label })}
        message={t('timeline.mergeMessage', {
          label,
          source: name,
          targetRecords: t('counts.records', { count: mergeTarget.recordCount }),
          sourceRecords: t('counts.records', { count: field.recordCount }),
        })}
        confirmLabel={t('timeline.merge')}
        onConfirm={() => renameField({ field, label }).then(onClose)}
        onCancel={onClose}
      />
    );
  }
  if (isRenaming) {
    return (
      <NameDialog
        title={t('timeline.renameLabel')}
        inputLabel={t('recordForm.fieldLabel')}
        initialName={field.label ?? ''}
        hint={t('timeline.renameHint', { count: field.recordCount })}
        confirmLabel={t('actions.rename')}
        maxLength={MAX_FIELD_LABEL_LENGTH}
        onSubmit={submitLabel}
        onCancel={onClose}
      />
    );
  }
  return (
    <ActionSheet
      title={name}
      onClose={onClose}
      actions={[
        { label: t('timeline.addRecord'), icon: 'camera-plus-outline', onPress: addRecord },
        {
          label: t('timeline.renameLabel'),
          icon: 'pencil-outline',
          onPress: () => setIsRenaming(true),
        },
      ]}
    />
  );
}
