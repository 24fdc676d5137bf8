import {createRecording, expect, FRAME_SIZES} from '../support/test';
import {test} from './settingsDriver';

const build = createRecording({name: 'Build'});
const assignedBuild = {...build, midiNote: 36, midiChannel: 10};
const sweep = createRecording({name: 'Sweep'});

async function enterPair(settings, recordingName, note, channel) {
  await settings.pressRowAction(recordingName, 'Assign MIDI');
  await settings.fillField('Note', note);
  await settings.fillField('Channel', channel);
}

function pollPlayingId(page) {
  return expect.poll(() =>
    page.evaluate(() => window.gatefold.getEngine(0).readPlayingRecordingId()),
  );
}

test('acceptance 8: an assigned note starts its recording on a bar line', async ({
  app,
  midi,
  page,
  settings,
}) => {
  await settings.launchScreen([build, sweep]);
  await midi.connectDevice();
  await enterPair(settings, 'Build', '36', '10');
  await settings.pressButton('Save');
  await expect(settings.getRow('Build')).toContainText('note 36, ch 10');

  await midi.sendNoteOn(36, {channel: 10});

  await app.waitForStatus({isPlaying: true, isPlayWaiting: false});
  await pollPlayingId(page).toBe(build.id);
  const {playbackBeat, beatInBar} = await app.readStatus();
  const startBar = (beatInBar - playbackBeat) / 4;
  expect(startBar).toBeCloseTo(Math.round(startBar), 3);
  await expect(settings.getRow('Build').getByRole('radio')).toBeChecked();
});

test('acceptance 9: a pair in use is moved after a warning', async ({
  midi,
  page,
  settings,
}) => {
  await settings.launchScreen([assignedBuild, sweep]);
  await midi.connectDevice();
  await enterPair(settings, 'Sweep', '36', '10');
  await expect(page.getByRole('alert')).toContainText(
    'Already used by “Build”',
  );

  await settings.pressButton('Reassign');

  await expect(settings.getRow('Sweep')).toContainText('note 36, ch 10');
  await expect(settings.getRow('Build')).toContainText('no MIDI');
  await midi.sendNoteOn(36, {channel: 10});
  await pollPlayingId(page).toBe(sweep.id);
});

test('the warning scrolls into view in a plugin strip', async ({
  page,
  settings,
}) => {
  await page.setViewportSize(FRAME_SIZES.pluginStrip);
  await settings.launchScreen([assignedBuild, sweep], {isPlugin: true});
  await enterPair(settings, 'Sweep', '36', '10');

  await expect(page.getByRole('alert')).toBeInViewport({ratio: 0.9});
});

test.describe('while Learn listens', () => {
  test.beforeEach(async ({midi, page, settings}) => {
    await settings.launchScreen([assignedBuild, sweep], {isPlugin: true});
    await midi.connectDevice();
    await settings.pressRowAction('Sweep', 'Assign MIDI');
    await settings.pressButton('Learn');
    await expect(page.getByText('Play a note…')).toBeVisible();
  });

  test('the next note fills both fields and plays nothing', async ({
    app,
    midi,
    settings,
  }) => {
    await midi.sendNoteOn(64, {channel: 5});

    await expect(settings.getControl('textbox', 'Note')).toHaveValue('64');
    await expect(settings.getControl('textbox', 'Channel')).toHaveValue('5');
    expect(await app.readStatus()).toMatchObject({
      isEngaged: false,
      isWaiting: false,
    });
  });

  test('closing the sheet lets the next note play', async ({
    midi,
    page,
    settings,
  }) => {
    await settings.pressButton('Close');
    await settings.waitForOverlayToClose();
    await midi.sendNoteOn(36, {channel: 10});

    await pollPlayingId(page).toBe(build.id);
  });
});

test.describe('for an assigned recording', () => {
  test.beforeEach(async ({settings}) => {
    await settings.launchScreen([assignedBuild], {cloudPreset: 'offline'});
    await settings.pressRowAction('Build', 'Assign MIDI');
  });

  test('Clear removes the assignment', async ({settings}) => {
    await settings.pressButton('Clear');

    await expect(settings.getRow('Build')).toContainText('no MIDI');
  });

  test('a click, a tap and a key press each step the note once', async ({
    page,
    settings,
  }) => {
    const button = settings.getControl('button', 'Increase note');
    const field = settings.getControl('textbox', 'Note');
    await button.click();
    await expect(field).toHaveValue('37');
    await button.tap();
    await expect(field).toHaveValue('38');
    await button.press('Enter');

    await expect(field).toHaveValue('39');
    await expect(page.getByRole('dialog')).toContainText('D♯1');
  });

  test('a note outside the range cannot be saved', async ({page, settings}) => {
    await settings.fillField('Note', '128');

    await expect(page.getByRole('alert')).toContainText('0 to 127');
    await expect(settings.getControl('button', 'Save')).toBeDisabled();
  });

  test('a failed save says why and keeps the entry', async ({
    files,
    page,
    settings,
  }) => {
    await files.setDiskFull(true);
    await settings.fillField('Note', '40');
    await settings.pressButton('Save');

    await expect(page.getByRole('alert')).toContainText('Free up some space');
    await expect(settings.getControl('textbox', 'Note')).toHaveValue('40');
  });

  test('dragging the title down closes the sheet', async ({page, settings}) => {
    await settings.getControl('heading', 'Assign MIDI').hover();
    await page.mouse.down();
    await page.mouse.move(100, FRAME_SIZES.phone.height - 10, {steps: 10});
    await page.mouse.up();

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('Escape closes the sheet without saving', async ({page, settings}) => {
    await settings.fillField('Note', '40');
    await page.keyboard.press('Escape');
    await settings.waitForOverlayToClose();

    await expect(settings.getRow('Build')).toContainText('note 36, ch 10');
  });
});
