import type {Page} from '@playwright/test';
import type {StandaloneShell} from '../../dev/shells/standaloneShell';
import type {AudioInputState} from '../../src/services/audioInput';

/** Chromium's microphone, which plays the test tone. Access is denied until it is granted. */
export class MicrophoneDriver {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  grantPermission(): Promise<void> {
    return this.page.context().grantPermissions(['microphone']);
  }

  /** Reports a state that only a phone has. `{}` clears it. */
  overrideState(stateFields: Partial<AudioInputState>): Promise<void> {
    return this.page.evaluate(fields => {
      const {audioInput} = window.gatefold.shell as StandaloneShell;
      return audioInput.overrideState(fields);
    }, stateFields);
  }
}
