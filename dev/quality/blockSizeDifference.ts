import {renderScene} from '../scenes/renderScene';
import {createRandomScene} from './randomScene';
import {createNoiseClip, getPeakDifference} from './signals';

const FRAME_COUNT = 96000;
const noise = createNoiseClip(
  {sampleRate: 48000, channelCount: 1},
  FRAME_COUNT,
);

/** Returns how far a random scene's output with `blockSizes` is from its output with 256. */
export function measureBlockSizeDifference(
  seed: number,
  blockSizes: number[],
): number {
  const scene = createRandomScene(seed, FRAME_COUNT);
  return getPeakDifference(
    renderScene({...scene, block: [256]}, noise).output,
    renderScene({...scene, block: blockSizes}, noise).output,
  );
}
