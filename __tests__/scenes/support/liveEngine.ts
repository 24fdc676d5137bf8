import {createNodeEngine} from '../../../dev/engine/nodeEngine';
import {SAMPLE_RATE} from './sceneEvents';

/** Returns a mono engine at 48 kHz, for tests that drive it call by call. */
export function createPreparedEngine(listeners?) {
  const engine = createNodeEngine(listeners);
  engine.prepare(SAMPLE_RATE, 1);
  return engine;
}

/** Renders an input of 1 in standalone and returns the output, which is the gain. */
export function renderGains(engine, frameCount) {
  const samples = new Float32Array(frameCount).fill(1);
  engine.renderBlock([samples], [samples]);
  return samples;
}

/** Renders `frameCount` frames in standalone and returns the status. */
export function advanceEngine(engine, frameCount = 64) {
  renderGains(engine, frameCount);
  return engine.readStatus();
}
