import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { advanceSeconds, launchAsMember } from '../support/app';
import {
  READY_SEC,
  finishWorkout,
  openProfileRow,
  pressButton,
  pressControl,
} from '../support/interactions';
import { listServerRecords } from '../support/members';
import { buildPlanInProgress } from '../support/records';
import { CURRENT_DATE } from '../support/time';

test('a plan for the goal and level starts when a member subscribes', async () => {
  const { member } = await launchAsMember({ profile: { goal: 'weight', level: 2 } });
  await pressButton('Get your 30-day plan');
  await pressButton('Subscribe');
  expect(screen.getByRole('button', { name: /^Day 1:/ })).toBeOnTheScreen();
  expect(await listServerRecords(member, 'plan')).toMatchObject([
    { goal: 'weight', level: 2, startDate: CURRENT_DATE, status: 'active' },
  ]);
});

test('a day whose workout only a later release knows offers a library workout', async () => {
  const { plans } = buildPlanInProgress(0);
  plans[0].days[0].workoutId = randomUUID();
  await launchAsMember({ isSubscriber: true, plans });
  expect(screen.getByRole('button', { name: /^Day 1: \w/ })).toBeOnTheScreen();
});

test('a second easy rating in a row raises the work time, and the Plan says why', async () => {
  const {
    plans,
    sessions: [session],
  } = buildPlanInProgress(1);
  await launchAsMember({ isSubscriber: true, plans, sessions: [{ ...session, effort: 'easy' }] });
  await pressButton('View plan');
  await pressButton('Start day 2');
  await finishWorkout();
  await pressControl('radio', 'Easy');
  await pressButton('Done');
  await pressButton('View plan');
  expect(screen.getByText('Since 10 Jun: you rated two in a row easy.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Day 3:/ })).toHaveTextContent(/35 s work/);
});

test('the Player runs a plan day at 25 s of work after a hard rating', async () => {
  const {
    plans,
    sessions: [session],
  } = buildPlanInProgress(1);
  await launchAsMember({ isSubscriber: true, plans, sessions: [{ ...session, effort: 'hard' }] });
  await pressButton(/^Day 2:/);
  await pressButton('Start');
  await advanceSeconds(READY_SEC);
  expect(screen.getByRole('timer')).toHaveTextContent('25');
});

test('a new goal replaces the plan only after a confirmation', async () => {
  const { member } = await launchAsMember({ isSubscriber: true, ...buildPlanInProgress(3) });
  await openProfileRow('Goal, Get strong');
  await pressControl('radio', /^Get fit/);
  await pressButton('Cancel');
  expect(await listServerRecords(member, 'plan')).toMatchObject([{ status: 'active' }]);

  await pressControl('radio', /^Get fit/);
  await pressButton('Start a new plan');

  expect(await listServerRecords(member, 'plan')).toMatchObject([
    { goal: 'strength', status: 'replaced' },
    { goal: 'fit', status: 'active' },
  ]);
});

test('day 30 finishes the plan, which then offers a new one', async () => {
  await launchAsMember({ isSubscriber: true, ...buildPlanInProgress(29) });
  await pressButton(/^Day 30:/);
  await pressButton('Start');
  await finishWorkout();
  await pressButton('Done');
  await pressButton('Plan complete');
  await pressButton('Start a new plan');
  expect(screen.getByRole('button', { name: 'Start day 1' })).toBeOnTheScreen();
});
