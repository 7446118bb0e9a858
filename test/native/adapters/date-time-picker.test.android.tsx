import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { dateTimePicker } from '@/lib/device/native/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker } = dateTimePicker;
const props = { mode: 'date', value: '2027-03-26', onChange: jest.fn(), onDismiss: jest.fn() };

function closeDialog(type) {
  DateTimePickerAndroid.open.mock.lastCall[0].onChange({ type }, new Date(2027, 3, 2));
}

beforeEach(() => {
  render(<Picker {...props} />);
});

test('confirming the dialog reports the selected day', () => {
  closeDialog('set');

  expect(props.onChange).toHaveBeenCalledWith('2027-04-02');
});

test('cancelling the dialog reports no value', () => {
  closeDialog('dismissed');

  expect(props.onDismiss).toHaveBeenCalled();
  expect(props.onChange).not.toHaveBeenCalled();
});

test('a render with a new callback does not reopen the dialog', () => {
  screen.rerender(<Picker {...props} onChange={() => {}} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('unmounting dismisses the dialog', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
