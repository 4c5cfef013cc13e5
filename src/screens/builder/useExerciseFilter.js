import { createNameSearch, sortUnlockedFirst } from '@quickfire/domain';
import { useCallback, useMemo, useState } from 'react';
import { EXERCISES } from 'catalog/exercises';
import { useMembership } from 'hooks/membership';

export function useExerciseFilter() {
  const membership = useMembership();
  const [query, setQuery] = useState('');
  const [muscleGroup, setMuscleGroup] = useState(null);
  const searchByName = useMemo(
    () => createNameSearch(sortUnlockedFirst(EXERCISES, membership)),
    [membership],
  );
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
