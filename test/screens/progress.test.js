import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, addDays } from '@quickfire/domain';
import { screen } from '@testing-library/react-native';
import { advanceSeconds, launchAsMember, reopenApp } from '../support/app';
import {
  ITEM_SEC,
  READY_SEC,
  completeChallenge,
  finishWorkout,
  getChallengeCard,
  pressButton,
  quitWorkout,
  startChallenge,
  startListedWorkout,
} from '../support/interactions';
import { listServerRecords } from '../support/members';
import { buildSessionHistory, buildSessionRecord, buildWorkout } from '../support/records';
import { CURRENT_DATE } from '../support/time';

const FOUR_DAY_STREAK = buildSessionHistory({
  lastDate: addDays(CURRENT_DATE, -1),
  sessionCount: 4,
});

describe('Summary', () => {
  test('acceptance check 4: completing 12 of 12 items raises streak 4 to 5', async () => {
    await launchAsMember({ sessions: FOUR_DAY_STREAK });
    await completeChallenge();
    expect(screen.getByLabelText('Exercises: 12/12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Up from 4 to 5')).toBeOnTheScreen();
    await pressButton('Done');
    expect(getChallengeCard()).toHaveAccessibleName(/5-day streak, Done today/);
  });

  test('acceptance check 5: quitting after 5 of 12 items abandons and keeps the streak', async () => {
    const { member } = await launchAsMember({ sessions: FOUR_DAY_STREAK });
    await startChallenge();
    await advanceSeconds(READY_SEC + 5 * ITEM_SEC);
    await quitWorkout();
    expect(screen.getByText('Streak stays at 4')).toBeOnTheScreen();
    const sessions = await listServerRecords(member, 'session');
    expect(sessions.at(-1)).toMatchObject({ status: 'abandoned', completedItems: 5 });
  });

  test('acceptance check 6: 360 s of work at MET 8 and 80 kg shows 64 kcal', async () => {
    const workout = buildWorkout({ exerciseIds: Array(12).fill('push-up') });
    await launchAsMember({ profile: { weightKg: 80 }, workouts: [workout] });
    await startListedWorkout(/^Coffee Break/);
    await finishWorkout();
    expect(screen.getByLabelText('kcal: 64')).toBeOnTheScreen();
  });

  test('shows an achievement only for the session that earned it', async () => {
    await launchAsMember();
    await completeChallenge();
    expect(screen.getByRole('button', { name: 'First Spark' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mix It Up' })).toBeOnTheScreen();
    await pressButton('Done');
    await completeChallenge();
    expect(screen.getByRole('heading', { name: 'Workout complete' })).toBeOnTheScreen();
    expect(screen.queryByText('New achievement')).toBeNull();
  });
});

describe('Today', () => {
  test('moves to the next challenge at local midnight', async () => {
    await launchAsMember({
      sessions: [buildSessionRecord()],
      configureServices({ clock }) {
        clock.skewMs = 12 * MS_PER_HOUR - MS_PER_MINUTE;
      },
    });
    expect(getChallengeCard()).toHaveAccessibleName(/Wednesday Burn, 1-day streak, Done today/);
    await advanceSeconds(60);
    expect(getChallengeCard()).toHaveAccessibleName(/Thursday Burn, 1-day streak, Start/);
  });

  test('shows streak 0 on foreground after a missed day', async () => {
    await launchAsMember({ sessions: FOUR_DAY_STREAK });
    await reopenApp({ afterMs: MS_PER_DAY });
    expect(screen.getByLabelText('Streak: 0')).toBeOnTheScreen();
  });
});

test('Achievements shows each criterion as earned or with its progress', async () => {
  await launchAsMember({ sessions: FOUR_DAY_STREAK });
  await pressButton('See all achievements');
  expect(screen.getByLabelText('Warming Up, 3-day streak, earned')).toBeOnTheScreen();
  expect(screen.getByLabelText('Full Week, 7-day streak, 4 of 7')).toBeOnTheScreen();
});
