import {renderScene} from '../scenes/renderScene';
import type {Scene} from '../scenes/scene';
import type {AudioClip} from '../scenes/wavCodec';
import {SeededRandom} from '../seededRandom';
import {createRandomScene} from './randomScene';
import type {RandomSceneOptions} from './randomScene';
import {getDivisionX} from './referenceFormulas';
import {getPeak} from './signals';

const SAMPLE_RATE = 48000;
const FRAME_COUNT = 6 * SAMPLE_RATE;
const SINE_HZ = 110;
const SINE_AMPLITUDE = 0.5;
const SINE_ONSET_FRAMES = 0.05 * SAMPLE_RATE;
const CUTOFF_HZ = 5000;
const FILTER_ORDER = 4;

/** Inaudible as depth, yet above 0, so that the top of the pad still reverses. */
export const NEGLIGIBLE_INTENSITY = 1e-6;

// The sine fades in: an abrupt onset is itself a click, and a roll would repeat it.
const sine = new Float32Array(FRAME_COUNT).map((_, frame) => {
  const onset = Math.sin(
    (Math.PI / 2) * Math.min(1, frame / SINE_ONSET_FRAMES),
  );
  const angle = (2 * Math.PI * SINE_HZ * frame) / SAMPLE_RATE;
  return SINE_AMPLITUDE * onset ** 2 * Math.sin(angle);
});

function applyHighPassBiquad(samples: Float64Array, quality: number): void {
  const warped = Math.tan((Math.PI * CUTOFF_HZ) / SAMPLE_RATE);
  const b0 = 1 / (1 + warped / quality + warped ** 2);
  const a1 = 2 * (warped ** 2 - 1) * b0;
  const a2 = (1 - warped / quality + warped ** 2) * b0;
  let state1 = 0;
  let state2 = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    const scaledInput = b0 * samples[frame];
    const output = scaledInput + state1;
    state1 = state2 - 2 * scaledInput - a1 * output;
    state2 = scaledInput - a2 * output;
    samples[frame] = output;
  }
}

function applyButterworthHighPass(samples: Float64Array): void {
  for (let pole = 1; pole < FILTER_ORDER; pole += 2) {
    const poleAngle = (Math.PI * pole) / (2 * FILTER_ORDER);
    applyHighPassBiquad(samples, 1 / (2 * Math.cos(poleAngle)));
  }
}

/** Returns the part above 5 kHz of the output of `scene` on a 110 Hz sine. */
function renderClickResidual(scene: Scene): AudioClip {
  const {output} = renderScene(scene, {
    sampleRate: SAMPLE_RATE,
    channels: [sine],
  });
  const residual = new Float64Array(output.channels[0]);
  // Filtering in both directions gives zero phase, so a click's peak is not smeared.
  applyButterworthHighPass(residual);
  applyButterworthHighPass(residual.reverse());
  return {...output, channels: [new Float32Array(residual.reverse())]};
}

/** Returns the peak above 5 kHz, in dBFS, in the first 6 s of `scene` at 48 kHz. */
export function measureClickLevel(scene: Scene): number {
  return 20 * Math.log10(getPeak(renderClickResidual(scene)));
}

/** Returns the click level of a random scene at depth 0. */
export function measureRandomSceneClickLevel(
  seed: number,
  options: Omit<RandomSceneOptions, 'maxIntensity'>,
): number {
  return measureClickLevel(
    createRandomScene(seed, FRAME_COUNT, {
      ...options,
      maxIntensity: NEGLIGIBLE_INTENSITY,
    }),
  );
}

/** Returns the click level of a full-depth 1/8 gate that is engaged, retriggered and released. */
export function measureGateClickLevel(seed: number): number {
  const random = new SeededRandom(seed);
  const eighth = {x: getDivisionX('1/8'), y: 1};
  const quarter = {x: getDivisionX('1/4'), y: 1};
  const touches = [eighth, null, quarter, eighth, null];
  const events = Array.from({length: 18}, (_, index) => ({
    frame: Math.floor(((index + random.drawNumber()) * SAMPLE_RATE) / 3),
    touch: touches[index % touches.length],
  }));
  return measureClickLevel({
    settings: {fxMode: 'gate', retrigger: true, quantize: random.drawBoolean()},
    events,
  });
}
