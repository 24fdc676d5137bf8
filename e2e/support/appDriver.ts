import type {Page} from '@playwright/test';
import type {CloudPreset} from '../../dev/standIns/cloudConnection';
import type {RecordingSummary} from '../../src/types/recording';
import {InstanceDriver} from './instanceDriver';

/** The first page of a run waits for Vite to bundle the dependencies. */
const LAUNCH_TIMEOUT_MS = 100_000;

export interface OpenOptions {
  isPlugin?: boolean;
  /** The workbench also needs a viewport of at least 600 × 600. */
  hasWorkbench?: boolean;
  startsOnMicrophone?: boolean;
  cloudPreset?: CloudPreset;
  needsCloudConsent?: boolean;
  /** False leaves the audio suspended until the first touch. */
  startsAudio?: boolean;
}

export function getAppUrl(options: OpenOptions): string {
  const query = [
    !options.hasWorkbench && 'fill',
    options.isPlugin && 'plugin',
    options.startsOnMicrophone && 'microphone',
    options.needsCloudConsent && 'consent',
    options.cloudPreset && `cloud=${options.cloudPreset}`,
  ];
  return `/?${query.filter(Boolean).join('&')}`;
}

/** The page, and its first window: the standalone app or the first plugin instance. */
export class AppDriver extends InstanceDriver {
  constructor(page: Page) {
    super(page, /^(This device|Instance 1)$/, 0);
  }

  /** Resolves when the pad is visible, the library is loaded and audio runs. */
  async openPage(options: OpenOptions = {}): Promise<void> {
    await this.page.goto(getAppUrl(options), {timeout: LAUNCH_TIMEOUT_MS});
    await this.waitForLaunch();
    if (options.startsAudio ?? true) {
      await this.startAudio();
    }
  }

  /** Restarts the app. Files, settings and the cloud's files are kept. */
  async reloadPage(): Promise<void> {
    await this.page.reload();
    await this.waitForLaunch();
    await this.startAudio();
  }

  listRecordings(): Promise<readonly RecordingSummary[]> {
    return this.page.evaluate(
      () => window.gatefold.device.services.library.state.getState().recordings,
    );
  }

  setCloudPreset(cloudPreset: CloudPreset): Promise<void> {
    return this.page.evaluate(
      preset => window.gatefold.device.cloudConnection.setPreset(preset),
      cloudPreset,
    );
  }

  private async waitForLaunch(): Promise<void> {
    await this.pad.locator.waitFor({timeout: LAUNCH_TIMEOUT_MS});
    await this.page.waitForFunction(
      () => window.gatefold.device.services.library.state.getState().isLoaded,
    );
  }

  private async startAudio(): Promise<void> {
    await this.page.evaluate(() => window.gatefold.context.resume());
    await this.page.waitForFunction(
      () => window.gatefold.getEngine(0).readStatus().renderedFrameCount > 0,
    );
  }
}
