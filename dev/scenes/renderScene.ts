import {decodeTakeList} from '../../src/services/engine/engineCodec';
import {decodeEffectSettings} from '../../src/services/engine/settingsParameters';
import type {EngineStatus} from '../../src/types/engineStatus';
import type {Gesture} from '../../src/types/recording';
import type {EffectSettings} from '../../src/types/settings';
import {createNodeEngine} from '../engine/nodeEngine';
import type {WasmEngine} from '../engine/wasmEngine';
import type {Scene} from './scene';
import {SceneDriver} from './sceneDriver';
import type {AudioClip} from './wavCodec';

const DEFAULT_BLOCK_SIZES = [256];

export interface SceneResult {
  output: AudioClip;
  settings: EffectSettings;
  /** Host state, as base64. */
  state: string;
  takes: Gesture[];
  probes: EngineStatus[];
}

/** Renders `channels` in place and returns the status at each probe. */
function renderChannels(
  engine: WasmEngine,
  scene: Scene,
  {channels, sampleRate}: AudioClip,
): EngineStatus[] {
  const {block: blockSizes = DEFAULT_BLOCK_SIZES, events = []} = scene;
  const driver = new SceneDriver(engine, scene, sampleRate);
  const frameCount = channels[0].length;
  const probes: EngineStatus[] = [];
  let pendingProbeCount = 0;
  let blockIndex = 0;
  let blockEndFrame = 0;

  function renderUntil(endFrame: number): void {
    while (driver.frame < Math.min(endFrame, frameCount)) {
      if (driver.frame === blockEndFrame) {
        blockEndFrame += blockSizes[blockIndex++ % blockSizes.length];
      }
      const splitFrame = Math.min(endFrame, blockEndFrame);
      driver.renderBlock(
        channels.map(channel => channel.subarray(driver.frame, splitFrame)),
      );
    }
  }

  function readPendingProbes(): void {
    if (pendingProbeCount > 0) {
      renderUntil(driver.frame + 1);
    }
    for (; pendingProbeCount > 0; pendingProbeCount--) {
      probes.push(engine.readStatus());
    }
  }

  for (const event of events.filter(({frame}) => frame <= frameCount)) {
    if (event.frame > driver.frame) {
      readPendingProbes();
      renderUntil(event.frame);
    }
    driver.applyEvent(event);
    if (event.probe) {
      pendingProbeCount++;
    }
  }
  readPendingProbes();
  renderUntil(frameCount);
  return probes;
}

/** Plays `input` through `engine`. `scene.events` must be in frame order. */
export function renderScene(
  scene: Scene,
  input: AudioClip,
  engine: WasmEngine = createNodeEngine(),
): SceneResult {
  const {sampleRate, channels} = input;
  if (!engine.prepare(sampleRate, channels.length)) {
    throw new Error(
      `Unsupported audio format: sample rate ${sampleRate} Hz, ${channels.length} channels. The engine accepts 8000 to 192000 Hz, mono or stereo`,
    );
  }
  const output = {
    sampleRate,
    channels: channels.map(channel => channel.slice()),
  };
  const probes = renderChannels(engine, scene, output);
  return {
    output,
    settings: decodeEffectSettings(
      engine.readParameters(),
      engine.readSelectedRecordingId() || null,
    ),
    state: Buffer.from(engine.saveState()).toString('base64'),
    takes: decodeTakeList(engine.readTakes()).map(
      ({lengthBeats, beatMode, points}) => ({lengthBeats, beatMode, points}),
    ),
    probes,
  };
}
