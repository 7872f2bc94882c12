import set from 'lodash/set';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import type { FormResult } from '@/domain/validation';

import { useFormatter } from './useSettings';

/** A form whose rules are a `parse` function of the domain. Submitting yields the parsed value. */
export function useValidatedForm<Values extends FieldValues, Parsed>(
  defaultValues: DefaultValues<Values>,
  parse: (values: Values) => FormResult<Parsed>,
): UseFormReturn<Values, unknown, Parsed> {
  const { formatIssue } = useFormatter();
  return useForm<Values, unknown, Parsed>({
    defaultValues,
    mode: 'onTouched',
    resolver: (values) => {
      const result = parse(values);
      if (result.ok) return { values: result.value, errors: {} };

      const errors: FieldErrors<Values> = {};
      for (const [inputPath, issue] of Object.entries(result.issues)) {
        set(errors, inputPath, { type: issue.code, message: formatIssue(issue) });
      }
      return { values: {}, errors };
    },
  });
}
