import {expect, type Page} from '@playwright/test';
import {SeededRandom} from '../../dev/seededRandom';
import {FRAME_SIZES} from '../../dev/workbench/frameSizes';
import type {RecordingSummary} from '../../src/types/recording';
import type {AppDriver} from './appDriver';
import type {MidiDriver} from './midiDriver';

const PHONE_SIZES = [
  FRAME_SIZES.smallPhone,
  FRAME_SIZES.phone,
  FRAME_SIZES.phoneLandscape,
];

/** Excludes Delete, so that every deletion is one that the walk knows of. */
const CONTROL_SELECTOR =
  ':is([role=button], [role=radio], [role=switch], [role=slider])' +
  ':not([aria-label=Delete], [inert] *):visible';

const TYPED_TEXTS = ['', ' ', '90', '128,5', '999', 'abc', '🎛 "A/B"'];

interface WalkDrivers {
  page: Page;
  app: AppDriver;
  midi: MidiDriver;
}

/** Uses the app at random, and remembers which recordings must still exist. */
export class RandomWalk {
  private readonly page: Page;
  private readonly app: AppDriver;
  private readonly midi: MidiDriver;
  private readonly random: SeededRandom;
  private readonly expectedIds = new Set<string>();

  constructor({page, app, midi}: WalkDrivers, seed: number) {
    this.page = page;
    this.app = app;
    this.midi = midi;
    this.random = new SeededRandom(seed);
  }

  async expectNoRecordingLost(): Promise<void> {
    const ids = (await this.app.listRecordings()).map(({id}) => id);
    expect(ids).toEqual(expect.arrayContaining([...this.expectedIds]));
    ids.forEach(id => this.expectedIds.add(id));
  }

  /** Performs one action that is valid in any state. */
  performRandomAction(): Promise<void> {
    const performAction = this.random.drawItem([
      () => this.tapRandomControl(1),
      () => this.tapRandomControl(1),
      () => this.tapRandomControl(2),
      () => this.tapRandomControl(2),
      () => this.rotateDuringDrag(),
      () => this.typeRandomText(),
      () => this.playRandomNote(),
    ]);
    return performAction();
  }

  async visitSettings(): Promise<void> {
    await this.returnToIdlePad();
    await this.app.getButton('Settings').dblclick();
  }

  async deletePlayingRecording(): Promise<void> {
    const {id, name} = await this.playNewestRecording();
    await this.app.getButton('Settings').click();
    await this.app.getButton(`Actions for ${name}`).first().click();
    await this.app.getButton('Delete').click();
    this.expectedIds.delete(id);
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', {name: 'Delete'})
      .dblclick();
    await this.app.waitForStatus({isPlaying: false});
    await expect
      .poll(() => this.app.listRecordings())
      .not.toContainEqual(expect.objectContaining({id}));
  }

  async recordDuringPlayback(): Promise<void> {
    await this.playNewestRecording();
    await this.app.recordTake();
    await this.app.submitName('Overdub');
  }

  async reloadWithNameSheetOpen(): Promise<void> {
    await this.returnToIdlePad();
    const recordingCount = (await this.app.listRecordings()).length;
    await this.app.recordTake();
    await this.app.reloadPage();
    await expect
      .poll(() => this.app.listRecordings())
      .toHaveLength(recordingCount + 1);
  }

  /** Stops any take, closes every sheet and leaves Settings. */
  async returnToIdlePad(): Promise<void> {
    const exitButton = this.app.root
      .getByRole('button', {name: /^(Close|Cancel|Back)$/})
      .or(this.page.getByRole('button', {name: /^Record$/, pressed: true}));
    await expect(async () => {
      if ((await exitButton.count()) > 0) {
        await exitButton.last().click({timeout: 2000});
      }
      expect(await this.app.readStatus()).toMatchObject({
        isRecordArmed: false,
        isRecording: false,
      });
      expect(
        await this.page.evaluate(() =>
          window.gatefold.getEngine(0).readTakes(),
        ),
      ).toEqual([]);
      await this.app.pad.locator.hover({timeout: 1000});
      expect(await exitButton.count()).toBe(0);
    }).toPass({intervals: [100], timeout: 60_000});
  }

  private async playNewestRecording(): Promise<RecordingSummary> {
    await this.returnToIdlePad();
    const [recording] = await this.app.listRecordings();
    await this.app.recallRecording(recording.id);
    return recording;
  }

  private async tapRandomControl(clickCount: number): Promise<void> {
    const bounds = await this.app.root
      .locator(CONTROL_SELECTOR)
      .evaluateAll((controls, fraction) => {
        const control = controls.at(fraction * controls.length);
        control?.scrollIntoView({block: 'nearest', inline: 'nearest'});
        return control?.getBoundingClientRect();
      }, this.random.drawNumber());
    if (bounds) {
      const {x, y, width, height} = bounds;
      await this.page.mouse.click(x + width / 2, y + height / 2, {clickCount});
    }
  }

  private async rotateDuringDrag(): Promise<void> {
    await this.moveToRandomPoint();
    await this.page.mouse.down();
    await this.moveToRandomPoint();
    await this.page.setViewportSize(this.random.drawItem(PHONE_SIZES));
    await this.moveToRandomPoint();
    await this.page.mouse.up();
  }

  private moveToRandomPoint(): Promise<void> {
    const {width, height} = this.page.viewportSize()!;
    return this.page.mouse.move(
      width * this.random.drawNumber(0.1, 0.9),
      height * this.random.drawNumber(0.3, 0.7),
      {steps: 4},
    );
  }

  private async typeRandomText(): Promise<void> {
    const text = this.random.drawItem(TYPED_TEXTS);
    if ((await this.page.locator('input:focus').count()) > 0) {
      await this.page.keyboard.insertText(text);
      await this.page.keyboard.press('Enter');
    }
  }

  private async playRandomNote(): Promise<void> {
    const note = this.random.drawItem([36, 62, 66, 69]);
    await this.midi.connectDevice();
    await this.midi.sendNoteOn(note);
    await (this.random.drawBoolean()
      ? this.midi.sendNoteOff(note)
      : this.midi.disconnectDevice());
  }
}
