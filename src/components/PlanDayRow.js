import { useNavigation } from '@react-navigation/native';
import { formatMinutes } from 'format/quantities';
import { getPlanDayWorkout } from 'hooks/plan';
import { ExerciseThumbnail } from './exercise/ExerciseThumbnail';
import { Chevron } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The plan's next day, which opens its Preview. */
export function PlanDayRow({ plan, overline }) {
  const navigation = useNavigation();
  const { id: planDayId, dayIndex } = plan.nextDay;
  const { name, coverExercise, durationSec, workSec } = getPlanDayWorkout(plan, plan.nextDay);
  return (
    <Touchable onPress={() => navigation.navigate('Preview', { planDayId })}>
      <Row>
        <ExerciseThumbnail exercise={coverExercise} size={64} />
        <Column isFlexible>
          <Text variant="overline" color="primaryForeground">
            {overline}
          </Text>
          <Text variant="headline">
            Day {dayIndex}: {name}
          </Text>
          <Text variant="bodySmall" color="onSurfaceMuted">
            {formatMinutes(durationSec)} · {workSec} s work
          </Text>
        </Column>
        <Chevron />
      </Row>
    </Touchable>
  );
}
