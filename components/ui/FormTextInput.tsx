import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextInput, type TextInputProps } from './TextInput';

interface FormTextInputProps<Values extends FieldValues, Parsed> extends Omit<
  TextInputProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
  /** Inputs whose validity depends on this one. */
  dependents?: FieldPathByValue<Values, string>[];
}

/** A `TextInput` bound to a form value. Typing renders only this input. */
export function FormTextInput<Values extends FieldValues, Parsed>({
  control,
  name,
  dependents,
  onChangeText,
  ...props
}: FormTextInputProps<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState: { isSubmitted },
  } = useController({ control, name, rules: { deps: dependents } });
  // A dependent input is also validated before the user has reached it.
  const showsError = isSubmitted || fieldState.isTouched;
  return (
    <TextInput
      {...props}
      ref={ref}
      value={value}
      error={showsError ? fieldState.error?.message : undefined}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChangeText?.(text);
        onChange(text);
      }}
    />
  );
}
