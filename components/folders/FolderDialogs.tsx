import { useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { NameDialog } from '@/components/ui/NameDialog';
import { MAX_FOLDER_NAME_LENGTH } from '@/domain/text';
import type { FolderSummary } from '@/domain/types';
import { useCreateFolder, useDeleteFolder, useRenameFolder } from '@/hooks/useFolders';
import { t } from '@/locales';

export function CreateFolderDialog({ onClose }: { onClose: () => void }) {
  const createFolder = useCreateFolder();
  return (
    <NameDialog
      title={t('folders.new')}
      inputLabel={t('folders.name')}
      placeholder={t('folders.namePlaceholder')}
      confirmLabel={t('folders.createAction')}
      maxLength={MAX_FOLDER_NAME_LENGTH}
      onSubmit={(name) => createFolder(name).then(onClose)}
      onCancel={onClose}
    />
  );
}

export function FolderMenu({ folder, onClose }: { folder: FolderSummary; onClose: () => void }) {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const renameFolder = useRenameFolder();
  const deleteFolder = useDeleteFolder();

  switch (step) {
    case 'menu':
      return (
        <ActionSheet
          title={folder.name}
          onClose={onClose}
          actions={[
            {
              label: t('actions.rename'),
              icon: 'pencil-outline',
              onPress: () => setStep('rename'),
            },
            {
              label: t('folders.deleteAction'),
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => setStep('delete'),
            },
          ]}
        />
      );
    case 'rename':
      return (
        <NameDialog
          title={t('folders.renameTitle')}
          inputLabel={t('folders.name')}
          initialName={folder.name}
          confirmLabel={t('actions.rename')}
          maxLength={MAX_FOLDER_NAME_LENGTH}
          onSubmit={(name) => renameFolder({ id: folder.id, name }).then(onClose)}
          onCancel={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title={t('folders.deleteTitle', { name: folder.name })}
          message={t('folders.deleteMessage', { count: folder.recordCount })}
          confirmLabel={t('actions.delete')}
          isDestructive
          onConfirm={() => deleteFolder(folder.id).then(onClose)}
          onCancel={onClose}
        />
      );
  }
}
