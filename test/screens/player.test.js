import { MS_PER_MINUTE } from '@quickfire/domain';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { ChallengeCard } from 'screens/today/ChallengeCard';
import {
  advanceSeconds,
  launchAsMember,
  pressHardwareBack,
  reopenApp,
  restartApp,
} from '../support/app';
import {
  ITEM_SEC,
  READY_SEC,
  finishWorkout,
  openTab,
  pressButton,
  pressControl,
  quitWorkout,
  startChallenge,
  startListedWorkout,
} from '../support/interactions';
import { listServerRecords } from '../support/members';
import { buildWorkout } from '../support/records';

// Counts the renders of the part of Today that subscribes to the Player.
jest.mock('screens/today/ChallengeCard', () => ({
  ChallengeCard: jest.fn(jest.requireActual('screens/today/ChallengeCard').ChallengeCard),
}));

const getCountdown = () => screen.getByRole('timer');

function listFigurePaths() {
  const figure = screen.getByRole('img', { name: /demonstration/ });
  return figure.findAllByType(Path).map(({ props }) => props.d);
}

describe('during the daily challenge', () => {
  let member;
  let services;

  beforeEach(async () => {
    ({ member, services } = await launchAsMember());
    await startChallenge();
  });

  test('acceptance check 12: expanding enlarges the layout and the timer continues', async () => {
    await pressButton('Compact player');
    await advanceSeconds(READY_SEC + 5);
    expect(getCountdown()).toHaveTextContent('25');
    const compactStyle = StyleSheet.flatten(getCountdown().props.style);

    await pressButton('Expand player');
    await advanceSeconds(1);

    const expandedStyle = StyleSheet.flatten(getCountdown().props.style);
    expect(expandedStyle.fontSize).toBeGreaterThan(compactStyle.fontSize);
    expect(screen.getByRole('img', { name: /demonstration/ })).toBeOnTheScreen();
    expect(getCountdown()).toHaveTextContent('24');
  });

  test('is paused with 18 s left after 60 s in the background', async () => {
    await advanceSeconds(READY_SEC + 12);
    await reopenApp({ afterMs: MS_PER_MINUTE });
    await advanceSeconds(5);
    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
    expect(getCountdown()).toHaveTextContent('18');
  });

  test('closes the session after 31 minutes in the background', async () => {
    await advanceSeconds(READY_SEC + 12);
    await reopenApp({ afterMs: 31 * MS_PER_MINUTE });
    expect(screen.getByRole('heading', { name: 'Stopped early' })).toBeOnTheScreen();
  });

  test('reopens the session paused 5 minutes after a kill', async () => {
    await advanceSeconds(READY_SEC + 5 * ITEM_SEC);
    await restartApp({ afterMs: 5 * MS_PER_MINUTE });
    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
    expect(screen.getByText('6 of 12')).toBeOnTheScreen();
  });

  test('lists the session as stopped 31 minutes after a kill', async () => {
    await advanceSeconds(READY_SEC + 5 * ITEM_SEC);
    await restartApp({ afterMs: 31 * MS_PER_MINUTE });
    await pressButton('History');
    expect(screen.getByRole('listitem')).toHaveTextContent(/Stopped at 5 of 12/);
  });

  test('the hardware back button pauses and asks before quitting', async () => {
    await pressHardwareBack();
    expect(screen.getByRole('heading', { name: 'Quit this workout?' })).toBeOnTheScreen();
    await pressButton('Stay');
    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  test('quitting in the ready phase returns to Today and records nothing', async () => {
    await quitWorkout();
    await pressButton('History');
    expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  });

  test('warns only when one more skip would forfeit the workout', async () => {
    await advanceSeconds(READY_SEC);
    await pressButton('Skip');
    await advanceSeconds(10);
    expect(screen.queryByRole('alert')).toBeNull();
    await pressButton('Skip');
    await advanceSeconds(10);
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Skip this one and the workout won’t count.',
    );
  });

  test('a double tap on Pause does not press the control that replaces it', async () => {
    await pressButton('Pause');
    await pressControl('button', 'Resume', { isSecondTap: true });
    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  test('plays no cue after Mute', async () => {
    await pressButton('Mute');
    services.cueAudio.play.mockClear();
    await advanceSeconds(READY_SEC + ITEM_SEC);
    expect(services.cueAudio.play).not.toHaveBeenCalled();
  });

  test('keeps the screen awake in both layouts until the workout ends', async () => {
    expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);
    await pressButton('Compact player');
    expect(services.keepAwake.deactivate).not.toHaveBeenCalled();
    await finishWorkout();
    expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  test('does not render Today again while the compact countdown runs', async () => {
    await pressButton('Compact player');
    await advanceSeconds(READY_SEC);
    expect(ChallengeCard).toHaveBeenCalled();
    ChallengeCard.mockClear();
    await advanceSeconds(3);
    expect(getCountdown()).toHaveTextContent('27');
    expect(ChallengeCard).not.toHaveBeenCalled();
  });

  test('starting another workout asks first, then stores the open session', async () => {
    await advanceSeconds(READY_SEC + ITEM_SEC);
    await pressButton('Compact player');
    await openTab('Workouts');
    await pressButton(/^The Classic,/);
    await pressButton('Start');
    expect(screen.getByRole('heading', { name: 'End Wednesday Burn?' })).toBeOnTheScreen();

    await pressButton('End it and start');

    expect(screen.getByRole('heading', { name: 'Jumping jacks' })).toBeOnTheScreen();
    expect(await listServerRecords(member, 'session')).toMatchObject([
      { workoutName: 'Wednesday Burn', status: 'abandoned', completedItems: 1 },
    ]);
  });

  test('shows a failed save, and stores the whole session on retry', async () => {
    services.databases.isDiskFull = true;
    await finishWorkout();
    expect(screen.getByText('This workout isn’t saved yet')).toBeOnTheScreen();

    services.databases.isDiskFull = false;
    await pressButton('Try again');

    expect(screen.getByLabelText('Exercises: 12/12')).toBeOnTheScreen();
  });
});

test('a running session is unaffected when its workout is deleted', async () => {
  await launchAsMember({ workouts: [buildWorkout()] });
  await startListedWorkout(/^Coffee Break/);
  await pressButton('Compact player');
  await pressButton('Options for Coffee Break');
  await pressButton('Delete');
  await pressButton('Delete workout');
  await finishWorkout();
  expect(screen.getByText('Coffee Break · Saved to History')).toBeOnTheScreen();
  expect(screen.getByLabelText('Exercises: 3/3')).toBeOnTheScreen();
});

describe('the figure', () => {
  afterEach(() => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  });

  async function startExercise(exerciseId) {
    await launchAsMember({ workouts: [buildWorkout({ exerciseIds: [exerciseId] })] });
    await startListedWorkout(/^Coffee Break/);
    await advanceSeconds(READY_SEC);
  }

  test('is mirrored from the halfway mark of a side-switch exercise', async () => {
    const mirroredStyle = { transform: [{ scaleX: -1 }] };
    await startExercise('side-plank');
    await advanceSeconds(14);
    expect(screen.getByLabelText('Side plank demonstration')).not.toHaveStyle(mirroredStyle);
    await advanceSeconds(1);
    expect(screen.getByLabelText('Side plank demonstration, second side')).toHaveStyle(
      mirroredStyle,
    );
  });

  test('moves during work', async () => {
    await startExercise('jumping-jacks');
    const initialPaths = listFigurePaths();
    await advanceSeconds(0.25);
    expect(listFigurePaths()).not.toEqual(initialPaths);
  });

  test('is static under reduced motion', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
    await startExercise('jumping-jacks');
    const initialPaths = listFigurePaths();
    await advanceSeconds(0.25);
    expect(listFigurePaths()).toEqual(initialPaths);
  });
});
