import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { createTimestamp, getLocalDate, getLocalTime } from '@/domain/dates';
import type { DatePickerProps, DatePickerService } from '@/services/types';

/** No time zone changed its offset on this date, so every time of day exists on it. */
const TIME_MODE_DATE = '2002-01-15';

/** The picker works in the device's zone. A date is placed at noon, since midnight may not exist. */
function toPickerDate({ mode, value }: DatePickerProps): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `${TIME_MODE_DATE}T${value}:00`);
}

function fromPickerDate(date: Date, mode: DatePickerProps['mode']): string {
  const timestamp = createTimestamp(date.getTime(), -date.getTimezoneOffset());
  return mode === 'date' ? getLocalDate(timestamp) : getLocalTime(timestamp);
}

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function NativePicker(props: DatePickerProps) {
  // Android resets its open dialog whenever a callback changes identity, so these two never do.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleChange = useCallback((_event: unknown, date: Date) => {
    latestProps.current.onChange(fromPickerDate(date, latestProps.current.mode));
  }, []);
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode={props.mode}
      value={toPickerDate(props)}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[props.mode] : 'default'}
      accentColor={props.accentColor}
      onValueChange={handleChange}
      onDismiss={handleDismiss}
    />
  );
}

export const datePicker: DatePickerService = {
  isModal: Platform.OS === 'android',
  Picker: NativePicker,
};
