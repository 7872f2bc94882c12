import { TextInput } from '@/components/ui/TextInput';
import type { DatePickerProps, DatePickerService } from '@/services/types';

const FORMATS = {
  date: { label: 'YYYY-MM-DD', pattern: /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/ },
  time: { label: 'HH:mm', pattern: /^([01]\d|2[0-3]):[0-5]\d$/ },
};

function TextPicker({ mode, value, onChange }: DatePickerProps) {
  const { label, pattern } = FORMATS[mode];
  return (
    <TextInput
      label={label}
      defaultValue={value}
      hint="A device shows its own picker here."
      onChangeText={(text) => pattern.test(text) && onChange(text)}
    />
  );
}

export const fakeDatePicker: DatePickerService = { isModal: false, Picker: TextPicker };
