import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { createCueAudio } from '.';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
// Jest resolves every audio file to the same value.
jest.mock('./soundFiles', () => ({
  SILENCE: 'silence',
  AUDIO_PACKS: {
    robot: { countdown: 'robot/countdown', start: 'robot/start', finish: 'robot/finish' },
    yogi: { start: 'yogi/start' },
  },
}));

const voice = { rate: 1.1, pitch: 0.8 };
let cueAudio;
let onInterruption;
let players;
let utterances;

function createNativePlayer(source) {
  let statusListener;
  const player = {
    source,
    isPlaying: false,
    get currentStatus() {
      return { timeControlStatus: player.isPlaying ? 'playing' : 'paused' };
    },
    addListener(_eventName, listener) {
      statusListener = listener;
      return { remove: jest.fn() };
    },
    emitStatus(status) {
      player.isPlaying = status.playing;
      statusListener(status);
    },
    play: jest.fn(() => player.emitStatus({ playing: true })),
    pause: () => player.emitStatus({ playing: false }),
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: () => players.delete(source),
  };
  players.set(source, player);
  return player;
}

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const listQueuedTexts = () => utterances.map(({ text }) => text);
const finishSpeech = () => utterances.shift().onDone();
const finishSound = (source) =>
  players.get(source).emitStatus({ playing: false, didJustFinish: true });

function isDuckingOthers() {
  const isDuckingMode = setAudioModeAsync.mock.lastCall?.[0].interruptionMode === 'duckOthers';
  return isDuckingMode && [...players.values()].some(({ isPlaying }) => isPlaying);
}

function startWorkout(audioPackKey = 'robot') {
  cueAudio.start({ audioPackKey, onInterruption });
  cueAudio.resume();
}

async function playCue(cue) {
  cueAudio.play({ voice, ...cue });
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  players = new Map();
  utterances = [];
  createAudioPlayer.mockImplementation(createNativePlayer);
  Speech.speak.mockImplementation((text, options) => utterances.push({ text, ...options }));
  Speech.stop.mockImplementation(async () =>
    utterances.splice(0).forEach(({ onStopped }) => onStopped()),
  );
  onInterruption = jest.fn();
  cueAudio = createCueAudio();
});

afterEach(() => jest.clearAllTimers());

describe('during a workout', () => {
  beforeEach(async () => {
    startWorkout();
    await advanceTime();
  });

  test('speaks English with the rate and pitch of the voice', async () => {
    await playCue({ text: 'Squats' });
    const language = Platform.select({ ios: 'en-US', android: 'en' });
    expect(utterances).toMatchObject([{ text: 'Squats', language, ...voice }]);
  });

  test('a new line replaces the current one', async () => {
    await playCue({ text: 'Squats' });
    await playCue({ text: 'Rest' });
    expect(listQueuedTexts()).toEqual(['Rest']);
  });

  test('speaks only the last of two lines requested in one tick', async () => {
    cueAudio.play({ text: 'Squats', voice });
    await playCue({ text: 'Rest' });
    expect(Speech.speak.mock.calls).toEqual([['Rest', expect.anything()]]);
  });

  test('a start sound stops speech', async () => {
    await playCue({ text: 'Rest' });
    await playCue({ sound: 'start' });
    expect(listQueuedTexts()).toEqual([]);
  });

  test('a countdown beep does not stop speech', async () => {
    await playCue({ text: 'Rest' });
    await playCue({ sound: 'countdown' });
    expect(listQueuedTexts()).toEqual(['Rest']);
  });

  test('a sound does not start when pause is called during its seek', async () => {
    const player = players.get('robot/start');
    player.seekTo.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 50)));
    await playCue({ sound: 'start' });
    cueAudio.pause();
    await advanceTime(50);
    expect(player.play).not.toHaveBeenCalled();
  });

  test.each(['silence', 'pause'])('%s stops the current cue', async (method) => {
    await playCue({ sound: 'start', text: 'Squats' });
    cueAudio[method]();
    await advanceTime();
    expect(listQueuedTexts()).toEqual([]);
    expect(players.get('robot/start').isPlaying).toBe(false);
  });

  test('a cue requested right after silence plays', async () => {
    cueAudio.silence();
    await playCue({ text: 'Rest' });
    expect(listQueuedTexts()).toEqual(['Rest']);
  });

  test('pauses a player that the system restarts while the workout is paused', async () => {
    await playCue({ text: 'Squats' });
    cueAudio.pause();
    await advanceTime();
    players.get('silence').emitStatus({ playing: true });
    expect(players.get('silence').isPlaying).toBe(false);
  });

  test('ducks other apps during a line', async () => {
    await playCue({ text: 'Squats' });
    await advanceTime(3000);
    expect(isDuckingOthers()).toBe(true);
  });

  test('keeps ducking between countdown beeps', async () => {
    await playCue({ sound: 'countdown' });
    await advanceTime(200);
    finishSound('robot/countdown');
    await advanceTime(800);
    expect(isDuckingOthers()).toBe(true);
  });

  test('stops ducking within a second of the end of a line', async () => {
    await playCue({ text: 'Squats' });
    finishSpeech();
    await advanceTime(1000);
    expect(isDuckingOthers()).toBe(false);
  });

  test('stops ducking when speech never reports completion', async () => {
    await playCue({ text: 'Squats' });
    await advanceTime(8000);
    expect(isDuckingOthers()).toBe(false);
  });

  test('speaks when the sound throws', async () => {
    players.get('robot/start').play.mockImplementation(() => {
      throw new Error('Session activation failed');
    });
    await playCue({ sound: 'start', text: 'Squats' });
    expect(listQueuedTexts()).toEqual(['Squats']);
  });

  test('speaks when setting the audio mode rejects', async () => {
    setAudioModeAsync.mockRejectedValue(new Error('Audio session is busy'));
    await playCue({ text: 'Squats' });
    expect(listQueuedTexts()).toEqual(['Squats']);
  });

  test('plays the sound when Speech.stop never settles', async () => {
    Speech.stop.mockReturnValue(new Promise(() => {}));
    await playCue({ sound: 'start' });
    await advanceTime(500);
    expect(players.get('robot/start').isPlaying).toBe(true);
  });

  test('a sample leaves the audio pack of the workout in place', async () => {
    cueAudio.playSample({ audioPackKey: 'yogi', text: 'Breathe', voice });
    await advanceTime(10000);
    await playCue({ sound: 'start' });
    expect(players.get('robot/start').isPlaying).toBe(true);
  });

  test('ignores a cue requested after stop', async () => {
    cueAudio.stop();
    await playCue({ text: 'Squats' });
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'ios') {
    test('reports an interruption once when the system pauses the silent loop', async () => {
      players.get('silence').isPlaying = false;
      await advanceTime(2000);
      expect(onInterruption).toHaveBeenCalledTimes(1);
    });

    test('still reports an interruption after silence', async () => {
      cueAudio.silence();
      await advanceTime();
      players.get('silence').isPlaying = false;
      await advanceTime(500);
      expect(onInterruption).toHaveBeenCalledTimes(1);
    });

    test('reports an interruption after a pause and a resume', async () => {
      cueAudio.pause();
      await advanceTime();
      cueAudio.resume();
      await advanceTime();
      players.get('silence').isPlaying = false;
      await advanceTime(500);
      expect(onInterruption).toHaveBeenCalledTimes(1);
    });

    test('does not report a requested pause as an interruption', async () => {
      cueAudio.pause();
      await advanceTime(2000);
      expect(onInterruption).not.toHaveBeenCalled();
    });

    test('deactivates the audio session on pause', async () => {
      cueAudio.pause();
      await advanceTime();
      expect(setIsAudioActiveAsync.mock.calls).toEqual([[false]]);
    });
  }

  if (Platform.OS === 'android') {
    test('sets the audio mode once per workout', async () => {
      await playCue({ text: 'Squats' });
      cueAudio.pause();
      await advanceTime();
      cueAudio.resume();
      await playCue({ text: 'Rest' });
      expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
    });

    test('does not disable playback on stop', async () => {
      cueAudio.stop();
      await advanceTime();
      expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
    });
  }
});

describe('when stop follows the finish cue in one tick', () => {
  beforeEach(async () => {
    startWorkout();
    cueAudio.play({ sound: 'finish', text: 'Done', voice });
    cueAudio.stop();
    await advanceTime();
  });

  test('speaks the line after the finish sound', async () => {
    expect(listQueuedTexts()).toEqual([]);
    finishSound('robot/finish');
    await advanceTime();
    expect(listQueuedTexts()).toEqual(['Done']);
  });

  test('releases every player after the cue', async () => {
    finishSound('robot/finish');
    await advanceTime();
    finishSpeech();
    await advanceTime(1000);
    expect(players.size).toBe(0);
  });

  test('releases every player when the cue never reports completion', async () => {
    await advanceTime(11000);
    expect(players.size).toBe(0);
  });

  test('a workout started meanwhile can play after the timeout', async () => {
    startWorkout('yogi');
    await advanceTime(11000);
    await playCue({ sound: 'start' });
    expect(players.get('yogi/start').isPlaying).toBe(true);
  });
});

test('a cue requested in the tick of start waits for the audio mode', async () => {
  setAudioModeAsync.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 50)));
  startWorkout();
  await playCue({ text: 'Get ready' });
  expect(listQueuedTexts()).toEqual([]);
  await advanceTime(50);
  expect(listQueuedTexts()).toEqual(['Get ready']);
});

describe('a sample outside a workout', () => {
  beforeEach(async () => {
    cueAudio.playSample({ audioPackKey: 'yogi', text: 'Breathe', voice });
    await advanceTime();
  });

  test('plays the start sound and the line', () => {
    expect(players.get('yogi/start').isPlaying).toBe(true);
    expect(listQueuedTexts()).toEqual(['Breathe']);
  });

  test('plays with the silent switch on', () => {
    expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ playsInSilentMode: true }]);
  });

  test('leaves no player or timer behind', async () => {
    await advanceTime(8000);
    expect(players.size).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});
