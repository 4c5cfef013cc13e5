import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CheckCircle } from 'components/CheckCircle';
import { ExerciseLabel } from 'components/exercise/ExerciseLabel';
import { LockIcon } from 'components/IconCircle';
import { Row } from 'components/layout';
import { Touchable } from 'components/Touchable';
import { DeferredDetailButton } from './DeferredDetailButton';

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
    <Row gap={0} style={styles.row}>
      <DeferredDetailButton exercise={exercise} onOpenDetail={onOpenDetail} />
      <Touchable {...selectionProps} onPress={() => onToggle(exercise)} style={styles.selection}>
        <ExerciseLabel exercise={exercise} />
        {isLocked ? <LockIcon /> : <CheckCircle isChecked={isSelected} />}
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: 12 },
  selection: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 74,
    paddingVertical: 9,
    paddingLeft: 12,
    paddingRight: 16,
  },
});
