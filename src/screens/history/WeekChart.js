import { DAYS_PER_WEEK, addDays, formatLocalDate, roundToMinutes } from '@quickfire/domain';
import { View } from 'react-native';
import { Card } from 'components/Card';
import { IconButton } from 'components/IconButton';
import { Column, Row } from 'components/layout';
import { CompactText, Text } from 'components/Text';
import { formatShortDate, formatWeekday } from 'format/dates';
import { formatCount, pluralizeNoun } from 'format/quantities';
import { createStyleHook } from 'theme';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 6;
// The scale's lower bound keeps one short workout from filling the chart.
const MIN_SCALE_SEC = 15 * 60;

function DayBar({ day: { localDate, durationSec }, scaleSec, isToday }) {
  const styles = useStyles();
  const minutes = roundToMinutes(durationSec);
  const textColor = isToday ? 'secondaryForeground' : 'onSurfaceMuted';
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * durationSec) / scaleSec);
  return (
    <Column
      accessible
      aria-label={`${formatWeekday(localDate)}, ${formatCount(minutes, 'minute')}`}
      isFlexible
      isCentered
      gap={6}
    >
      {minutes > 0 && (
        <CompactText variant="captionStrong" color={textColor}>
          {minutes}
        </CompactText>
      )}
      <View
        style={[
          styles.bar,
          isToday && styles.todayBar,
          minutes === 0 && styles.emptyBar,
          { height },
        ]}
      />
      <CompactText
        variant={isToday ? 'captionStrong' : 'caption'}
        color={textColor}
        adjustsFontSizeToFit
      >
        {isToday ? 'Today' : formatLocalDate(localDate, 'ddd')}
      </CompactText>
    </Column>
  );
}

/** `onWeekChange` receives a date in the week to show. */
export function WeekChart({ week: { days, durationSec }, currentDate, onWeekChange }) {
  const styles = useStyles();
  const startDate = days[0].localDate;
  const endDate = days.at(-1).localDate;
  const isCurrentWeek = endDate >= currentDate;
  const isOneMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const range = `${formatLocalDate(startDate, isOneMonth ? 'D' : 'D MMM')}–${formatShortDate(endDate, currentDate)}`;
  const minutes = roundToMinutes(durationSec);
  const scaleSec = Math.max(MIN_SCALE_SEC, ...days.map((day) => day.durationSec));

  return (
    <Card gap={4}>
      <Row gap={8}>
        <Column accessible isFlexible>
          <Text variant="overline" color="onSurfaceMuted">
            {isCurrentWeek ? `This week · ${range}` : range}
          </Text>
          <Text variant="display">
            {minutes}{' '}
            <Text variant="bodyMedium" color="onSurfaceMuted">
              {pluralizeNoun(minutes, 'minute')}
            </Text>
          </Text>
        </Column>
        <IconButton
          label="Previous week"
          icon="chevron-back"
          isRepeatable
          onPress={() => onWeekChange(addDays(startDate, -DAYS_PER_WEEK))}
        />
        <IconButton
          label="Next week"
          icon="chevron-forward"
          isRepeatable
          disabled={isCurrentWeek}
          onPress={() => onWeekChange(addDays(startDate, DAYS_PER_WEEK))}
          style={isCurrentWeek && styles.disabled}
        />
      </Row>
      <Row gap={0} style={styles.bars}>
        {days.map((day) => (
          <DayBar
            key={day.localDate}
            day={day}
            scaleSec={scaleSec}
            isToday={day.localDate === currentDate}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bars: { alignItems: 'flex-end', height: MAX_BAR_HEIGHT + 52, marginHorizontal: -6 },
  bar: { width: 28, borderRadius: 8, backgroundColor: colors.primaryFill },
  todayBar: { backgroundColor: colors.secondaryFill },
  emptyBar: { backgroundColor: colors.outlineMuted },
  disabled: { opacity: 0.4 },
}));
