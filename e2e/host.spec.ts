import {AppDriver} from './support/appDriver';
import {getCycleLengthsMs} from './support/audioAnalysis';
import {InstanceDriver} from './support/instanceDriver';
import {createRecording, expect, test} from './support/test';
import {WORKBENCH_VIEWPORT} from './support/workbenchDriver';

const BUILD = createRecording({name: 'Build', midiNote: 36, midiChannel: 10});

test.use({viewport: WORKBENCH_VIEWPORT});

// The audioOutput fixture must attach before the page opens.
test.beforeEach(async ({app, audioOutput}) => {
  await app.openPage({isPlugin: true, hasWorkbench: true});
  await expect.poll(() => audioOutput.measurePeak()).toBeGreaterThan(0);
});

async function reopenProject(app, workbench) {
  const previousWindow = await app.root.elementHandle();
  await workbench.clickButton('Reopen project');
  await previousWindow.waitForElementState('hidden');
  await app.pad.locator.waitFor();
}

async function addSecondInstance(page, workbench) {
  await workbench.toggleSwitch('Two instances');
  const instance = new InstanceDriver(page, 'Instance 2', 1);
  await instance.pad.locator.waitFor();
  return instance;
}

test('a plugin has no BPM field and no input source', async ({app}) => {
  await expect(app.getButton('Settings')).toBeVisible();
  await expect(app.root.getByLabel(/^(BPM|Tempo|Input: )/)).toHaveCount(0);
});

test('a plugin counts the host’s bars', async ({app, workbench}) => {
  await workbench.selectOption('Time signature', '7/8');

  await app.waitForStatus({beatsPerBar: 3.5});
});

test.describe('a latched 1/8 gate', () => {
  test.beforeEach(async ({app, pad, workbench, audioOutput}) => {
    await workbench.playTestTone();
    await app.updateSettings({fxMode: 'gate', latch: true});
    await pad.tapAt(0.45, 1);
    await expect.poll(() => audioOutput.measureCycleMs()).toBeCloseTo(250, -1);
  });

  test('follows the host’s tempo', async ({workbench, audioOutput}) => {
    await workbench.setSlider('Tempo', 150);

    await expect.poll(() => audioOutput.measureCycleMs()).toBeCloseTo(200, -1);
  });

  test('keeps its rate across the host’s loop', async ({
    workbench,
    audioOutput,
  }) => {
    await workbench.selectOption('Loop', '1 bar');

    const cycleLengthsMs = getCycleLengthsMs(await audioOutput.captureAudio(3));

    expect(Math.min(...cycleLengthsMs)).toBeCloseTo(250, -1);
    expect(Math.max(...cycleLengthsMs)).toBeCloseTo(250, -1);
  });

  test('runs while the transport is stopped', async ({
    workbench,
    audioOutput,
  }) => {
    await workbench.clickButton('Stop');

    expect(await audioOutput.measureCycleMs()).toBeCloseTo(250, -1);
  });

  test('runs while the window is closed', async ({
    app,
    workbench,
    audioOutput,
  }) => {
    await workbench.toggleInstance('Window');

    await expect(app.root).toBeHidden();
    expect(await audioOutput.measureCycleMs()).toBeCloseTo(250, -1);
  });

  test('is inaudible while bypassed', async ({workbench, audioOutput}) => {
    await workbench.toggleInstance('Bypass');

    expect(await audioOutput.measureCycleMs()).toBeNaN();
    expect(await audioOutput.measurePeak()).toBeGreaterThan(0.4);
  });
});

test.describe('the window', () => {
  test('changes nothing when it opens, whatever settings are stored', async ({
    page,
    app,
    pad,
    workbench,
  }) => {
    await app.updateSettings({latch: true, intensity: 0.7});
    await pad.tapAt(0.65, 0.5);
    await app.waitForStatus({isEngaged: true});
    const expectedSettings = await app.readSettings();
    await workbench.toggleInstance('Window');
    await page.evaluate(({effect, midi}) => {
      const {settingsStorage} = window.gatefold.device.services;
      const otherEffect = {...effect, latch: false, intensity: 0.1};
      return settingsStorage.saveSettings({effect: otherEffect, midi});
    }, expectedSettings);

    await workbench.toggleInstance('Window');

    await expect(pad.readout).toHaveText('1/16');
    expect(await app.readSettings()).toEqual(expectedSettings);
    expect(await app.readStatus()).toMatchObject({isLatched: true});
  });

  test('lifts the finger when it closes', async ({page, app, pad}) => {
    await pad.pressAt(0.65, 0.5);
    await app.waitForStatus({isEngaged: true});

    await page.evaluate(() => window.gatefold.shell.setWindowOpen(0, false));

    await app.waitForStatus({isEngaged: false});
  });

  test('keeps an unnamed take when it closes', async ({app, workbench}) => {
    await app.recordTake();

    await workbench.toggleInstance('Window');

    await expect
      .poll(() => app.listRecordings())
      .toMatchObject([{name: 'Recording 1'}]);
  });

  test('offers a take that ended while it was closed', async ({
    page,
    app,
    workbench,
  }) => {
    await app.beginTake();
    await workbench.toggleInstance('Window');
    await page.evaluate(() =>
      window.gatefold.shell.updateTransport({bpm: 999}),
    );
    await app.waitForStatus({isRecording: false});

    await workbench.toggleInstance('Window');
    await app.submitName('Long take');

    expect(await app.listRecordings()).toMatchObject([
      {name: 'Long take', lengthBeats: 64},
    ]);
  });
});

test.describe('a reopened project', () => {
  test('restores intensity 0.4', async ({app, workbench}) => {
    const slider = app.root.getByRole('slider', {name: 'Intensity'});
    await app.getButton('Settings').click();
    for (let pressCount = 0; pressCount < 6; pressCount++) {
      await slider.press('PageDown');
    }
    await expect(slider).toHaveAttribute('aria-valuenow', '40');
    await workbench.clickButton('Save project');
    await slider.press('End');
    await expect(slider).toHaveAttribute('aria-valuenow', '100');

    await reopenProject(app, workbench);

    await app.getButton('Settings').click();
    await expect(slider).toHaveAttribute('aria-valuenow', '40');
    expect((await app.readSettings()).effect.intensity).toBeCloseTo(0.4);
  });

  test.describe('whose recording has left the library', () => {
    test.beforeEach(async ({page, app, files, workbench}) => {
      await files.seedRecordings([BUILD]);
      await workbench.clickButton('Save project');
      await page.evaluate(
        id => window.gatefold.device.services.library.deleteRecording(id),
        BUILD.id,
      );
      await reopenProject(app, workbench);
    });

    test('still recalls it by MIDI', async ({app, midi}) => {
      await midi.connectDevice();
      await midi.sendNoteOn(36, {channel: 10});

      await app.waitForStatus({isPlaying: true});
    });

    test('lists it as "In this project" until it is added to the library', async ({
      app,
    }) => {
      const row = app.getRecordingRow('Build');
      await app.getButton('Settings').click();
      await expect(row).toContainText('In this project');

      await app.getButton('Add to library').click();

      await expect(row).toContainText('synced');
      expect(await app.listRecordings()).toMatchObject([
        {name: 'Build', midiNote: 36, midiChannel: 10},
      ]);
    });
  });
});

test.describe('two instances', () => {
  test('keep separate settings', async ({page, app, workbench}) => {
    const secondInstance = await addSecondInstance(page, workbench);

    await secondInstance.root.getByRole('radio', {name: 'Trance Gate'}).click();

    await expect
      .poll(() => secondInstance.readSettings())
      .toMatchObject({effect: {fxMode: 'gate'}});
    expect(await app.readSettings()).toMatchObject({effect: {fxMode: 'roll'}});
  });

  test('share one library', async ({page, app, workbench}) => {
    const secondInstance = await addSecondInstance(page, workbench);
    await secondInstance.getButton('Settings').click();

    await app.recordTake();
    await app.submitName('Shared');

    await expect(secondInstance.getRecordingRow('Shared')).toBeVisible();
  });
});

test('host MIDI recalls a recording that was assigned while the window was closed', async ({
  app,
  files,
  midi,
  workbench,
}) => {
  await workbench.toggleInstance('Window');
  await files.seedRecordings([BUILD]);

  await midi.connectDevice();
  await midi.sendNoteOn(36, {channel: 10});

  await app.waitForStatus({isPlaying: true});
});

test('a plugin lists a recording that the standalone app saves', async ({
  context,
  app,
}) => {
  await app.getButton('Settings').click();
  const standaloneApp = new AppDriver(await context.newPage());
  await standaloneApp.openPage();

  await standaloneApp.recordTake();
  await standaloneApp.submitName('From the app');

  await expect(app.getRecordingRow('From the app')).toBeVisible();
});
