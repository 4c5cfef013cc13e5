import { TextInput } from 'react-native';

export function FakeTimePicker({ time, onChange }) {
  return <TextInput aria-label="Reminder time" value={time} onChangeText={onChange} />;
}
