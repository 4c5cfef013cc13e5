import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from 'components/Button';
import { ListCardCell } from 'components/ListCard';
import { useContentPadding } from 'components/ScrollContent';
import { EmptyState } from 'components/states';
import { TextField } from 'components/TextField';
import { PAGE_MARGIN } from 'theme';
import { MuscleGroupChips } from './MuscleGroupChips';
import { useExerciseFilter } from './useExerciseFilter';

const SCROLLING_DRAW_DISTANCE = 250;

const ResultList = memo(function ResultList({ exercises, renderRow, onClearFilters }) {
  const contentPadding = useContentPadding();
  const listRef = useRef(null);
  // Rows below the viewport render only once these results are scrolled, not on each keystroke.
  const [scrolledExercises, setScrolledExercises] = useState(null);

  useEffect(() => {
    const list = listRef.current;
    if (list.getAbsoluteLastScrollOffset() > 0) list.scrollToTop();
  }, [exercises]);

  const renderItem = useCallback(
    ({ item, index }) => (
      <ListCardCell index={index} rowCount={exercises.length} dividerInset={80}>
        {renderRow(item)}
      </ListCardCell>
    ),
    [exercises.length, renderRow],
  );

  return (
    <FlashList
      ref={listRef}
      data={exercises}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title="No exercises found"
          message="Try another word or muscle group."
        >
          <Button label="Show all exercises" variant="tonal" onPress={onClearFilters} />
        </EmptyState>
      }
      drawDistance={scrolledExercises === exercises ? SCROLLING_DRAW_DISTANCE : 0}
      onScroll={() => setScrolledExercises(exercises)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
});

export function ExerciseSearchList({ allExercises, renderRow }) {
  const { exercises, query, muscleGroup, setQuery, setMuscleGroup, clearFilters } =
    useExerciseFilter(allExercises);
  return (
    <>
      <View style={styles.search}>
        <TextField
          label="Search exercises"
          placeholder={`Search ${allExercises.length} exercises`}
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
      <ResultList exercises={exercises} renderRow={renderRow} onClearFilters={clearFilters} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: PAGE_MARGIN, paddingTop: 2 },
  searchFrame: { minHeight: 48 },
});
