import { MOTIONS } from 'exerciseAnimation/poses';
import { EXERCISE_THUMBNAILS } from '../../../assets/exercises';
import releasedIds from '../../../test/fixtures/releasedCatalogIds.json';
import { EXERCISES, findExercise } from '.';

const FREE_EXERCISES = EXERCISES.filter(({ premium }) => !premium);

const listIdsWhere = (predicate) => EXERCISES.filter(predicate).map(({ id }) => id);
const listImageKeys = () => EXERCISES.map(({ imageKey }) => imageKey).sort();

test('has at least 220 exercises', () => {
  expect(EXERCISES.length).toBeGreaterThanOrEqual(220);
});

test('has exactly 30 free exercises', () => {
  expect(FREE_EXERCISES).toHaveLength(30);
});

test.each(['id', 'name'])('each %s is unique', (field) => {
  expect(new Set(EXERCISES.map((exercise) => exercise[field].toLowerCase())).size).toBe(
    EXERCISES.length,
  );
});

test('each id is in kebab case, as the sync API requires', () => {
  expect(listIdsWhere(({ id }) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
});

test('every released id still exists', () => {
  expect(releasedIds.exerciseIds.filter((id) => !findExercise(id))).toEqual([]);
});

test('each exercise has 2 or 3 steps', () => {
  expect(listIdsWhere(({ steps }) => ![2, 3].includes(steps.length))).toEqual([]);
});

test('each exercise has a difficulty from 1 to 3', () => {
  expect(listIdsWhere(({ difficulty }) => ![1, 2, 3].includes(difficulty))).toEqual([]);
});

test('each exercise has one of the four MET classes', () => {
  expect(listIdsWhere(({ met }) => ![8, 3.8, 2.8, 2.3].includes(met))).toEqual([]);
});

test('each exercise has one thumbnail', () => {
  expect(Object.keys(EXERCISE_THUMBNAILS).sort()).toEqual(listImageKeys());
});

test('each exercise has one motion', () => {
  expect(MOTIONS.map(({ id }) => id).sort()).toEqual(listImageKeys());
});

test('needsWall is set exactly where the motion has a wall', () => {
  const wallMotionIds = MOTIONS.filter(({ wallX }) => Number.isFinite(wallX)).map(({ id }) => id);
  expect(listIdsWhere(({ needsWall }) => needsWall).sort()).toEqual(wallMotionIds.sort());
});

test.each([[['cardio', 'fullBody']], [['legs']], [['upperBody']], [['core']]])(
  '%j has at least four free, easy exercises without jumps',
  (muscleGroups) => {
    const easyExercises = FREE_EXERCISES.filter(
      ({ muscleGroup, difficulty, hasJumps }) =>
        muscleGroups.includes(muscleGroup) && difficulty === 1 && !hasJumps,
    );
    expect(easyExercises.length).toBeGreaterThanOrEqual(4);
  },
);
