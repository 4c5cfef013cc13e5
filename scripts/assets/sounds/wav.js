import { Buffer } from 'node:buffer';

export const SAMPLE_RATE = 16000;
const HEADER_SIZE = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32767;

/** Encodes `samples`, each from -1 to 1, as a mono 16-bit PCM WAV file. */
export function encodeWav(samples) {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_SIZE + dataSize);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) => {
    file.writeInt16LE(
      Math.round(sample * MAX_SAMPLE_VALUE),
      HEADER_SIZE + index * BYTES_PER_SAMPLE,
    );
  });
  return file;
}
