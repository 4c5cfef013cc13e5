import { MUSCLE_GROUP_LABELS } from 'catalog/labels';
import { Column } from '../layout';
import { Text } from '../Text';
import { ExerciseThumbnail } from './ExerciseThumbnail';

/** The thumbnail, name and muscle group of an exercise. The parent lays them out as a row. */
export function ExerciseLabel({ exercise, thumbnailSize = 48 }) {
  return (
    <>
      <ExerciseThumbnail exercise={exercise} size={thumbnailSize} />
      <Column isFlexible>
        <Text variant="bodyStrong">{exercise.name}</Text>
        <Text variant="caption" color="onSurfaceMuted">
          {MUSCLE_GROUP_LABELS[exercise.muscleGroup]}
          {exercise.sideSwitch && ' · Switches sides'}
          {exercise.needsWall && ' · Wall'}
        </Text>
      </Column>
    </>
  );
}
