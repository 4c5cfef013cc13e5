import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExerciseThumbnail } from 'components/exercise/ExerciseThumbnail';
import { Icon } from 'components/Icon';
import { Circle } from 'components/layout';
import { Touchable } from 'components/Touchable';

const THUMBNAIL_SIZE = 56;

const DetailButton = memo(function DetailButton({ exercise, onOpenDetail }) {
  return (
    <Touchable aria-label={`About ${exercise.name}`} onPress={() => onOpenDetail(exercise)}>
      <ExerciseThumbnail exercise={exercise} size={THUMBNAIL_SIZE} />
      <Circle size={20} color="surface" style={styles.badge}>
        <Icon name="information-circle-outline" size={18} color="onSurfaceMuted" />
      </Circle>
    </Touchable>
  );
});

/**
 * A row's thumbnail, which opens the exercise. It is the slowest part of the row, so it renders
 * after the row's text, and the next keystroke can interrupt that render. Until then a recycled
 * row hides its previous thumbnail.
 */
export function DeferredDetailButton({ exercise, onOpenDetail, style }) {
  const deferredExercise = useDeferredValue(exercise, null);
  return (
    <View style={[style, deferredExercise !== exercise && styles.hidden]}>
      {deferredExercise && <DetailButton exercise={deferredExercise} onOpenDetail={onOpenDetail} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  badge: { position: 'absolute', right: -5, bottom: -5 },
});
