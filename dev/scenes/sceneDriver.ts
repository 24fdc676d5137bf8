import {createEffectEngine} from '../../src/services/engine/createEffectEngine';
import type {EffectEngine} from '../../src/services/engine/effectEngine';
import {
  encodeBank,
  encodeRecording,
} from '../../src/services/engine/engineCodec';
import type {EffectSettings} from '../../src/types/settings';
import type {HostPosition, WasmEngine} from '../engine/wasmEngine';
import {listAssignedRecordings} from './scene';
import type {Scene, SceneActions, SceneEvent, SceneRecording} from './scene';
import {SceneTransport} from './sceneTransport';

type ActionHandlers = {
  [Key in keyof SceneActions]: (value: SceneActions[Key]) => void;
};

/** Translates a scene's setup and events into calls on a prepared engine. */
export class SceneDriver {
  /** The index of the next frame to render. */
  frame = 0;

  private readonly engine: WasmEngine;
  private readonly client: EffectEngine;
  private readonly transport: SceneTransport | null;
  private readonly recordings: SceneRecording[];
  private lastTouch = {x: 0, y: 0};

  private readonly actionHandlers: ActionHandlers = {
    touch: touch => this.sendTouch(touch),
    midi: bytes => this.renderEmptyBlock(bytes),
    settings: changes => this.updateSettings(changes),
    midiSettings: changes => this.client.updateMidiSettings(changes),
    host: changes => this.transport?.applyChanges(this.frame, changes),
    record: isOn => this.client.setRecording(isOn),
    play: isOn => this.client.setPlaying(isOn),
    call: callback => callback(this.engine),
  };

  constructor(engine: WasmEngine, scene: Scene, sampleRate: number) {
    this.engine = engine;
    this.client = createEffectEngine(engine);
    this.transport = scene.host
      ? new SceneTransport(scene.host, sampleRate)
      : null;
    this.recordings = (scene.recordings ?? []).filter(({deleted}) => !deleted);

    if (scene.state !== undefined) {
      this.restoreState(scene.state);
    }
    this.loadBank();
    this.updateSettings(scene.settings ?? {});
    this.client.updateMidiSettings(scene.midiSettings ?? {});
    this.renderEmptyBlock();
  }

  /** Applies the actions of `event`, in the order of its keys, at the current frame. */
  applyEvent(event: SceneEvent): void {
    for (const [key, value] of Object.entries(event)) {
      if (key in this.actionHandlers) {
        this.applyAction(key as keyof SceneActions, value);
      }
    }
  }

  /** Renders `channels` in place. */
  renderBlock(channels: readonly Float32Array[]): void {
    this.engine.renderBlock(channels, channels, this.getHostPosition());
    this.frame += channels[0].length;
  }

  private applyAction<Key extends keyof SceneActions>(
    key: Key,
    value: SceneActions[Key],
  ): void {
    this.actionHandlers[key](value);
    // The engine has one queue per producer: draining them now keeps the scene's order.
    this.renderEmptyBlock();
  }

  private renderEmptyBlock(midiBytes: readonly number[] = []): void {
    this.engine.beginBlock([], 0, this.getHostPosition());
    this.engine.applyMidiBytes(0, midiBytes);
    this.engine.endBlock([]);
  }

  private getHostPosition(): HostPosition | null {
    return this.transport?.getPosition(this.frame) ?? null;
  }

  private restoreState(base64: string): void {
    if (!this.engine.restoreState(Buffer.from(base64, 'base64'))) {
      throw new Error('state: damaged, or of an unknown version');
    }
  }

  private loadBank(): void {
    const recordings = listAssignedRecordings(this.recordings);
    if (!this.engine.setBank(encodeBank({recordings, deletedIds: []}).buffer)) {
      throw new Error(
        'recordings: the engine refused the MIDI-assigned recordings',
      );
    }
  }

  private updateSettings(changes: Partial<EffectSettings>): void {
    const selected = this.recordings.find(
      ({id}) => id === changes.selectedRecordingId,
    );
    if (selected && !this.engine.loadRecording(encodeRecording(selected))) {
      throw new Error(`recordings: the engine refused ${selected.id}`);
    }
    this.client.updateEffectSettings(changes);
  }

  private sendTouch(touch: SceneActions['touch']): void {
    this.lastTouch = touch ?? this.lastTouch;
    this.client.sendTouch(this.lastTouch.x, this.lastTouch.y, touch !== null);
  }
}
