import { useState } from 'react';

import { parseRequiredName } from '@/domain/text';
import { ValidationError } from '@/domain/validation';
import { describeError } from '@/hooks/errorMessages';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useSettings';

import { Dialog, DialogActions } from './Dialog';
import { TextInput } from './TextInput';

interface NameDialogProps {
  title: string;
  inputLabel: string;
  confirmLabel: string;
  maxLength: number;
  initialName?: string;
  placeholder?: string;
  hint?: string;
  /** If it rejects, the dialog stays open and shows the cause under the input. */
  onSubmit: (name: string) => Promise<void>;
  onCancel: () => void;
}

export function NameDialog({ initialName = '', onSubmit, onCancel, ...props }: NameDialogProps) {
  const { formatIssue } = useFormatter();
  const [text, setText] = useState(initialName);
  const submission = useAsyncAction(async () => {
    const result = parseRequiredName(text, props.maxLength);
    if (!result.ok) throw new ValidationError(result.issue);
    await onSubmit(result.value);
  });
  const describeFailure = (error: unknown) =>
    error instanceof ValidationError ? formatIssue(error.issue) : describeError(error);

  return (
    <Dialog
      title={props.title}
      placement="top"
      onClose={onCancel}
      actions={
        <DialogActions
          onCancel={onCancel}
          confirm={{
            label: props.confirmLabel,
            isBusy: submission.isPending,
            onPress: submission.run,
          }}
        />
      }
    >
      {/* Uncontrolled: a portal renders one pass late, which would move the caret. */}
      <TextInput
        label={props.inputLabel}
        defaultValue={initialName}
        placeholder={props.placeholder}
        hint={props.hint}
        error={submission.error === null ? undefined : describeFailure(submission.error)}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submission.run()}
        onChangeText={(typedText) => {
          setText(typedText);
          submission.clearError();
        }}
      />
    </Dialog>
  );
}
