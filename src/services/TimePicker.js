import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/**
 * Picks a `time` ('HH:mm'). iOS shows an inline spinner. Android shows `renderButton({ onPress })`,
 * whose `onPress` opens the system dialog.
 */
export function TimePicker({ time, onChange, colorScheme, renderButton }) {
  // In UTC, the result does not depend on the time zone that Hermes cached at launch.
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${time}:00Z`),
    onValueChange: (_event, date) => onChange(date.toISOString().slice(11, 16)),
  };

  if (Platform.OS === 'android') {
    return renderButton({ onPress: () => DateTimePickerAndroid.open(pickerProps) });
  }
  return <DateTimePicker {...pickerProps} display="spinner" themeVariant={colorScheme} />;
}
