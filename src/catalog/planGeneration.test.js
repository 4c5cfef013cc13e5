import { randomUUID } from 'node:crypto';
import { GOALS, LEVELS, createPlan } from '@quickfire/domain';
import { LIBRARY_WORKOUTS } from './workouts';

const GOAL_LEVEL_PAIRS = GOALS.flatMap((goal) => LEVELS.map((level) => ({ goal, level })));

describe.each(GOAL_LEVEL_PAIRS)('the plan for $goal at level $level', ({ goal, level }) => {
  const { days } = createPlan({
    goal,
    level,
    startDate: '2027-01-08',
    workouts: LIBRARY_WORKOUTS,
    createId: randomUUID,
  });
  const workouts = days.map(({ workoutId }) => LIBRARY_WORKOUTS.find(({ id }) => id === workoutId));

  test('has days 1 to 30', () => {
    expect(days.map(({ dayIndex }) => dayIndex)).toEqual(
      Array.from({ length: 30 }, (_, index) => index + 1),
    );
  });

  test('has at least eight distinct workouts', () => {
    expect(new Set(workouts).size).toBeGreaterThanOrEqual(8);
  });

  test('has only workouts of its level', () => {
    expect(workouts.filter((workout) => workout.level !== level)).toEqual([]);
  });

  test('takes most days from its goal', () => {
    expect(workouts.filter((workout) => workout.goal === goal).length).toBeGreaterThan(15);
  });

  test('repeats no workout on consecutive days', () => {
    expect(workouts.filter((workout, index) => workout === workouts[index - 1])).toEqual([]);
  });

  test('is light on every seventh day', () => {
    const lightDays = days.filter((_, index) => workouts[index].isLight);
    expect(lightDays.map(({ dayIndex }) => dayIndex)).toEqual([7, 14, 21, 28]);
  });
});
