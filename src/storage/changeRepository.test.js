import { randomUUID } from 'node:crypto';
import { createTestServices } from '../../test/doubles/createTestServices';
import { buildChange, buildWorkout } from '../../test/support/records';
import { CURRENT_DATE, installFakeTimers } from '../../test/support/time';
import { openStorage } from '.';

let storage;

beforeEach(async () => {
  installFakeTimers();
  storage = await openStorage(createTestServices(), 'user-id');
});

test.each([
  { time: '11:59:59.999', expectedName: 'Local' },
  { time: '12:00:00.000', expectedName: 'Server' },
  { time: '12:00:00.001', expectedName: 'Server' },
])(
  'a server change from $time over a local edit from 12:00 leaves $expectedName',
  async ({ time, expectedName }) => {
    const workout = buildWorkout({ name: 'Local' });
    await storage.workouts.saveWorkout(workout);
    const change = buildChange(
      'workout',
      { ...workout, name: 'Server' },
      `${CURRENT_DATE}T${time}Z`,
    );
    await storage.changes.applyServerChanges([change]);
    expect(await storage.workouts.listWorkouts()).toMatchObject([{ name: expectedName }]);
  },
);

test('stores the text of a server change as typed', async () => {
  const workout = buildWorkout({ name: `Café 腹筋 💪 "it's" <b>\\` });
  await storage.changes.applyServerChanges([buildChange('workout', workout)]);
  expect(await storage.workouts.listWorkouts()).toEqual([workout]);
});

test('skips a change whose type only a later release knows', async () => {
  const workout = buildWorkout();
  await storage.changes.applyServerChanges([
    buildChange('meal', { id: randomUUID() }),
    buildChange('workout', workout),
  ]);
  expect(await storage.workouts.listWorkouts()).toEqual([workout]);
});
