import { Image } from 'react-native';
import { RADII } from 'theme';
import { THUMBNAIL_TINTS } from 'theme/colors';
import { EXERCISE_THUMBNAILS } from '../../../assets/exercises';
import { Circle, Column } from '../layout';

function ExerciseImage({ exercise, size }) {
  return (
    <Image
      aria-hidden
      fadeDuration={0}
      source={EXERCISE_THUMBNAILS[exercise.imageKey]}
      style={{ width: size, height: size }}
    />
  );
}

/** The exercise's figure on its muscle group's tint. */
export function ExerciseThumbnail({ exercise, size, style }) {
  const backgroundColor = THUMBNAIL_TINTS[exercise.muscleGroup];
  return (
    <Column
      isCentered
      style={[{ width: size, height: size, borderRadius: RADII.field, backgroundColor }, style]}
    >
      <ExerciseImage exercise={exercise} size={size * 0.92} />
    </Column>
  );
}

/** The exercise's figure on a light disc, for use on a Gradient. */
export function ExerciseDisc({ exercise, size }) {
  return (
    <Circle size={size} color="figureDisc">
      <ExerciseImage exercise={exercise} size={size * 0.8} />
    </Circle>
  );
}
