import {getReferenceGain} from '../../../dev/quality/referenceFormulas';
import {renderScene} from '../../../dev/scenes/renderScene';
import {getPadState} from '../../../dev/scenes/sceneReport';
import {BAR, BEAT, FADE, SAMPLE_RATE} from './sceneEvents';

const FRAME_SCALE = 2 ** 21;
const frameRamp = new Float32Array(FRAME_SCALE).map(
  (_, frame) => frame / FRAME_SCALE,
);
const ones = new Float32Array(FRAME_SCALE).fill(1);

/**
 * Renders an input whose left channel is its own frame index and whose right is
 * 1. The right output is then the gain, and left / right is the frame being read.
 */
function renderTracer(scene, frameCount) {
  const events = [...(scene.events ?? [])].sort((a, b) => a.frame - b.frame);
  const channels = [frameRamp, ones].map(samples =>
    samples.subarray(0, frameCount),
  );
  return renderScene(
    {block: [1024], ...scene, events},
    {sampleRate: SAMPLE_RATE, channels},
  );
}

/** Renders `scene`, whose events may be in any order, for queries by frame. */
export function traceScene(scene, frameCount = 4 * BAR) {
  const result = renderTracer(scene, frameCount);
  const [scaledFrames, gains] = result.output.channels;

  /** During a crossfade this is the weighted mean of the read points. */
  const getMeanReadFrame = frame =>
    (scaledFrames[frame] / gains[frame]) * FRAME_SCALE;

  /** Returns the engine's status merged with the PadState, for ascending `frames`. */
  function getStatuses(frames) {
    const events = [
      ...(scene.events ?? []),
      ...frames.map(frame => ({frame, probe: true})),
    ];
    const {probes} = renderTracer({...scene, events}, frames.at(-1) + 1);
    return probes.map(status => ({...status, ...getPadState(status)}));
  }

  return {
    ...result,
    getGain: frame => gains[frame],
    getMeanReadFrame,
    getReadFrame: frame => Math.round(getMeanReadFrame(frame)),
    getStatuses,
    getStatus: frame => getStatuses([frame])[0],
  };
}

/** Returns the expected gain at the default ratio and curve. */
export const getDefaultGain = (phase, depth = 1) =>
  getReferenceGain(phase, {riseFall: 0.1, curve: 0, depth});

export const listRange = (startFrame, endFrame, step = 1) =>
  Array.from(
    {length: Math.ceil((endFrame - startFrame) / step)},
    (_, index) => startFrame + index * step,
  );

/** Asserts that status field `key` is `before` on the previous frame and `after` on `frame`. */
export function expectChangeAt(trace, frame, key, [before, after]) {
  const values = trace
    .getStatuses([frame - 1, frame])
    .map(status => status[key]);
  expect(values).toEqual([before, after]);
}

export const expectEngageAt = (trace, frame) =>
  expectChangeAt(trace, frame, 'engaged', [false, true]);
export const expectReleaseAt = (trace, frame) =>
  expectChangeAt(trace, frame, 'engaged', [true, false]);

/** Asserts that each frame in [startFrame, endFrame) reads `getExpectedFrame(frame)`. */
export function expectReadFrames(
  trace,
  [startFrame, endFrame],
  getExpectedFrame,
) {
  const firstMismatch = listRange(startFrame, endFrame)
    .map(frame => ({
      frame,
      actual: trace.getReadFrame(frame),
      expected: getExpectedFrame(frame),
    }))
    .find(({actual, expected}) => actual !== expected);
  expect(firstMismatch).toBeUndefined();
}

export function expectPhases(trace, phasesByFrame) {
  const statuses = trace.getStatuses(Object.keys(phasesByFrame).map(Number));
  expect(statuses.map(({phase}) => phase)).toEqual(
    Object.values(phasesByFrame).map(phase => expect.closeTo(phase, 6)),
  );
}

/** Asserts that the beat from `startFrame` passes live, and that the next beat repeats it. */
export function expectLiveFirstCycle(trace, startFrame) {
  const wrapFrame = startFrame + BEAT;
  expectReadFrames(
    trace,
    [startFrame + FADE, wrapFrame - FADE],
    frame => frame,
  );
  expectReadFrames(
    trace,
    [wrapFrame + FADE, wrapFrame + BEAT - FADE],
    frame => frame - BEAT,
  );
}
