import { formatLocalDate, listWeekDates } from '@quickfire/domain';
import { Card } from 'components/Card';
import { Flame } from 'components/Flame';
import { Circle, Column } from 'components/layout';
import { CompactText } from 'components/Text';
import { formatWeekday } from 'format/dates';
import { createStyleHook } from 'theme';

function DayMarker({ localDate, isToday, isDone }) {
  const styles = useStyles();
  if (isDone) {
    return (
      <Circle size={36} color="secondaryContainer" style={isToday && styles.todayRing}>
        <Flame height={20} />
      </Circle>
    );
  }
  return (
    <Circle size={36} color={isToday ? 'primaryFill' : 'surfaceMuted'}>
      <CompactText variant="label" color={isToday ? 'onFill' : 'onSurfaceMuted'}>
        {formatLocalDate(localDate, 'D')}
      </CompactText>
    </Circle>
  );
}

export function WeekStrip({ currentDate, completedDates }) {
  return (
    <Card isRow gap={0} padding={10}>
      {listWeekDates(currentDate).map((localDate) => {
        const isToday = localDate === currentDate;
        const isDone = completedDates.includes(localDate);
        const label = `${isToday ? 'Today' : formatWeekday(localDate)}, ${isDone ? 'done' : 'not done'}`;
        return (
          <Column key={localDate} accessible aria-label={label} isFlexible isCentered gap={4}>
            <CompactText
              variant={isToday ? 'captionStrong' : 'caption'}
              color={isToday ? 'primaryForeground' : 'onSurfaceMuted'}
            >
              {formatLocalDate(localDate, 'ddd')}
            </CompactText>
            <DayMarker localDate={localDate} isToday={isToday} isDone={isDone} />
          </Column>
        );
      })}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  todayRing: { borderWidth: 2, borderColor: colors.primaryForeground },
}));
