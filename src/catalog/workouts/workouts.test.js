import { GOALS, LEVELS } from '@quickfire/domain';
import { findExercise } from 'catalog/exercises';
import releasedIds from '../../../test/fixtures/releasedCatalogIds.json';
import { LIBRARY_WORKOUTS } from '.';

const FREE_WORKOUTS = LIBRARY_WORKOUTS.filter(({ premium }) => !premium);

const listExercises = (workouts) => workouts.flatMap(({ exercises }) => exercises);
const findWorkout = (name) => FREE_WORKOUTS.find((workout) => workout.name === name);

test('has at least 30 workouts', () => {
  expect(LIBRARY_WORKOUTS.length).toBeGreaterThanOrEqual(30);
});

test('has exactly 3 free workouts', () => {
  expect(FREE_WORKOUTS).toHaveLength(3);
});

test.each(['id', 'name', 'description'])('each %s is unique', (field) => {
  expect(new Set(LIBRARY_WORKOUTS.map((workout) => workout[field])).size).toBe(
    LIBRARY_WORKOUTS.length,
  );
});

test('every released id still exists', () => {
  expect(LIBRARY_WORKOUTS.map(({ id }) => id)).toEqual(
    expect.arrayContaining(releasedIds.workoutIds),
  );
});

test('each item is an exercise of the catalog', () => {
  const items = LIBRARY_WORKOUTS.flatMap((workout) => workout.items);
  expect(items.filter(({ exerciseId }) => !findExercise(exerciseId))).toEqual([]);
});

test('the workouts use at least 200 exercises', () => {
  expect(new Set(listExercises(LIBRARY_WORKOUTS)).size).toBeGreaterThanOrEqual(200);
});

test('free workouts hold only free exercises', () => {
  expect(listExercises(FREE_WORKOUTS).filter(({ premium }) => premium)).toEqual([]);
});

test('beginner workouts hold no advanced exercise', () => {
  const exercises = listExercises(LIBRARY_WORKOUTS.filter(({ level }) => level === 1));
  expect(exercises.filter(({ difficulty }) => difficulty === 3)).toEqual([]);
});

describe.each(GOALS)('the goal %s', (goal) => {
  test.each(LEVELS)('has at least three workouts at level %i', (level) => {
    const workouts = LIBRARY_WORKOUTS.filter(
      (workout) => workout.goal === goal && workout.level === level && !workout.isLight,
    );
    expect(workouts.length).toBeGreaterThanOrEqual(3);
  });
});

test('The Classic is the published circuit, with its two chair exercises replaced', () => {
  expect(findWorkout('The Classic').exercises.map(({ id }) => id)).toEqual([
    'jumping-jacks',
    'wall-sit',
    'push-up',
    'crunch',
    'reverse-lunge-knee-drive',
    'squat',
    'floor-triceps-dip',
    'plank',
    'high-knees',
    'lunge',
    'push-up-rotation',
    'side-plank',
  ]);
});

test('Quiet Hours has no jumps', () => {
  expect(findWorkout('Quiet Hours').exercises.filter(({ hasJumps }) => hasJumps)).toEqual([]);
});

test('On Your Feet has only standing exercises', () => {
  expect(findWorkout('On Your Feet').exercises.filter(({ isStanding }) => !isStanding)).toEqual([]);
});
