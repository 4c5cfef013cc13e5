import { MUSCLE_GROUP_LABELS } from 'catalog/labels';
import { Column } from '../layout';
import { Text } from '../Text';
import { ExerciseThumbnail } from './ExerciseThumbnail';

/** The name and muscle group of an exercise. The parent lays them out as a column. */
export function ExerciseText({ exercise }) {
  return (
    <>
      <Text variant="bodyStrong">{exercise.name}</Text>
      <Text variant="caption" color="onSurfaceMuted">
        {MUSCLE_GROUP_LABELS[exercise.muscleGroup]}
        {exercise.sideSwitch && ' · Switches sides'}
        {exercise.needsWall && ' · Wall'}
      </Text>
    </>
  );
}

/** The thumbnail and text of an exercise. The parent lays them out as a row. */
export function ExerciseLabel({ exercise }) {
  return (
    <>
      <ExerciseThumbnail exercise={exercise} size={48} />
      <Column isFlexible>
        <ExerciseText exercise={exercise} />
      </Column>
    </>
  );
}
