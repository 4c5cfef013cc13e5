import { createRecordTable } from './recordTable';

export function createWorkoutRepository({ database, clock }) {
  const table = createRecordTable({ database, clock }, 'workouts');
  return {
    listWorkouts: () => table.listRecords("WHERE NOT data ->> 'deleted' ORDER BY updated_at DESC"),
    saveWorkout: (workout) => table.saveRecord({ ...workout, deleted: false }),
    deleteWorkout: (id) => table.saveRecord({ id, deleted: true }),
  };
}
