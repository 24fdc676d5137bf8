import {TONE_AMPLITUDE, TONE_HZ} from './tone';

const CLOSED_GAIN = 0.05;
const OPEN_GAIN = 0.1;

export interface AudioCapture {
  samples: number[];
  sampleRate: number;
  /** The AudioContext's time at the first sample. */
  startSeconds: number;
  /** `Date.now()` when each render quantum of 128 samples was computed. */
  renderTimesMs: number[];
}

export function getPeak(samples: readonly number[]): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns the AudioContext times at which a full-depth gate on the test tone opens. */
export function findGateOnsets(capture: AudioCapture): number[] {
  const {samples, sampleRate, startSeconds} = capture;
  const windowLength = Math.ceil(sampleRate / TONE_HZ);
  const onsetTimes = [];
  let isClosed = false;
  for (let index = 0; index < samples.length; index += windowLength) {
    const peak = getPeak(samples.slice(index, index + windowLength));
    const gain = peak / TONE_AMPLITUDE;
    if (gain < CLOSED_GAIN) {
      isClosed = true;
    } else if (isClosed && gain > OPEN_GAIN) {
      isClosed = false;
      onsetTimes.push(startSeconds + index / sampleRate);
    }
  }
  return onsetTimes;
}

export function getCycleLengthsMs(capture: AudioCapture): number[] {
  const onsetTimes = findGateOnsets(capture);
  return onsetTimes
    .slice(1)
    .map((time, index) => 1000 * (time - onsetTimes[index]));
}
