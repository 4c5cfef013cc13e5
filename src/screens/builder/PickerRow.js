import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CheckCircle } from 'components/CheckCircle';
import { ExerciseText } from 'components/exercise/ExerciseLabel';
import { LockIcon } from 'components/IconCircle';
import { Touchable } from 'components/Touchable';
import { DeferredDetailButton } from './DeferredDetailButton';

/** Each keystroke renders every visible row, so absolute positions replace wrapper views. */
export const PickerRow = memo(function PickerRow({
  exercise,
  isSelected,
  isLocked,
  onToggle,
  onOpenDetail,
}) {
  const selectionProps = isLocked
    ? { 'aria-label': `${exercise.name}, locked` }
    : { role: 'checkbox', 'aria-label': exercise.name, 'aria-checked': isSelected };
  return (
    <>
      <DeferredDetailButton
        exercise={exercise}
        onOpenDetail={onOpenDetail}
        style={styles.thumbnail}
      />
      <Touchable {...selectionProps} onPress={() => onToggle(exercise)} style={styles.selection}>
        <ExerciseText exercise={exercise} />
        {isLocked ? (
          <LockIcon style={styles.indicator} />
        ) : (
          <CheckCircle isChecked={isSelected} style={styles.indicator} />
        )}
      </Touchable>
    </>
  );
});

const styles = StyleSheet.create({
  thumbnail: { position: 'absolute', top: 0, bottom: 0, left: 12, justifyContent: 'center' },
  selection: {
    justifyContent: 'center',
    minHeight: 74,
    marginLeft: 68,
    paddingVertical: 9,
    paddingLeft: 12,
    paddingRight: 52,
  },
  indicator: { position: 'absolute', right: 16 },
});
