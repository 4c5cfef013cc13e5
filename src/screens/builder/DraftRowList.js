import { useState } from 'react';
import { Pressable } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  useIsActive,
  useReorderableDrag,
} from 'react-native-reorderable-list';
import { findExercise } from 'catalog/exercises';
import { Card } from 'components/Card';
import { ExerciseLabel } from 'components/exercise/ExerciseLabel';
import { Icon } from 'components/Icon';
import { IconButton } from 'components/IconButton';
import { LockIcon } from 'components/IconCircle';
import { useContentPadding } from 'components/ScrollContent';
import { useServices } from 'context/ServicesContext';
import { useAccess } from 'hooks/membership';
import { createStyleHook } from 'theme';

const DRAG_DELAY_MS = 180;
const DRAG_ANIMATIONS = { opacity: 1 };
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

function DraftRow({ exercise, positionLabel, onMove, onRemove }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const isLocked = useAccess().isContentLocked(exercise);
  return (
    <Card isRow padding={0} gap={0} style={[styles.row, isDragged && styles.draggedRow]}>
      <Pressable
        role="button"
        aria-label={`${exercise.name}, ${positionLabel}`}
        accessibilityHint="Hold and drag to reorder"
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={() => {
          haptics.signalSelection();
          startDrag();
        }}
        style={styles.handle}
      >
        <Icon
          name="reorder-three"
          size={24}
          color={isDragged ? 'primaryForeground' : 'onSurfaceMuted'}
        />
        <ExerciseLabel exercise={exercise} />
        {isLocked && <LockIcon size={24} />}
      </Pressable>
      <IconButton
        label={`Remove ${exercise.name}`}
        icon="trash-outline"
        tone="plain"
        onPress={onRemove}
      />
    </Card>
  );
}

export function DraftRowList({ rows, onChange, footer }) {
  const contentPadding = useContentPadding();
  // The pan starts just after the long press, so that an ordinary swipe scrolls the list.
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20));

  function moveRow({ from, to }) {
    if (to >= 0 && to < rows.length) onChange(reorderItems(rows, from, to));
  }

  return (
    <ReorderableList
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={({ item, index }) => (
        <DraftRow
          exercise={findExercise(item.exerciseId)}
          positionLabel={`${index + 1} of ${rows.length}`}
          onMove={(offset) => moveRow({ from: index, to: index + offset })}
          onRemove={() => onChange(rows.filter(({ key }) => key !== item.key))}
        />
      )}
      onReorder={moveRow}
      panGesture={panGesture}
      cellAnimations={DRAG_ANIMATIONS}
      shouldUpdateActiveItem
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListFooterComponent={footer}
      contentContainerStyle={contentPadding}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { marginBottom: 8, borderWidth: 2, borderColor: colors.transparent },
  draggedRow: { borderColor: colors.primaryFill },
  handle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
    paddingLeft: 8,
  },
}));
