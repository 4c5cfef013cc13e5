import { MS_PER_HOUR, MS_PER_MINUTE } from '@quickfire/domain';
import { findInstructor } from 'catalog/instructors';
import { LIBRARY_WORKOUTS, resolveWorkout } from 'catalog/workouts';
import { openStorage } from 'storage';
import { createTestServices } from '../../../test/doubles/createTestServices';
import { buildWorkout } from '../../../test/support/records';
import { CURRENT_DATE, advanceClock, installFakeTimers } from '../../../test/support/time';
import { createPlayer } from './createPlayer';

const READY_SEC = 10;
const ITEM_SEC = 40;
const CLASSIC_WORKOUT = LIBRARY_WORKOUTS.find(({ name }) => name === 'The Classic');

let services;
let player;
let onSessionEnded;

const advanceSeconds = (durationSec) => jest.advanceTimersByTimeAsync(durationSec * 1000);
const getPosition = () => player.store.getState().position;
const listEndedSessions = () => onSessionEnded.mock.calls.map(([session]) => session);
const listPlayedCues = () => services.cueAudio.play.mock.calls.map(([cue]) => cue);

async function openPlayer() {
  const { deviceValues } = await openStorage(services, 'user-id');
  player = createPlayer({ services, deviceValues, onSessionEnded });
  await player.restore();
}

function startWorkout(workout = CLASSIC_WORKOUT) {
  return player.start({ workout, instructorId: 'cheerleader', weightKg: null });
}

async function restartPlayer({ afterMs }) {
  const launchTimeMs = Date.now() + afterMs;
  services.databases.dropConnections();
  jest.clearAllTimers();
  jest.setSystemTime(launchTimeMs);
  await openPlayer();
}

beforeEach(async () => {
  installFakeTimers();
  services = createTestServices();
  onSessionEnded = jest.fn();
  await openPlayer();
});

describe('timing', () => {
  test('is at item 3 with 15 s left after no timer callback from 5 s to 95 s', async () => {
    await startWorkout();
    await advanceSeconds(READY_SEC + 5);
    advanceClock(89000);
    await advanceSeconds(1);
    expect(getPosition()).toMatchObject({ itemIndex: 2, phaseKind: 'work', remainingSec: 15 });
  });

  test('plays no backlog of cues after a late timer callback', async () => {
    await startWorkout();
    await advanceSeconds(READY_SEC + 5);
    services.cueAudio.play.mockClear();
    advanceClock(80000);
    await advanceSeconds(1);
    expect(listPlayedCues()).toEqual([]);
  });

  test('ignores a change of the wall clock', async () => {
    await startWorkout();
    services.clock.skewMs = MS_PER_HOUR;
    await advanceSeconds(READY_SEC + 5);
    expect(getPosition()).toMatchObject({ itemIndex: 0, remainingSec: 25 });
  });

  test('ends on time when audio throws', async () => {
    services.cueAudio.play.mockImplementation(() => {
      throw new Error('No audio device');
    });
    await startWorkout();
    await advanceSeconds(READY_SEC + 470);
    expect(listEndedSessions()).toMatchObject([{ status: 'completed', durationSec: 470 }]);
  });

  test('pauses on an audio interruption and stays paused', async () => {
    await startWorkout();
    await advanceSeconds(READY_SEC + 12);
    const [{ onInterruption }] = services.cueAudio.start.mock.lastCall;
    onInterruption();
    await advanceSeconds(60);
    expect(getPosition()).toMatchObject({ status: 'paused', remainingSec: 18 });
  });

  test('credits the start date to a session that runs from 23:57 to 00:05', async () => {
    jest.setSystemTime(Date.parse(`${CURRENT_DATE}T23:57:00Z`));
    await startWorkout();
    await advanceSeconds(READY_SEC + 470);
    expect(listEndedSessions()).toMatchObject([{ localDate: CURRENT_DATE }]);
  });

  test('abandons a session after 30 minutes of pause', async () => {
    await startWorkout();
    await advanceSeconds(READY_SEC + ITEM_SEC);
    player.pause();
    await advanceSeconds(30 * 60 - 1);
    expect(listEndedSessions()).toEqual([]);
    await advanceSeconds(1);
    expect(listEndedSessions()).toMatchObject([{ status: 'abandoned', durationSec: ITEM_SEC }]);
  });

  test('abandons a session whose items are all skipped', async () => {
    await startWorkout();
    for (let phaseIndex = 0; phaseIndex < 24; phaseIndex += 1) player.skip();
    expect(listEndedSessions()).toMatchObject([{ status: 'abandoned', completedItems: 0 }]);
  });
});

describe('cues', () => {
  test('says "switch" once for an item paused at 14 s and resumed', async () => {
    const { lines } = findInstructor('cheerleader');
    await startWorkout(resolveWorkout(buildWorkout({ exerciseIds: ['side-plank'] })));
    await advanceSeconds(READY_SEC + 14);
    player.pause();
    await advanceSeconds(5);
    player.resume();
    await advanceSeconds(16);
    expect(listPlayedCues().filter(({ text }) => lines.switch.includes(text))).toHaveLength(1);
  });

  test.each([0, 10])(
    'names the next exercise before it starts when restSec is %i',
    async (restSec) => {
      await startWorkout(
        resolveWorkout(buildWorkout({ exerciseIds: ['plank', 'squat'], restSec })),
      );
      await advanceSeconds(READY_SEC + 30 + restSec - 1);
      expect(listPlayedCues().map(({ text }) => text)).toContainEqual(
        expect.stringContaining('Squats'),
      );
    },
  );

  test('plays cues again after a second toggleMute', async () => {
    player.toggleMute();
    await startWorkout();
    player.toggleMute();
    await advanceSeconds(READY_SEC);
    expect(listPlayedCues().map(({ sound }) => sound)).toEqual([
      'countdown',
      'countdown',
      'countdown',
      'start',
    ]);
  });
});

describe('after a kill', () => {
  test('reopens the same session paused after 5 minutes', async () => {
    await startWorkout();
    const { session } = player.store.getState();
    await advanceSeconds(READY_SEC + 5 * ITEM_SEC);
    await restartPlayer({ afterMs: 5 * MS_PER_MINUTE });
    expect(player.store.getState()).toMatchObject({
      session,
      position: { status: 'paused', completedItems: 5 },
    });
  });

  test('reopens at the second of the last pause', async () => {
    await startWorkout();
    await advanceSeconds(READY_SEC + 12);
    player.pause();
    await advanceSeconds(1);
    await restartPlayer({ afterMs: 29 * MS_PER_MINUTE });
    expect(getPosition()).toMatchObject({ status: 'paused', remainingSec: 18 });
  });

  test.each([
    { completedItems: 5, status: 'abandoned' },
    { completedItems: 10, status: 'completed' },
  ])('closes $completedItems of 12 as $status after 31 minutes', async (expected) => {
    await startWorkout();
    await advanceSeconds(READY_SEC + expected.completedItems * ITEM_SEC);
    await restartPlayer({ afterMs: 31 * MS_PER_MINUTE });
    expect(listEndedSessions()).toMatchObject([expected]);
  });

  test('does not reopen a session that was quit in the ready phase', async () => {
    await startWorkout();
    await player.quit();
    await restartPlayer({ afterMs: 0 });
    expect(player.store.getState().session).toBeNull();
  });
});

describe('after a failed save', () => {
  beforeEach(async () => {
    onSessionEnded.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await startWorkout();
    await advanceSeconds(READY_SEC + 470);
  });

  test('stores the same session at the next launch', async () => {
    await restartPlayer({ afterMs: 0 });
    const [unsavedSession, savedSession] = listEndedSessions();
    expect(savedSession).toEqual({ ...unsavedSession, status: 'completed' });
  });

  test('refuses to replace the unsaved session', async () => {
    await expect(startWorkout()).rejects.toThrow('could not be stored');
  });
});

test('dispose leaves no timer', async () => {
  await startWorkout();
  await player.dispose();
  expect(jest.getTimerCount()).toBe(0);
});
