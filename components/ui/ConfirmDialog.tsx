import type { ReactNode } from 'react';

import { describeError } from '@/hooks/errorMessages';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Dialog, DialogActions } from './Dialog';
import { Notice } from './Notice';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** If it rejects, the dialog stays open and shows the cause. */
  onConfirm: () => Promise<void> | void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const confirmation = useAsyncAction(async () => props.onConfirm());
  return (
    <Dialog
      title={props.title}
      onClose={props.onCancel}
      actions={
        <DialogActions
          onCancel={props.onCancel}
          cancelLabel={props.cancelLabel}
          confirm={{
            label: props.confirmLabel,
            variant: props.isDestructive ? 'danger' : 'primary',
            isBusy: confirmation.isPending,
            isDisabled: props.isConfirmDisabled,
            onPress: confirmation.run,
          }}
        />
      }
    >
      <Text color="textSecondary">{props.message}</Text>
      {props.children}
      {confirmation.error !== null && (
        <Notice tone="error" message={describeError(confirmation.error)} />
      )}
    </Dialog>
  );
}
