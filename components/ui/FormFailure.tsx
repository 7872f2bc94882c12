import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { spacing } from '@/constants/tokens';
import { describeError } from '@/hooks/errorMessages';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/locales';

import { Notice } from './Notice';

interface FormFailureProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  saveError: unknown;
}

/** Says above a scrolling form why it was not saved, since the cause may be out of view. */
export function FormFailure<Values extends FieldValues, Parsed>({
  control,
  saveError,
}: FormFailureProps<Values, Parsed>) {
  const { pagePadding } = useLayout();
  const { isSubmitted, errors } = useFormState({ control });
  const hasInvalidInput = isSubmitted && Object.keys(errors).length > 0;
  if (saveError === null && !hasInvalidInput) return null;

  return (
    <Notice
      tone="error"
      message={
        hasInvalidInput
          ? t('validation.summary')
          : t('errors.notSaved', { cause: describeError(saveError) })
      }
      style={{ marginHorizontal: pagePadding, marginBottom: spacing.sm }}
    />
  );
}
