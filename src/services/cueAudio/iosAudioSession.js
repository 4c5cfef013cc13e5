import { setIsAudioActiveAsync } from 'expo-audio';
import { setInterruptionMode } from './audioMode';
import { createInterruptionMonitor } from './interruptionMonitor';

/** Ducks other apps' audio during a cue, and reports interruptions while the timer runs. */
export function createIosAudioSession({ onInterruption }) {
  const interruptionMonitor = createInterruptionMonitor(onInterruption);
  let currentMode = null;
  let isActive = false;

  async function applyMode(mode) {
    if (mode === currentMode) return;
    await setInterruptionMode(mode);
    currentMode = mode;
  }

  async function deactivate() {
    if (!isActive) return;
    // expo-audio reactivates the session after a call, which must not duck other apps.
    await applyMode('mixWithOthers');
    await setIsAudioActiveAsync(false);
    isActive = false;
  }

  return {
    async update({ isTimerRunning, isCuePlaying }) {
      if (!isTimerRunning) interruptionMonitor.stop();
      if (!isTimerRunning && !isCuePlaying) {
        await deactivate();
        return;
      }
      // Playback activates the session, so the mode comes first: the default one stops other apps.
      isActive = true;
      await applyMode(isCuePlaying ? 'duckOthers' : 'mixWithOthers');
      if (isTimerRunning) interruptionMonitor.start();
    },

    async release() {
      interruptionMonitor.release();
      await deactivate();
    },
  };
}
