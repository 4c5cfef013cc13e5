import { WORKOUT_LIMITS } from '@quickfire/domain';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EXERCISES } from 'catalog/exercises';
import { Button } from 'components/Button';
import { ScreenHeader } from 'components/headers';
import { ListCardCell } from 'components/ListCard';
import { Screen } from 'components/Screen';
import { useContentPadding } from 'components/ScrollContent';
import { EmptyState } from 'components/states';
import { TextField } from 'components/TextField';
import { showToast } from 'components/toast';
import { useServices } from 'context/ServicesContext';
import { formatCount } from 'format/quantities';
import { useAccess } from 'hooks/membership';
import { PAGE_MARGIN } from 'theme';
import { ITEM_LIMIT_MESSAGE } from './itemLimit';
import { MuscleGroupChips } from './MuscleGroupChips';
import { PickerRow } from './PickerRow';
import { useExerciseFilter } from './useExerciseFilter';
import { createDraftRows } from './useWorkoutDraft';

export function ExercisePickerScreen({ navigation, route }) {
  const { rows } = route.params;
  const { crypto } = useServices();
  const { isContentLocked, requireAccess } = useAccess();
  const contentPadding = useContentPadding();
  const { exercises, query, muscleGroup, setQuery, setMuscleGroup, clearFilters } =
    useExerciseFilter();
  const [selectedIds, setSelectedIds] = useState([]);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query, muscleGroup]);

  const toggleExercise = useCallback(
    (exercise) => {
      if (selectedIds.includes(exercise.id)) {
        setSelectedIds(selectedIds.filter((id) => id !== exercise.id));
      } else if (rows.length + selectedIds.length >= WORKOUT_LIMITS.itemCount.max) {
        showToast(ITEM_LIMIT_MESSAGE, 'info');
      } else {
        requireAccess(exercise, () => setSelectedIds([...selectedIds, exercise.id]));
      }
    },
    [requireAccess, rows, selectedIds],
  );

  const openDetail = useCallback(
    (exercise) =>
      requireAccess(exercise, () => navigation.navigate('Exercise', { exerciseId: exercise.id })),
    [navigation, requireAccess],
  );

  function addSelection() {
    navigation.popTo(
      'Builder',
      { rows: [...rows, ...createDraftRows(selectedIds, crypto)] },
      { merge: true },
    );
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
      <View style={styles.search}>
        <TextField
          label="Search exercises"
          placeholder={`Search ${EXERCISES.length} exercises`}
          icon="search"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          frameStyle={styles.searchFrame}
        />
      </View>
      <MuscleGroupChips value={muscleGroup} onChange={setMuscleGroup} />
      <FlashList
        ref={listRef}
        data={exercises}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListCardCell index={index} rowCount={exercises.length} dividerInset={80}>
            <PickerRow
              exercise={item}
              isSelected={selectedIds.includes(item.id)}
              isLocked={isContentLocked(item)}
              onToggle={toggleExercise}
              onOpenDetail={openDetail}
            />
          </ListCardCell>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No exercises found"
            message="Try another word or muscle group."
          >
            <Button label="Show all exercises" variant="tonal" onPress={clearFilters} />
          </EmptyState>
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: PAGE_MARGIN, paddingTop: 2 },
  searchFrame: { minHeight: 48 },
});
