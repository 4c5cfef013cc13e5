import { MUSCLE_GROUP_LABELS } from 'catalog/labels';
import { Column } from '../layout';
import { Text } from '../Text';

/** The name and muscle group of an exercise, beside its thumbnail in a row. */
export function ExerciseLabel({ exercise }) {
  return (
    <Column isFlexible>
      <Text variant="bodyStrong">{exercise.name}</Text>
      <Text variant="caption" color="onSurfaceMuted">
        {MUSCLE_GROUP_LABELS[exercise.muscleGroup]}
        {exercise.sideSwitch && ' · Switches sides'}
        {exercise.needsWall && ' · Wall'}
      </Text>
    </Column>
  );
}
