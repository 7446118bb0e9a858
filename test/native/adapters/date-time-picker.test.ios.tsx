import { fireEvent, render, screen } from '@testing-library/react-native';

import { dateTimePicker } from '@/lib/device/native/date-time-picker';

function renderPicker(props) {
  render(<dateTimePicker.Picker accessibilityLabel="Due" locale="he-IL" {...props} />);
  return screen.getByLabelText('Due');
}

function selectDate(picker, date) {
  fireEvent(picker, 'change', { nativeEvent: { timestamp: date.getTime() } });
}

test('the picker opens on the given day in the local zone', () => {
  const picker = renderPicker({ mode: 'date', value: '2027-03-26' });

  expect(picker.props.date).toBe(new Date(2027, 2, 26, 12).getTime());
});

test('a selected day is reported as YYYY-MM-DD', () => {
  const onChange = jest.fn();

  selectDate(
    renderPicker({ mode: 'date', value: '2027-03-26', onChange }),
    new Date(2027, 3, 2, 23, 30),
  );

  expect(onChange).toHaveBeenCalledWith('2027-04-02');
});

test('a selected time is reported as HH:mm', () => {
  const onChange = jest.fn();

  selectDate(
    renderPicker({ mode: 'time', value: '09:00', onChange }),
    new Date(2024, 0, 15, 16, 5),
  );

  expect(onChange).toHaveBeenCalledWith('16:05');
});
