import { useController } from 'react-hook-form';

import { DateInput } from '@/components/ui/DateInput';
import { SIGNED_NUMBER_KEYBOARD, TextInput } from '@/components/ui/TextInput';
import { formatInputText, getInitialText, type RecordFormContext } from '@/domain/recordForm';
import type { MeasurementItem, PreviousValue } from '@/domain/types';
import type { RecordForm } from '@/hooks/useRecordForm';

import { PreviousValueHint } from './PreviousValueHint';

interface MeasurementInputProps {
  form: RecordForm;
  context: RecordFormContext;
  item: MeasurementItem;
  previous: PreviousValue | undefined;
  hasInitialFocus: boolean;
  /** The number input that the return key moves to. */
  nextItem: MeasurementItem | undefined;
}

export function MeasurementInput({
  form,
  context,
  item,
  previous,
  hasInitialFocus,
  nextItem,
}: MeasurementInputProps) {
  const {
    field: { ref, value: typedText, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: `values.${item.id}` });
  const text = typedText ?? getInitialText(item, context);
  const hint = (
    <PreviousValueHint
      item={item}
      previous={previous}
      showsDefault={context.savedValues === null && typedText === undefined && text !== ''}
      onCopy={(value) => onChange(formatInputText(value, context.decimalSeparator))}
    />
  );

  if (item.type === 'date') {
    return <DateInput label={item.name} value={text} hint={hint} isClearable onChange={onChange} />;
  }
  return (
    <TextInput
      ref={ref}
      label={item.name}
      unit={item.unit}
      value={text}
      hint={hint}
      error={error?.message}
      keyboardType={item.min !== null && item.min >= 0 ? 'decimal-pad' : SIGNED_NUMBER_KEYBOARD}
      autoFocus={hasInitialFocus}
      selectTextOnFocus
      returnKeyType={nextItem ? 'next' : 'done'}
      submitBehavior={nextItem ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextItem && form.setFocus(`values.${nextItem.id}`)}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
