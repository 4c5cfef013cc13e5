import { createNameSearch } from '@quickfire/domain';
import { useCallback, useMemo, useState } from 'react';

/** Filters `allExercises` by name and muscle group, and keeps their order. */
export function useExerciseFilter(allExercises) {
  const [query, setQuery] = useState('');
  const [muscleGroup, setMuscleGroup] = useState(null);
  const searchByName = useMemo(() => createNameSearch(allExercises), [allExercises]);
  const exercises = useMemo(
    () =>
      searchByName(query).filter(
        (exercise) => !muscleGroup || exercise.muscleGroup === muscleGroup,
      ),
    [searchByName, query, muscleGroup],
  );

  const clearFilters = useCallback(() => {
    setQuery('');
    setMuscleGroup(null);
  }, []);

  return { exercises, query, muscleGroup, setQuery, setMuscleGroup, clearFilters };
}
