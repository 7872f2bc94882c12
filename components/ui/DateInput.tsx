import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/tokens';
import { useRuntime } from '@/hooks/useRuntime';
import { useFormatter } from '@/hooks/useSettings';
import { useColors } from '@/hooks/useTheme';
import { t } from '@/locales';
import type { DatePickerProps } from '@/services/types';

import { IconButton } from './Button';
import { Dialog, DialogActions } from './Dialog';
import { Icon } from './Icon';
import { InputFrame, LabeledControl, type InputDecoration } from './InputFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

type PickerDialogProps = Omit<DatePickerProps, 'accentColor'> & { title: string };

function PickerDialog({ title, ...pickerProps }: PickerDialogProps) {
  const { isModal, Picker } = useRuntime().datePicker;
  const accentColor = useColors().primary;
  const [value, setValue] = useState(pickerProps.value);
  if (isModal) return <Picker {...pickerProps} accentColor={accentColor} />;

  return (
    <Dialog
      title={title}
      onClose={pickerProps.onDismiss}
      actions={
        <DialogActions
          onCancel={pickerProps.onDismiss}
          confirm={{ label: t('actions.done'), onPress: () => pickerProps.onChange(value) }}
        />
      }
    >
      <Picker {...pickerProps} accentColor={accentColor} value={value} onChange={setValue} />
    </Dialog>
  );
}

interface DateInputProps extends InputDecoration {
  mode?: DatePickerProps['mode'];
  /** `YYYY-MM-DD`, `HH:mm`, or '' for blank. */
  value: string;
  onChange: (value: string) => void;
  isClearable?: boolean;
}

export function DateInput({
  mode = 'date',
  value,
  onChange,
  isClearable = false,
  ...decoration
}: DateInputProps) {
  const { formatDate, getToday } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const text = value && mode === 'date' ? formatDate(value) : value || t('states.noDate');
  const showsClear = isClearable && value !== '';

  return (
    <LabeledControl {...decoration}>
      <InputFrame isFocused={isOpen}>
        <Touchable
          aria-label={`${decoration.label}, ${text}`}
          style={styles.value}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
        >
          <Text color={value ? 'text' : 'textSecondary'} style={styles.text}>
            {text}
          </Text>
          {!showsClear && (
            <Icon
              name={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
              color="textSecondary"
            />
          )}
        </Touchable>
        {showsClear && (
          <IconButton
            icon="close"
            variant="plain"
            label={t('actions.clearInput', { name: decoration.label })}
            style={styles.clear}
            onPress={() => onChange('')}
          />
        )}
      </InputFrame>
      {isOpen && (
        <PickerDialog
          title={decoration.label}
          mode={mode}
          value={value || getToday()}
          onDismiss={() => setIsOpen(false)}
          onChange={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </LabeledControl>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  text: { flex: 1, fontSize: 16 },
  clear: { marginRight: -spacing.md },
});
