import { setInterruptionMode } from './audioMode';
import { SILENCE } from './soundFiles';
import { createSoundPlayer } from './soundPlayer';

/**
 * Ducks other apps' audio during a cue. Speech requests no audio focus, so a silent loop holds it.
 * It reports no interruptions: a call pauses the workout through AppState.
 */
export function createAndroidAudioSession() {
  let silentLoopPlayer = null;
  let isModeSet = false;

  return {
    async update({ isCuePlaying }) {
      if (!isCuePlaying) {
        silentLoopPlayer?.stop();
        return;
      }
      // Setting the mode also turns the speakerphone on, so it happens once per workout.
      if (!isModeSet) {
        await setInterruptionMode('duckOthers');
        isModeSet = true;
      }
      silentLoopPlayer ??= createSoundPlayer(SILENCE);
      silentLoopPlayer.playLoop();
    },

    async release() {
      isModeSet = false;
      silentLoopPlayer?.release();
      silentLoopPlayer = null;
    },
  };
}
