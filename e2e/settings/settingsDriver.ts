import type {Locator, Page} from '@playwright/test';
import type {Recording} from '../../src/types/recording';
import {AppDriver, type OpenOptions} from '../support/appDriver';
import {FilesDriver} from '../support/filesDriver';
import {test as baseTest, expect} from '../support/test';

/** The Settings screen of the page's first window. */
class SettingsDriver {
  private readonly page: Page;
  private readonly app: AppDriver;

  constructor(page: Page) {
    this.page = page;
    this.app = new AppDriver(page);
  }

  /** Launches the app with `recordings` in its library and opens Settings. */
  async launchScreen(
    recordings: readonly Recording[] = [],
    options: OpenOptions = {},
  ): Promise<void> {
    await this.app.openPage(options);
    await new FilesDriver(this.page).seedRecordings(recordings);
    await this.pressButton('Settings');
  }

  getControl(
    role: Parameters<Page['getByRole']>[0],
    name: string | RegExp,
  ): Locator {
    return this.page.getByRole(role, {name, exact: true});
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getControl('button', name).click();
  }

  fillField(name: string, text: string): Promise<void> {
    return this.getControl('textbox', name).fill(text);
  }

  getRow(recordingName: string): Locator {
    return this.app.getRecordingRow(recordingName);
  }

  async pressRowAction(recordingName: string, action: string): Promise<void> {
    await this.pressButton(`Actions for ${recordingName}`);
    await this.pressButton(action);
  }

  async waitForOverlayToClose(): Promise<void> {
    await expect(this.page.getByTestId('backdrop')).toHaveCount(0);
  }
}

export const test = baseTest.extend<{settings: SettingsDriver}>({
  settings: ({page}, provide) => provide(new SettingsDriver(page)),
});
