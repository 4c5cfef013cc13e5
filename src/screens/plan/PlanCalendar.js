import { useNavigation } from '@react-navigation/native';
import { Card } from 'components/Card';
import { IconCircle } from 'components/IconCircle';
import { Circle } from 'components/layout';
import { CompactText } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { useIsNarrowScreen } from 'hooks/screenSize';
import { createStyleHook } from 'theme';

function DayMarker({ day, isNext, isLast }) {
  const styles = useStyles();
  const size = useIsNarrowScreen() ? 40 : 46;
  if (day.done) return <IconCircle icon="checkmark" tone="filled" size={size} />;
  if (isLast)
    return (
      <IconCircle icon="trophy" tone="premium" size={size} style={isNext && styles.nextRing} />
    );
  return (
    <Circle
      size={size}
      color={isNext ? 'primaryContainer' : 'surfaceMuted'}
      style={isNext && styles.nextRing}
    >
      <CompactText variant="bodyStrong" color={isNext ? 'primaryForeground' : 'onSurfaceMuted'}>
        {day.dayIndex}
      </CompactText>
    </Circle>
  );
}

export function PlanCalendar({ plan: { days, nextDay } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card isRow padding={10} gap={0} style={styles.grid}>
      {days.map((day) => (
        <Touchable
          key={day.id}
          aria-label={`Day ${day.dayIndex}${day.done ? ', done' : ''}`}
          onPress={() => navigation.navigate('Preview', { planDayId: day.id })}
          style={styles.cell}
        >
          <DayMarker
            day={day}
            isNext={day.id === nextDay?.id}
            isLast={day.dayIndex === days.length}
          />
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexWrap: 'wrap' },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: 5 },
  nextRing: { borderWidth: 2, borderColor: colors.primaryForeground },
}));
