import { randomUUID } from 'node:crypto';
import { addDays, createPlan, createWorkoutItems } from '@quickfire/domain';
import { LIBRARY_WORKOUTS } from '../../../src/catalog/workouts/index.js';
import { createFriendship, createMember, requestFriendship } from './members.js';
import { buildProfile, buildSession, buildSessionHistory } from './records.js';

const WEEKLY_COUNTS_BY_FRIEND = { jonas: 8, priya_fit: 3, tomasz: 2, amara: 2, leo_runs: 1 };
const PLAN_EFFORTS = ['right', 'right', null, 'right', 'right', 'right', 'easy', 'easy'];

async function createSubscriber(apiUrl, currentDate) {
  const profile = buildProfile({ weightKg: 68, reminderTime: '07:30' });
  const startDate = addDays(currentDate, -PLAN_EFFORTS.length);
  const plan = createPlan({
    ...profile,
    startDate,
    workouts: LIBRARY_WORKOUTS,
    createId: randomUUID,
  });
  const sessions = PLAN_EFFORTS.map((effort, index) => {
    const { id: planDayId, workoutId } = plan.days[index];
    const localDate = addDays(startDate, index);
    const workout = LIBRARY_WORKOUTS.find(({ id }) => id === workoutId);
    return buildSession({
      localDate,
      startedAt: `${localDate}T07:3${index}:00.000Z`,
      workout,
      planDayId,
      effort,
    });
  });

  const member = await createMember(apiUrl, {
    username: 'maya_moves',
    profile,
    sessions,
    isSubscriber: true,
  });
  const items = createWorkoutItems(['jumping-jacks', 'squat', 'side-plank']);
  await member.pushRecords('plan', [plan]);
  await member.pushRecords('workout', [
    { name: 'Coffee Break', items, workSec: 30, restSec: 10, deleted: false },
  ]);
  return member;
}

/** Creates the dev panel's test logins, and returns them. */
export async function seedSampleAccounts(apiUrl) {
  const currentDate = new Date().toISOString().slice(0, 10);
  const subscriber = await createSubscriber(apiUrl, currentDate);
  for (const [username, sessionCount] of Object.entries(WEEKLY_COUNTS_BY_FRIEND)) {
    const sessions = buildSessionHistory({
      lastDate: currentDate,
      sessionCount,
      sessionsPerDay: sessionCount,
    });
    await createFriendship(subscriber, await createMember(apiUrl, { username, sessions }));
  }
  await requestFriendship(await createMember(apiUrl, { username: 'noor_k' }), subscriber);
  await createMember(apiUrl, { username: 'kenji' });
  return { subscriber, freeMember: await createMember(apiUrl, { username: 'sam' }) };
}
