import { WORKOUT_LIMITS, sortUnlockedFirst } from '@quickfire/domain';
import { useMemo, useState } from 'react';
import { EXERCISES } from 'catalog/exercises';
import { Button } from 'components/Button';
import { ScreenHeader } from 'components/headers';
import { Screen } from 'components/Screen';
import { showToast } from 'components/toast';
import { useServices } from 'context/ServicesContext';
import { formatCount } from 'format/quantities';
import { useAccess, useMembership } from 'hooks/membership';
import { useDiscardGuard } from 'hooks/useDiscardGuard';
import { ExerciseSearchList } from './ExerciseSearchList';
import { ITEM_LIMIT_MESSAGE } from './itemLimit';
import { PickerRow } from './PickerRow';
import { createDraftRows } from './useWorkoutDraft';

export function ExercisePickerScreen({ navigation, route }) {
  const { rows } = route.params;
  const { crypto } = useServices();
  const { isContentLocked, requireAccess } = useAccess();
  const membership = useMembership();
  const allExercises = useMemo(() => sortUnlockedFirst(EXERCISES, membership), [membership]);
  const [selectedIds, setSelectedIds] = useState([]);
  const closeAfterSave = useDiscardGuard(selectedIds.length > 0, {
    title: 'Discard your selection?',
  });

  function toggleExercise(exercise) {
    if (selectedIds.includes(exercise.id)) {
      setSelectedIds(selectedIds.filter((id) => id !== exercise.id));
    } else if (rows.length + selectedIds.length >= WORKOUT_LIMITS.itemCount.max) {
      showToast(ITEM_LIMIT_MESSAGE, 'info');
    } else {
      requireAccess(exercise, () => setSelectedIds([...selectedIds, exercise.id]));
    }
  }

  function openDetail(exercise) {
    requireAccess(exercise, () => navigation.navigate('Exercise', { exerciseId: exercise.id }));
  }

  function addSelection() {
    const params = { rows: [...rows, ...createDraftRows(selectedIds, crypto)] };
    closeAfterSave(() => navigation.popTo('Builder', params, { merge: true }));
  }

  const footer = (
    <Button
      label={
        selectedIds.length > 0
          ? `Add ${formatCount(selectedIds.length, 'exercise')}`
          : 'Choose exercises'
      }
      isDisabled={selectedIds.length === 0}
      onPress={addSelection}
    />
  );

  return (
    <Screen header={<ScreenHeader isModal title="Add exercises" />} footer={footer}>
      <ExerciseSearchList
        allExercises={allExercises}
        renderRow={(exercise) => (
          <PickerRow
            exercise={exercise}
            isSelected={selectedIds.includes(exercise.id)}
            isLocked={isContentLocked(exercise)}
            onToggle={toggleExercise}
            onOpenDetail={openDetail}
          />
        )}
      />
    </Screen>
  );
}
