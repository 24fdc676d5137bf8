import {expect, type Page} from '@playwright/test';
import type {EngineStatus} from '../../src/types/engineStatus';
import type {EffectSettings, InstanceSettings} from '../../src/types/settings';
import {WindowDriver} from './windowDriver';

const STATUS_POLLING = {intervals: [50], timeout: 20_000};

/** An engine instance and its window. The engine can be read while the window is closed. */
export class InstanceDriver extends WindowDriver {
  private readonly index: number;

  constructor(page: Page, title: string | RegExp, instanceIndex: number) {
    super(page, title);
    this.index = instanceIndex;
  }

  readStatus(): Promise<EngineStatus> {
    return this.page.evaluate(
      index => window.gatefold.getEngine(index).readStatus(),
      this.index,
    );
  }

  waitForStatus(expectedFields: Partial<EngineStatus>): Promise<void> {
    return expect
      .poll(() => this.readStatus(), STATUS_POLLING)
      .toMatchObject(expectedFields);
  }

  readSettings(): Promise<InstanceSettings> {
    return this.page.evaluate(
      index => window.gatefold.getEngine(index).readSettings(),
      this.index,
    );
  }

  /** Sets up a test's initial state without going through the screens. */
  async updateSettings(effectChanges: Partial<EffectSettings>): Promise<void> {
    await this.page.evaluate(
      ({index, changes}) =>
        window.gatefold.getEngine(index).updateEffectSettings(changes),
      {index: this.index, changes: effectChanges},
    );
  }

  /** Starts a library recording, and waits until it plays. */
  async recallRecording(recordingId: string): Promise<void> {
    await this.page.evaluate(
      async ({index, id}) => {
        const {library} = window.gatefold.device.services;
        const engine = window.gatefold.getEngine(index);
        engine.loadRecording(await library.readRecording(id));
        engine.recallRecording(id);
      },
      {index: this.index, id: recordingId},
    );
    await this.waitForStatus({isPlaying: true, isPlayWaiting: false});
  }

  /** Starts or stops the selected recording, and waits until that takes effect. */
  async setPlaying(isPlaying: boolean): Promise<void> {
    await this.page.evaluate(
      ({index, isOn}) => window.gatefold.getEngine(index).setPlaying(isOn),
      {index: this.index, isOn: isPlaying},
    );
    await this.waitForStatus({isPlaying});
  }

  /** Presses Record, and plays the pad until the take is long enough to keep. */
  async beginTake(): Promise<void> {
    await this.getButton('Record').click();
    await this.pad.pressAt(0.75, 0.5);
    await this.page.waitForFunction(index => {
      const status = window.gatefold.getEngine(index).readStatus();
      return status.isRecording && status.recordedBeats > 1;
    }, this.index);
    await this.pad.releasePointer();
  }

  /** Leaves the name sheet open. */
  async recordTake(): Promise<void> {
    await this.beginTake();
    await this.getButton('Record').click();
    await this.root.getByRole('dialog', {name: 'New recording'}).waitFor();
  }
}
