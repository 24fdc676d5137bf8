import type {Locator, Page} from '@playwright/test';
import type {EngineStatus} from '../../src/types/engineStatus';
import type {EffectSettings, InstanceSettings} from '../../src/types/settings';
import {PadDriver} from './padDriver';

/** One `<App>` and its engine instance. The engine methods also work while the window is closed. */
export class WindowDriver {
  readonly root: Locator;
  readonly pad: PadDriver;
  protected readonly page: Page;
  private readonly index: number;

  constructor(page: Page, title: string | RegExp, instanceIndex: number) {
    this.page = page;
    this.index = instanceIndex;
    this.root = page.getByRole('region', {name: title});
    this.pad = new PadDriver(this.root);
  }

  readStatus(): Promise<EngineStatus> {
    return this.page.evaluate(
      index => window.gatefold.getEngine(index).readStatus(),
      this.index,
    );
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
}
