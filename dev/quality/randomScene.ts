import {
  BEAT_MODES,
  CAPTURE_MODES,
  FX_MODES,
  REVERSE_MODES,
} from '../../src/types/settings';
import type {EffectSettings} from '../../src/types/settings';
import type {
  Scene,
  SceneActions,
  SceneEvent,
  SceneRecording,
} from '../scenes/scene';
import {SeededRandom} from '../seededRandom';

export interface RandomSceneOptions {
  /** The number of zones, from the left, that are played; 9 excludes 1/64. */
  zoneCount: number;
  maxIntensity: number;
  hasFeelOptions: boolean;
}

type Actions = Partial<SceneActions>;
type Settings = Partial<EffectSettings>;

const RECALL_NOTE = 36;
const LOW_HIGHLIGHT_NOTE = 60;
const NOTE_ON = 0x90;
const ALL_NOTES_OFF = [0xb0, 123, 0];
const ALL_SOUND_OFF = [0xb0, 120, 0];

/** Upper bounds of the gap between events: on one frame, within a fade, and far apart. */
const MAX_GAP_FRAMES = [0, 300, 3000, 20000];

class SceneGenerator {
  private readonly random: SeededRandom;
  private readonly options: RandomSceneOptions;
  private readonly hasHost: boolean;

  constructor(seed: number, options: RandomSceneOptions) {
    this.random = new SeededRandom(seed);
    this.options = options;
    this.hasHost = this.random.drawBoolean();
  }

  drawScene(frameCount: number): Scene {
    const {random} = this;
    const settings: Settings = Object.assign({}, ...this.drawSettingChanges());
    const recording = this.drawRecording();
    const host = {
      bpm: random.drawNumber(40, 300),
      beat: random.drawNumber(-4, 64),
      beatsPerBar: random.drawItem([4, 4, 3, 3.5]),
    };
    const events: SceneEvent[] = [];
    for (
      let frame = 0;
      frame < frameCount;
      frame += random.drawInteger(0, random.drawItem(MAX_GAP_FRAMES))
    ) {
      events.push({frame, ...this.drawAction()});
    }
    return {
      settings: {...settings, selectedRecordingId: recording.id},
      recordings: [recording],
      host: this.hasHost ? host : undefined,
      events,
    };
  }

  private drawPosition(): {x: number; y: number} {
    return {
      x: this.random.drawNumber(0, this.options.zoneCount / 10),
      y: this.random.drawNumber(this.random.drawItem([0, 0.7]), 1),
    };
  }

  /** Returns one change for each setting. */
  private drawSettingChanges(): Settings[] {
    const {random, options} = this;
    const changes: Settings[] = [
      {fxMode: random.drawItem([...FX_MODES, 'roll'])},
      {beatMode: random.drawItem([...BEAT_MODES, 'beat'])},
      {quantize: random.drawBoolean()},
      {latch: random.drawBoolean(0.3)},
      {retrigger: random.drawBoolean()},
      {riseFall: random.drawNumber()},
      {curve: random.drawNumber(-1, 1)},
      {intensity: random.drawNumber(0, options.maxIntensity)},
      {minHz: random.drawNumber(0.1, 8)},
      {maxHz: random.drawNumber(4, 40)},
      {standaloneBpm: random.drawNumber(40, 300)},
    ];
    const feelChanges: Settings[] = [
      {catchLate: random.drawBoolean()},
      {releaseOnGrid: random.drawBoolean()},
      {capture: random.drawItem(CAPTURE_MODES)},
      {reverse: random.drawItem(REVERSE_MODES)},
      {mix: random.drawItem([1, random.drawNumber()])},
    ];
    return options.hasFeelOptions ? [...changes, ...feelChanges] : changes;
  }

  private drawRecording(): SceneRecording {
    const {random} = this;
    const times = Array.from({length: 12}, () => random.drawNumber(0, 4));
    return {
      id: '00000000-0000-4000-8000-000000000000',
      name: 'Random',
      lengthBeats: 4,
      beatMode: random.drawItem(BEAT_MODES),
      midiNote: RECALL_NOTE,
      midiChannel: 1,
      points: [0, ...times.sort((a, b) => a - b)].map(tBeats => ({
        tBeats,
        ...this.drawPosition(),
        touching: random.drawBoolean(0.8),
      })),
    };
  }

  private drawAction(): Actions {
    const {random} = this;
    const note =
      LOW_HIGHLIGHT_NOTE + random.drawInteger(0, this.options.zoneCount - 1);
    const touch = {touch: this.drawPosition()};
    const settings = {settings: random.drawItem(this.drawSettingChanges())};
    return random.drawItem([
      touch,
      touch,
      touch,
      {touch: null},
      {touch: null},
      settings,
      settings,
      {midi: [NOTE_ON, note, random.drawInteger(1, 127)]},
      {midi: ALL_NOTES_OFF},
      this.drawTransportAction(),
    ]);
  }

  private drawTransportAction(): Actions {
    const {random} = this;
    const isBypassed = random.drawBoolean(0.3);
    const actions: Actions[] = [
      {play: random.drawBoolean()},
      {midi: [NOTE_ON, RECALL_NOTE, 100]},
      {midi: ALL_SOUND_OFF},
      {call: engine => engine.setBypassed(isBypassed)},
    ];
    const hostActions: Actions[] = [
      {host: {beat: random.drawNumber(-4, 64)}},
      {host: {beat: random.drawInteger(0, 16)}},
      {host: {bpm: random.drawNumber(40, 300)}},
      {host: {playing: random.drawBoolean(0.6)}},
    ];
    return random.drawItem(
      this.hasHost ? [...actions, ...hostActions] : actions,
    );
  }
}

/** Returns a dense performance of touches, notes, settings, playback and host changes. */
export function createRandomScene(
  seed: number,
  frameCount: number,
  options: Partial<RandomSceneOptions> = {},
): Scene {
  const generator = new SceneGenerator(seed, {
    zoneCount: 10,
    maxIntensity: 1,
    hasFeelOptions: true,
    ...options,
  });
  return generator.drawScene(frameCount);
}

export interface WorstCase {
  value: number;
  seed: number;
}

/** Returns the largest result of `measure` over seeds 1 to `seedCount`; NaN counts as largest. */
export function findWorstCase(
  seedCount: number,
  measure: (seed: number) => number,
): WorstCase {
  let worstCase = {value: -Infinity, seed: 0};
  for (let seed = 1; seed <= seedCount; seed++) {
    const value = measure(seed);
    if (value > worstCase.value || Number.isNaN(value)) {
      worstCase = {value, seed};
    }
  }
  return worstCase;
}
