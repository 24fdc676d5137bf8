import {FX_MODES} from '../../src/types/settings';
import type {EffectSettings} from '../../src/types/settings';
import {renderScene} from '../scenes/renderScene';
import {
  getCycleSeconds,
  getDivisionX,
  getReferenceGain,
} from './referenceFormulas';
import type {Division} from './referenceFormulas';
import {createUnitClip} from './signals';
import type {AudioFormat} from './signals';

/** No cycle at this tempo is a whole number of frames. */
const BPM = 133.7;
const CYCLE_COUNT = 2.5;
const ENGAGE_FADE_SECONDS = 0.005;

const CURVES = [-1, -0.61, 0, 0.37, 1];
const RISE_FALL_RATIOS = [0, 0.1, 0.5, 0.83, 1];

export interface GainCase
  extends Pick<EffectSettings, 'fxMode' | 'riseFall' | 'curve' | 'intensity'> {
  division: Division;
  y: number;
}

/** Returns the largest error of a held pad's gain, except on the samples beside a wrap. */
export function measureGainError(
  {division, y, ...settings}: GainCase,
  format: AudioFormat,
): number {
  const cycleFrames = getCycleSeconds(division, BPM) * format.sampleRate;
  const frameCount = Math.ceil(CYCLE_COUNT * cycleFrames);
  const {output} = renderScene(
    {
      settings: {...settings, standaloneBpm: BPM},
      // A roll needs two cycles of input behind it: the slice, and its seam's lead-in.
      events: [
        {
          frame: Math.floor(1.5 * cycleFrames),
          touch: {x: getDivisionX(division), y},
        },
      ],
    },
    createUnitClip(format, Math.ceil(2 * cycleFrames) + frameCount),
  );

  const shape = {...settings, depth: y * settings.intensity};
  const startFrame =
    Math.ceil(2 * cycleFrames + ENGAGE_FADE_SECONDS * format.sampleRate) + 1;
  let maxError = 0;
  for (let frame = startFrame; frame < output.channels[0].length; frame++) {
    const offset = frame % cycleFrames;
    if (offset >= 1 && offset < cycleFrames - 1) {
      const expectedGain = getReferenceGain(offset / cycleFrames, shape);
      for (const gains of output.channels) {
        maxError = Math.max(maxError, Math.abs(gains[frame] - expectedGain));
      }
    }
  }
  return maxError;
}

/** Returns the largest gain error over both modes and a grid of curves and ratios. */
export function measureWorstGainError(format: AudioFormat): number {
  const errors = FX_MODES.flatMap(fxMode =>
    CURVES.flatMap(curve =>
      RISE_FALL_RATIOS.map(riseFall =>
        measureGainError(
          {fxMode, curve, riseFall, intensity: 1, division: '1/16', y: 1},
          format,
        ),
      ),
    ),
  );
  return Math.max(...errors);
}
