import type {AudioClip} from '../scenes/wavCodec';
import {SeededRandom} from '../seededRandom';

export interface AudioFormat {
  sampleRate: number;
  channelCount: number;
}

export const COMMON_FORMATS: AudioFormat[] = [44100, 48000, 96000].flatMap(
  sampleRate => [1, 2].map(channelCount => ({sampleRate, channelCount})),
);

/** Every sample is 1, so the engine's output is its gain. */
export function createUnitClip(
  {sampleRate, channelCount}: AudioFormat,
  frameCount: number,
): AudioClip {
  const samples = new Float32Array(frameCount).fill(1);
  return {sampleRate, channels: Array(channelCount).fill(samples)};
}

/** Returns full-scale white noise that differs between the channels. */
export function createNoiseClip(
  {sampleRate, channelCount}: AudioFormat,
  frameCount: number,
): AudioClip {
  const random = new SeededRandom(1);
  const channels = Array.from({length: channelCount}, () =>
    new Float32Array(frameCount).map(() => random.drawNumber(-1, 1)),
  );
  return {sampleRate, channels};
}

/** Returns NaN if any sample is NaN. */
export function getPeak({channels}: AudioClip): number {
  let peak = 0;
  for (const samples of channels) {
    for (let frame = 0; frame < samples.length; frame++) {
      peak = Math.max(peak, Math.abs(samples[frame]));
    }
  }
  return peak;
}

/** Returns the largest difference between two clips' samples from `startFrame` on. */
export function getPeakDifference(
  first: AudioClip,
  second: AudioClip,
  startFrame = 0,
): number {
  let peak = 0;
  for (const [channel, samples] of first.channels.entries()) {
    const otherSamples = second.channels[channel];
    for (let frame = startFrame; frame < samples.length; frame++) {
      peak = Math.max(peak, Math.abs(samples[frame] - otherSamples[frame]));
    }
  }
  return peak;
}
