import { useServices } from 'context/ServicesContext';
import { formatTimeOfDay } from 'format/dates';
import { useTheme } from 'theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../layout';
import { Divider } from '../ListCard';
import { Text } from '../Text';
import { Toggle } from '../Toggle';

export const DEFAULT_REMINDER_TIME = '07:30';

export function ReminderCard({ isOn, time, onToggle, onTimeChange }) {
  const { TimePicker, locale } = useServices();
  const { colorScheme } = useTheme();
  const timeLabel = formatTimeOfDay(time, locale);
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Text variant="bodyStrong">Daily reminder</Text>
          <Text variant="bodySmall" color="onSurfaceMuted">
            One nudge a day, at your time
          </Text>
        </Column>
        <Toggle label="Daily reminder" isOn={isOn} onChange={onToggle} />
      </Row>
      {isOn && (
        <>
          <Divider />
          <TimePicker
            time={time}
            colorScheme={colorScheme}
            onChange={onTimeChange}
            renderButton={({ onPress }) => (
              <Button
                label={timeLabel}
                aria-label={`Reminder time, ${timeLabel}`}
                icon="time-outline"
                variant="tonal"
                size="large"
                onPress={onPress}
              />
            )}
          />
        </>
      )}
    </Card>
  );
}
