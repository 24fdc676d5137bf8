import type {Locator, Page} from '@playwright/test';
import {createToneFile} from './tone';

/** Large enough for the workbench and two windows. */
export const WORKBENCH_VIEWPORT = {width: 1280, height: 900};

/** The control panels beside the app. */
export class WorkbenchDriver {
  readonly root: Locator;

  constructor(page: Page) {
    this.root = page.getByRole('complementary', {name: 'Workbench'});
  }

  clickButton(name: string): Promise<void> {
    return this.root.getByRole('button', {name, exact: true}).click();
  }

  toggleSwitch(name: string): Promise<void> {
    return this.root.getByRole('switch', {name}).click();
  }

  async selectOption(name: string, optionLabel: string): Promise<void> {
    await this.root.getByRole('combobox', {name}).selectOption(optionLabel);
  }

  setSlider(name: string, value: number): Promise<void> {
    return this.root.getByRole('slider', {name}).fill(String(value));
  }

  toggleInstance(name: 'Window' | 'Bypass', instanceNumber = 1): Promise<void> {
    return this.root
      .getByRole('group', {name: `Instance ${instanceNumber}`})
      .getByRole('button', {name})
      .click();
  }

  chooseAudioFile(name: string, buffer: Buffer): Promise<void> {
    return this.root
      .getByLabel('Audio file')
      .setInputFiles({name, buffer, mimeType: 'audio/wav'});
  }

  async playTestTone(): Promise<void> {
    await this.chooseAudioFile('tone.wav', createToneFile());
    await this.root.getByRole('button', {name: 'Eject'}).waitFor();
  }
}
