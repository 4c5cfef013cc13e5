import { ignoreErrors } from '../support/ignoreErrors';
import { waitWithTimeout } from '../support/timers';
import { AUDIO_PACKS } from './soundFiles';
import { createSoundPlayer } from './soundPlayer';

// An interrupted sound never reports its end. The longest sound lasts 1.5 s.
const SOUND_TIMEOUT_MS = 2500;

/** Plays the sounds of the audio packs, with one player per loaded sound. */
export function createSounds() {
  let loadedSounds = [];

  function loadPlayer(audioPackKey, sound) {
    let entry = loadedSounds.find(
      (loaded) => loaded.audioPackKey === audioPackKey && loaded.sound === sound,
    );
    if (!entry) {
      entry = { audioPackKey, sound, player: createSoundPlayer(AUDIO_PACKS[audioPackKey][sound]) };
      loadedSounds.push(entry);
    }
    return entry.player;
  }

  return {
    loadPack(audioPackKey) {
      Object.keys(AUDIO_PACKS[audioPackKey]).forEach((sound) => loadPlayer(audioPackKey, sound));
    },

    /** Resolves when the sound ends, is stopped, fails or times out. */
    play: ignoreErrors((audioPackKey, sound) =>
      waitWithTimeout(loadPlayer(audioPackKey, sound).playOnce(), SOUND_TIMEOUT_MS),
    ),

    stopAll() {
      loadedSounds.forEach(({ player }) => player.stop());
    },

    /** Releases every player, except those of `retainedPackKey` if it is given. */
    releasePlayers({ retainedPackKey }) {
      const unusedSounds = loadedSounds.filter(
        ({ audioPackKey }) => audioPackKey !== retainedPackKey,
      );
      loadedSounds = loadedSounds.filter(({ audioPackKey }) => audioPackKey === retainedPackKey);
      unusedSounds.forEach(({ player }) => player.release());
    },
  };
}
