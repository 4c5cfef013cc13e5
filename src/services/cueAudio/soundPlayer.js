import { createAudioPlayer } from 'expo-audio';

/** Wraps one native player of the audio file `source`. */
export function createSoundPlayer(source) {
  // Without keepAudioSessionActive, iOS cuts off speech when a sound ends.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  // The requested playback, `{ onEnd? }`, or null while the player should be silent.
  let playback = null;

  function stop() {
    if (!playback) return;
    playback.onEnd?.();
    playback = null;
    player.pause();
  }

  function startPlayer() {
    // An interruption halves the volume and does not always restore it.
    player.volume = 1;
    player.play();
  }

  async function restartPlayer() {
    const requestedPlayback = playback;
    await player.seekTo(0);
    if (playback === requestedPlayback) startPlayer();
  }

  const subscription = player.addListener('playbackStatusUpdate', ({ playing, didJustFinish }) => {
    // Both platforms restart an interrupted player after a call and on foreground.
    if (playing && !playback) player.pause();
    if (didJustFinish && !player.loop) stop();
  });

  return {
    /** Plays from the beginning, and resolves when the sound ends or is stopped. */
    playOnce() {
      stop();
      return new Promise((resolve, reject) => {
        playback = { onEnd: resolve };
        restartPlayer().catch(reject);
      });
    },

    playLoop() {
      playback = {};
      player.loop = true;
      startPlayer();
    },

    getTimeControlStatus: () => player.currentStatus.timeControlStatus,

    stop,

    release() {
      stop();
      subscription.remove();
      player.remove();
      player.release();
    },
  };
}
