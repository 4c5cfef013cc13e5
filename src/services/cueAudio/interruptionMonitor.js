import { SILENCE } from './soundFiles';
import { createSoundPlayer } from './soundPlayer';

const POLL_INTERVAL_MS = 500;

/**
 * Detects calls and other audio interruptions on iOS. expo-audio has no interruption event, but
 * the system pauses a running player, so the monitor loops silence and polls the player's status.
 */
export function createInterruptionMonitor(onInterruption) {
  let silentLoopPlayer = null;
  let intervalId = null;
  let hasStartedPlaying = false;

  function stop() {
    clearInterval(intervalId);
    intervalId = null;
    silentLoopPlayer?.stop();
  }

  function pollStatus() {
    const status = silentLoopPlayer.getTimeControlStatus();
    if (status === 'playing') hasStartedPlaying = true;
    if (status === 'paused' && hasStartedPlaying) {
      stop();
      onInterruption();
    }
  }

  return {
    start() {
      if (intervalId !== null) return;
      silentLoopPlayer ??= createSoundPlayer(SILENCE);
      silentLoopPlayer.playLoop();
      hasStartedPlaying = silentLoopPlayer.getTimeControlStatus() === 'playing';
      intervalId = setInterval(pollStatus, POLL_INTERVAL_MS);
    },

    stop,

    release() {
      stop();
      silentLoopPlayer?.release();
      silentLoopPlayer = null;
    },
  };
}
