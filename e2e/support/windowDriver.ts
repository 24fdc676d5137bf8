import type {Locator, Page} from '@playwright/test';
import {PadDriver} from './padDriver';

/** The screens of one `<App>`. */
export class WindowDriver {
  readonly root: Locator;
  readonly pad: PadDriver;
  protected readonly page: Page;

  constructor(page: Page, title: string | RegExp) {
    this.page = page;
    this.root = page.getByRole('region', {name: title});
    this.pad = new PadDriver(this.root);
  }

  getButton(name: string): Locator {
    return this.root.getByRole('button', {name, exact: true});
  }

  /** Settings must be open. */
  getRecordingRow(name: string): Locator {
    return this.root
      .getByTestId('recording-row')
      .filter({has: this.page.getByText(name, {exact: true})});
  }

  /** Submits the name sheet or an inline rename form. */
  async submitName(name: string): Promise<void> {
    const field = this.root.getByRole('textbox', {name: 'Name'});
    await field.fill(name);
    await this.getButton('Save').click();
    await field.waitFor({state: 'hidden'});
  }
}
