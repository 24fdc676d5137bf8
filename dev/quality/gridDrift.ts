import {renderScene} from '../scenes/renderScene';
import {getCycleSeconds, getDivisionX} from './referenceFormulas';
import {createUnitClip} from './signals';

const BPM = 133.7;
const DIVISION = '1/16T';
const DURATION_SECONDS = 600;
const RISE_FALL = 0.1;

export type ClockSource = 'host' | 'standalone';

/** Returns how many frames a held gate is off the grid after ten minutes. */
export function measureGridDrift(
  clock: ClockSource,
  sampleRate: number,
): number {
  const cycleFrames = getCycleSeconds(DIVISION, BPM) * sampleRate;
  const lineFrame =
    Math.ceil((DURATION_SECONDS * sampleRate) / cycleFrames) * cycleFrames;
  const riseFrames = RISE_FALL * cycleFrames;
  const midRiseFrame = Math.round(lineFrame + riseFrames / 2);
  const {output} = renderScene(
    {
      block: [1024],
      settings: {fxMode: 'gate', riseFall: RISE_FALL, standaloneBpm: BPM},
      host: clock === 'host' ? {bpm: BPM} : undefined,
      events: [{frame: 0, touch: {x: getDivisionX(DIVISION), y: 1}}],
    },
    createUnitClip({sampleRate, channelCount: 1}, midRiseFrame + 1),
  );
  // The rise is linear, so one gain on it locates the cycle's start between samples.
  const cycleStartFrame =
    midRiseFrame - output.channels[0][midRiseFrame] * riseFrames;
  return Math.abs(cycleStartFrame - lineFrame);
}
