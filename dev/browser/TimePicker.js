import { RADII, useTheme } from 'theme';

export function TimePicker({ time, onChange, colorScheme }) {
  const { colors } = useTheme();
  const style = {
    padding: '10px 16px',
    border: 0,
    borderRadius: RADII.field,
    font: '24px Inter700',
    color: colors.primaryForeground,
    background: colors.primaryContainer,
    colorScheme,
  };
  return (
    <input
      type="time"
      aria-label="Reminder time"
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}
