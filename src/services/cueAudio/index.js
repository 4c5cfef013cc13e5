import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { ignoreErrors } from '../support/ignoreErrors';
import { waitForDuration } from '../support/timers';
import { createAndroidAudioSession } from './androidAudioSession';
import { createIosAudioSession } from './iosAudioSession';
import { createSounds } from './sounds';
import { initializeSpeech, speakText, stopSpeech } from './speech';

// A cue stays active this long after its end, so that music does not rise between countdown beeps.
const DUCKING_HOLD_MS = 900;

const createAudioSession = Platform.select({
  ios: createIosAudioSession,
  default: createAndroidAudioSession,
});

/**
 * Plays the instructor's sounds and lines. No method throws or returns a result. Each changes the
 * state below at once, and a queue applies the latest state to the native modules.
 */
export function createCueAudio() {
  let workout = null;
  let isTimerRunning = false;
  const activeCues = new Set();

  const mutex = new Mutex();
  const enqueueTask = ignoreErrors((task) => mutex.runExclusive(task));
  const sounds = createSounds();
  const audioSession = createAudioSession({
    onInterruption() {
      if (isTimerRunning) workout.onInterruption();
    },
  });

  async function updateAudioSession() {
    const isCuePlaying = activeCues.size > 0;
    if (workout || isCuePlaying) {
      await audioSession.update({ isTimerRunning, isCuePlaying });
    } else {
      await stopSpeech();
      await audioSession.release();
    }
  }

  function releaseUnusedPlayers() {
    if (activeCues.size === 0) sounds.releasePlayers({ retainedPackKey: workout?.audioPackKey });
  }

  function applyState() {
    enqueueTask(releaseUnusedPlayers);
    return enqueueTask(updateAudioSession);
  }

  function cancelCues() {
    activeCues.clear();
    enqueueTask(sounds.stopAll);
    enqueueTask(stopSpeech);
  }

  async function playSoundAndText(cue) {
    const { audioPackKey, sound, text, voice } = cue;
    const soundCompletion = sound && sounds.play(audioPackKey, sound);
    // The finish sound is long enough to mask speech.
    if (sound === 'finish') await soundCompletion;
    if (text && activeCues.has(cue)) await speakText(text, voice);
    await soundCompletion;
  }

  async function playCue(cue) {
    if (!cue.sound && !cue.text) return;
    if (cue.text || cue.sound !== 'countdown') cancelCues();
    activeCues.add(cue);
    await applyState();
    if (activeCues.has(cue)) await playSoundAndText(cue);
    if (activeCues.has(cue)) await waitForDuration(DUCKING_HOLD_MS);
    if (activeCues.delete(cue)) applyState();
  }

  return {
    prepare() {
      initializeSpeech();
    },

    /** Opens a workout with its timer paused. */
    start({ audioPackKey, onInterruption }) {
      workout = { audioPackKey, onInterruption };
      isTimerRunning = false;
      initializeSpeech();
      enqueueTask(() => sounds.loadPack(audioPackKey));
      applyState();
    },

    /** Call it each time the timer starts running, the first time too. */
    resume() {
      if (!workout) return;
      isTimerRunning = true;
      applyState();
    },

    /** `sound` and `text` are optional. Every cue but a countdown beep replaces the earlier ones. */
    play({ sound, text, voice }) {
      if (workout) playCue({ audioPackKey: workout.audioPackKey, sound, text, voice });
    },

    playSample({ audioPackKey, text, voice }) {
      playCue({ audioPackKey, sound: 'start', text, voice });
    },

    /** Stops the current cue. Interruptions are still reported. */
    silence() {
      cancelCues();
      applyState();
    },

    pause() {
      isTimerRunning = false;
      cancelCues();
      applyState();
    },

    /** Closes the workout. The native resources are released when the current cue has ended. */
    stop() {
      workout = null;
      isTimerRunning = false;
      applyState();
    },
  };
}
