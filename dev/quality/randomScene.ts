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
import {SceneTransport} from '../scenes/sceneTransport';
import {SeededRandom} from '../seededRandom';

export interface RandomSceneOptions {
  /** The number of zones, from the left, that are played; 9 excludes 1/64. */
  zoneCount: number;
  maxIntensity: number;
  hasFeelOptions: boolean;
}

type Actions = Partial<SceneActions>;
type Settings = Partial<EffectSettings>;

const SAMPLE_RATE = 48000;
const MAX_JITTER_SECONDS = 0.0009;
const RECALL_NOTE = 36;
const LOW_HIGHLIGHT_NOTE = 60;
const NOTE_ON = 0x90;
const ALL_NOTES_OFF = [0xb0, 123, 0];
const ALL_SOUND_OFF = [0xb0, 120, 0];

/** Upper bounds of the gap between events: on one frame, within a fade, and far apart. */
const MAX_GAP_FRAMES = [0, 300, 3000, 20000];

/** At these tempos a beat is a multiple of ALIGNED_GAP_FRAMES. */
const ALIGNED_BPMS = [40, 60, 120, 240];
const ALIGNED_GAP_FRAMES = 3000;

class SceneGenerator {
  private readonly random: SeededRandom;
  private readonly options: RandomSceneOptions;
  /** Puts many events on the very sample of a line, where rounding decides the order. */
  private readonly isGridAligned: boolean;
  private readonly host: Scene['host'];
  private readonly transport: SceneTransport;

  constructor(seed: number, options: RandomSceneOptions) {
    this.random = new SeededRandom(seed);
    this.options = options;
    this.isGridAligned = this.random.drawBoolean(0.3);
    const host = {
      bpm: this.drawBpm(),
      beat: this.drawBeat(),
      beatsPerBar: this.random.drawItem([4, 4, 3, 3.5]),
    };
    this.host = this.random.drawItem([host, undefined]);
    this.transport = new SceneTransport(host, SAMPLE_RATE);
  }

  drawScene(frameCount: number): Scene {
    const settings: Settings = Object.assign({}, ...this.drawSettingChanges());
    const recording = this.drawRecording();
    const events: SceneEvent[] = [];
    for (let frame = 0; frame < frameCount; frame += this.drawGapFrames()) {
      const action = this.drawAction(frame);
      if (action.host) {
        this.transport.applyChanges(frame, action.host);
      }
      events.push({frame, ...action});
    }
    return {
      settings: {...settings, selectedRecordingId: recording.id},
      recordings: [recording],
      host: this.host,
      events,
    };
  }

  private drawBpm(): number {
    return this.isGridAligned
      ? this.random.drawItem(ALIGNED_BPMS)
      : this.random.drawNumber(40, 300);
  }

  private drawBeat(): number {
    const beat = this.random.drawNumber(-4, 64);
    return this.isGridAligned ? Math.round(beat) : beat;
  }

  private drawGapFrames(): number {
    const {random} = this;
    return this.isGridAligned
      ? random.drawInteger(0, 2) * ALIGNED_GAP_FRAMES
      : random.drawInteger(0, random.drawItem(MAX_GAP_FRAMES));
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
      {standaloneBpm: this.drawBpm()},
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

  private drawAction(frame: number): Actions {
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
      this.drawControlAction(),
      this.host ? this.drawHostAction(frame) : this.drawStandaloneAction(),
    ]);
  }

  private drawControlAction(): Actions {
    const isOn = this.random.drawBoolean(0.4);
    return this.random.drawItem<Actions>([
      {play: isOn},
      {midi: [NOTE_ON, RECALL_NOTE, 100]},
      {midi: ALL_SOUND_OFF},
      {call: engine => engine.setBypassed(isOn)},
      {call: engine => engine.setHostParameter('engage', Number(isOn))},
      {call: engine => engine.restoreState(engine.saveState())},
    ]);
  }

  private drawHostAction(frame: number): Actions {
    const {random} = this;
    const {beat, bpm} = this.transport.getPosition(frame);
    const jitterSeconds = random.drawNumber(-1, 1) * MAX_JITTER_SECONDS;
    const host = random.drawItem([
      {beat: this.drawBeat()},
      {beat: beat + (jitterSeconds * bpm) / 60},
      {bpm: this.drawBpm()},
      {playing: random.drawBoolean(0.6)},
    ]);
    return {host};
  }

  private drawStandaloneAction(): Actions {
    const offsetSeconds = this.random.drawItem([-0.01, 0.01]);
    return this.random.drawItem<Actions>([
      {call: engine => engine.setDownbeat()},
      {call: engine => engine.nudgeClock(offsetSeconds)},
    ]);
  }
}

/** Returns a dense 48 kHz performance of touches, notes, settings, playback and clock changes. */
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
