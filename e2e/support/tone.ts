import {WaveFile} from 'wavefile';

export const TONE_AMPLITUDE = 0.5;
export const TONE_HZ = 1000;

const SAMPLE_RATE = 44100;
const DURATION_SECONDS = 2;

/** Returns a WAV file of a constant sine that loops without a seam. */
export function createToneFile(): Buffer {
  const samples = Int16Array.from(
    {length: SAMPLE_RATE * DURATION_SECONDS},
    (_, index) =>
      TONE_AMPLITUDE *
      2 ** 15 *
      Math.sin((2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE),
  );
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '16', samples);
  return Buffer.from(file.toBuffer());
}
