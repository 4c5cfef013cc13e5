import { LEVELS, addDays, createDailyChallenge } from '@quickfire/domain';
import { EXERCISES } from './exercises';
import { LIBRARY_WORKOUTS, resolveWorkout } from './workouts';

const DATES = Array.from({ length: 366 }, (_, index) => addDays('2028-01-01', index));
const STATION_MUSCLE_GROUPS = [['cardio', 'fullBody'], ['legs'], ['upperBody'], ['core']];

function listChallenges(level) {
  return DATES.map((localDate) =>
    resolveWorkout(createDailyChallenge({ localDate, level, exercises: EXERCISES })),
  );
}

describe.each(LEVELS)('on each date of a year, the challenge of level %i', (level) => {
  const challenges = listChallenges(level);
  const usedExercises = [...new Set(challenges.flatMap(({ exercises }) => exercises))];

  test('has 12 distinct exercises at 30/10', () => {
    for (const challenge of challenges) {
      expect(new Set(challenge.exercises).size).toBe(12);
      expect(challenge).toMatchObject({ workSec: 30, restSec: 10, durationSec: 470 });
    }
  });

  test('has only free exercises', () => {
    expect(usedExercises.filter(({ premium }) => premium)).toEqual([]);
  });

  test('needs no wall', () => {
    expect(usedExercises.filter(({ needsWall }) => needsWall)).toEqual([]);
  });

  test('cycles through total body, lower body, upper body and core', () => {
    const misplacedExercises = challenges.flatMap(({ exercises }) =>
      exercises.filter(
        ({ muscleGroup }, index) => !STATION_MUSCLE_GROUPS[index % 4].includes(muscleGroup),
      ),
    );
    expect(misplacedExercises).toEqual([]);
  });

  test('differs from that of the previous date', () => {
    for (let index = 1; index < challenges.length; index += 1) {
      expect(challenges[index].items).not.toEqual(challenges[index - 1].items);
    }
  });

  test('is the same when it is created again', () => {
    expect(listChallenges(level).map(({ items }) => items)).toEqual(
      challenges.map(({ items }) => items),
    );
  });
});

test('the beginner challenge has only easy exercises without jumps', () => {
  const exercises = listChallenges(1).flatMap((challenge) => challenge.exercises);
  expect(exercises.filter(({ difficulty, hasJumps }) => difficulty > 1 || hasJumps)).toEqual([]);
});

test('all challenges share one id, which no library workout has', () => {
  const ids = [...new Set(LEVELS.flatMap(listChallenges).map(({ id }) => id))];
  expect(ids).toHaveLength(1);
  expect(LIBRARY_WORKOUTS.map(({ id }) => id)).not.toContain(ids[0]);
});

test('a challenge is named for its weekday', () => {
  const { name } = createDailyChallenge({
    localDate: '2027-01-08',
    level: 1,
    exercises: EXERCISES,
  });
  expect(name).toBe('Friday Burn');
});
