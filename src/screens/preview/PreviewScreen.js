import { StyleSheet } from 'react-native';
import { Button } from 'components/Button';
import { ExerciseLabel } from 'components/exercise/ExerciseLabel';
import { ScreenHeader, SectionHeader } from 'components/headers';
import { HeroScrollContent } from 'components/HeroScrollContent';
import { LockIcon } from 'components/IconCircle';
import { ListCard } from 'components/ListCard';
import { Screen } from 'components/Screen';
import { EmptyState } from 'components/states';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { useAccess } from 'hooks/membership';
import { useStartWorkout } from 'hooks/useStartWorkout';
import { useWorkout } from 'hooks/workouts';
import { InstructorPicker } from './InstructorPicker';
import { PreviewHero } from './PreviewHero';

export function PreviewScreen({ navigation, route }) {
  const workout = useWorkout(route.params);
  const startWorkout = useStartWorkout();
  const { isContentLocked } = useAccess();

  if (!workout) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon="trash-outline"
          title="This workout is gone"
          message="It was removed on another phone."
        />
      </Screen>
    );
  }

  const action = isContentLocked(workout)
    ? { label: 'Unlock with Plus', icon: 'lock-closed' }
    : { label: 'Start', icon: 'play' };
  return (
    <Screen hasHero footer={<Button {...action} onPress={() => startWorkout(workout)} />}>
      <HeroScrollContent gradient="primary" hero={<PreviewHero workout={workout} />}>
        {workout.description && <Text color="onSurfaceMuted">{workout.description}</Text>}
        <InstructorPicker />
        <SectionHeader title="Exercises" />
        <ListCard dividerInset={72}>
          {workout.exercises.map((exercise, index) => (
            <Touchable
              key={index}
              onPress={() => navigation.navigate('Exercise', { exerciseId: exercise.id })}
              style={styles.row}
            >
              <ExerciseLabel exercise={exercise} />
              {isContentLocked(exercise) ? (
                <LockIcon />
              ) : (
                <Text variant="label" color="onSurfaceMuted">
                  {workout.workSec} s
                </Text>
              )}
            </Touchable>
          ))}
        </ListCard>
      </HeroScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 9,
    paddingLeft: 12,
    paddingRight: 16,
  },
});
