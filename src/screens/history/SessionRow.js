import { StyleSheet } from 'react-native';
import { IconCircle } from 'components/IconCircle';
import { Column, Row } from 'components/layout';
import { Text } from 'components/Text';
import { useServices } from 'context/ServicesContext';
import { formatRelativeDate, formatTimeOfDay } from 'format/dates';
import { formatDuration } from 'format/quantities';

export function SessionRow({ session, currentDate }) {
  const { clock, locale } = useServices();
  const isCompleted = session.status === 'completed';
  const date = formatRelativeDate(session.localDate, currentDate);
  const detail = isCompleted
    ? `${date}, ${formatTimeOfDay(clock.getLocalTime(Date.parse(session.startedAt)), locale)}`
    : `${date} · Stopped at ${session.completedItems} of ${session.totalItems}`;
  return (
    <Row accessible role="listitem" style={styles.row}>
      <IconCircle
        icon={isCompleted ? 'checkmark' : 'stop'}
        tone={isCompleted ? 'positive' : 'muted'}
        size={40}
      />
      <Column isFlexible>
        <Text variant="bodyStrong">{session.workoutName}</Text>
        <Text variant="bodySmall" color="onSurfaceMuted">
          {detail}
        </Text>
      </Column>
      <Column style={styles.totals}>
        <Text variant="bodyStrong">{formatDuration(session.durationSec)}</Text>
        <Text variant="bodySmall" color="onSurfaceMuted">
          {session.kcal} kcal
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 12 },
  totals: { alignItems: 'flex-end' },
});
