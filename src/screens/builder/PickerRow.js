import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CheckCircle } from 'components/CheckCircle';
import { ExerciseLabel } from 'components/exercise/ExerciseLabel';
import { IconButton } from 'components/IconButton';
import { LockIcon } from 'components/IconCircle';
import { Row } from 'components/layout';
import { Touchable } from 'components/Touchable';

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
      <Touchable {...selectionProps} onPress={() => onToggle(exercise)} style={styles.selection}>
        <ExerciseLabel exercise={exercise} thumbnailSize={56} />
        {isLocked ? <LockIcon /> : <CheckCircle isChecked={isSelected} />}
      </Touchable>
      <IconButton
        label={`About ${exercise.name}`}
        icon="information-circle-outline"
        tone="plain"
        onPress={() => onOpenDetail(exercise)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingRight: 2 },
  selection: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 9,
    paddingLeft: 12,
    paddingRight: 4,
  },
});
