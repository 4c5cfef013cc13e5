// Synthesizes assets/sounds: one audio pack per instructor, and the silent loop.
import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { AUDIO_PACKS } from './sounds/audioPacks.js';
import { createSilence, mixNotes } from './sounds/mixer.js';
import { encodeWav } from './sounds/wav.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../assets/sounds', import.meta.url));
// Speech begins together with the start and rest sounds, so a longer one would mask it.
const SOUND_DURATIONS_SEC = { countdown: 0.2, start: 0.45, rest: 0.45, finish: 1.5 };
const SILENCE_DURATION_SEC = 2;

async function writeAudioPack(audioPackKey, notesBySound) {
  const packDirectory = `${OUTPUT_DIRECTORY}/${audioPackKey}`;
  await mkdir(packDirectory, { recursive: true });
  for (const [sound, durationSec] of Object.entries(SOUND_DURATIONS_SEC)) {
    const samples = mixNotes(notesBySound[sound], durationSec);
    await writeFile(`${packDirectory}/${sound}.wav`, encodeWav(samples));
  }
}

for (const [audioPackKey, notesBySound] of Object.entries(AUDIO_PACKS)) {
  await writeAudioPack(audioPackKey, notesBySound);
}
await writeFile(`${OUTPUT_DIRECTORY}/silence.wav`, encodeWav(createSilence(SILENCE_DURATION_SEC)));
console.log(`Synthesized ${Object.keys(AUDIO_PACKS).length} audio packs`);
