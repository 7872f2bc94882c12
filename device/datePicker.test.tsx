import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const getNativeProps = () => DateTimePicker.mock.lastCall[0];

describe('the date picker adapter', () => {
  it.each([
    ['date', '2016-10-16'],
    ['time', '00:30'],
  ])('returns the %s %s unchanged in a zone that skipped that midnight', (mode, value) => {
    const onChange = jest.fn();
    render(<datePicker.Picker mode={mode} value={value} onChange={onChange} />);
    getNativeProps().onValueChange({}, getNativeProps().value);
    expect(onChange).toHaveBeenCalledWith(value);
  });

  it('keeps its callbacks over a render, which would reset the dialog on Android', () => {
    const createPicker = () => (
      <datePicker.Picker mode="date" value="2026-05-01" onChange={() => undefined} />
    );
    const { rerender } = render(createPicker());
    const { onValueChange, onDismiss } = getNativeProps();
    rerender(createPicker());
    expect(getNativeProps()).toMatchObject({ onValueChange, onDismiss });
  });
});
