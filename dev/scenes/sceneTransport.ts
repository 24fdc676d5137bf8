import type {HostPosition} from '../engine/wasmEngine';
import type {SceneHost} from './scene';

const DEFAULT_BPM = 120;

const DEFAULT_HOST: SceneHost = {
  bpm: DEFAULT_BPM,
  playing: true,
  beat: 0,
  beatsPerBar: 4,
  barStart: 0,
};

/** A scene's host. Its beat is computed from the last change, so no rounding error accumulates. */
export class SceneTransport {
  private anchor: SceneHost;
  private anchorFrame = 0;
  private readonly sampleRate: number;

  constructor(host: Partial<SceneHost>, sampleRate: number) {
    this.anchor = {...DEFAULT_HOST, ...host};
    this.sampleRate = sampleRate;
  }

  applyChanges(frame: number, changes: Partial<SceneHost>): void {
    const {beat} = this.getPosition(frame);
    this.anchor = {...this.anchor, beat, ...changes};
    this.anchorFrame = frame;
  }

  getPosition(frame: number): HostPosition {
    const {bpm, playing, beat, beatsPerBar, barStart} = this.anchor;
    const elapsedFrames = playing ? frame - this.anchorFrame : 0;
    const elapsedBeats =
      (elapsedFrames * (bpm ?? DEFAULT_BPM)) / (60 * this.sampleRate);
    return {
      isPlaying: playing,
      bpm: bpm ?? 0,
      beat: beat + elapsedBeats,
      beatsPerBar,
      barStartBeat: barStart,
    };
  }
}
