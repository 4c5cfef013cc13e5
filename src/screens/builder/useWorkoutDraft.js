import { STANDARD_REST_SEC, STANDARD_WORK_SEC, createWorkoutItems } from '@quickfire/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from 'context/ServicesContext';
import { useWorkout } from 'hooks/workouts';

const EMPTY_WORKOUT = {
  name: '',
  exercises: [],
  workSec: STANDARD_WORK_SEC,
  restSec: STANDARD_REST_SEC,
};

/** A workout may repeat an exercise, so each row needs a `key` of its own. */
export function createDraftRows(exerciseIds, crypto) {
  return exerciseIds.map((exerciseId) => ({ key: crypto.createId(), exerciseId }));
}

function createDraft({ id, name, exercises, workSec, restSec }, crypto) {
  const rows = createDraftRows(
    exercises.map((exercise) => exercise.id),
    crypto,
  );
  return { id: id ?? crypto.createId(), name, workSec, restSec, rows };
}

function convertToRecord({ rows, ...fields }) {
  return { ...fields, items: createWorkoutItems(rows.map(({ exerciseId }) => exerciseId)) };
}

/** The draft's `rows` live in the route's params, through which the exercise picker returns them. */
export function useWorkoutDraft() {
  const { crypto } = useServices();
  const navigation = useNavigation();
  const { params } = useRoute();
  const savedWorkout = useWorkout({ workoutId: params.workoutId });
  const [initialDraft] = useState(() => createDraft(savedWorkout ?? EMPTY_WORKOUT, crypto));
  const [fields, setFields] = useState(initialDraft);
  const draft = { ...fields, rows: params.rows ?? initialDraft.rows };
  const record = convertToRecord(draft);

  return {
    draft,
    record,
    hasChanges: JSON.stringify(record) !== JSON.stringify(convertToRecord(initialDraft)),
    updateFields: (changes) => setFields((previousFields) => ({ ...previousFields, ...changes })),
    setRows: (rows) => navigation.setParams({ rows }),
  };
}
