import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the native picker received. */
function openPicker({ onChange } = {}) {
  const renderButton = ({ onPress }) => <Button title="Change time" onPress={onPress} />;
  render(
    <TimePicker time="07:05" onChange={onChange} colorScheme="dark" renderButton={renderButton} />,
  );
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('shows the time in the time zone of the native picker', () => {
  const { value, timeZoneName } = openPicker();
  expect(value.toLocaleTimeString('en-GB', { timeZone: timeZoneName })).toBe('07:05:00');
});

test('reports the picked time as HH:mm', () => {
  const onChange = jest.fn();
  openPicker({ onChange }).onValueChange({}, new Date('2000-01-01T18:30:00Z'));
  expect(onChange).toHaveBeenCalledWith('18:30');
});
