import {MidiDriver, PAD_CONTROLLER} from '../support/midiDriver';
import {expect} from '../support/test';
import {test} from './settingsDriver';

/** A note that the engine wrongly accepted earlier would still be held after this release. */
async function expectOnlyHeldNote(app, midi, channel) {
  await midi.sendNoteOn(66, {channel});
  await app.waitForStatus({isEngaged: true, divisionIndex: 6});
  await midi.sendNoteOff(66, {channel});
  await app.waitForStatus({isEngaged: false, isWaiting: false});
}

test('a plugin says that MIDI comes from the host', async ({
  page,
  settings,
}) => {
  await settings.launchScreen([], {isPlugin: true});

  await expect(page.getByText('MIDI comes from the host')).toBeVisible();
});

test.describe('with a controller', () => {
  test.beforeEach(async ({midi, settings}) => {
    await settings.launchScreen();
    await midi.connectDevice();
  });

  test('the device list follows connection and disconnection', async ({
    midi,
    page,
    settings,
  }) => {
    await expect(
      settings.getControl('switch', PAD_CONTROLLER.name),
    ).toBeChecked();
    await midi.disconnectDevice();

    await expect(page.getByText('No MIDI devices')).toBeVisible();
  });

  test('a device that is switched off stays off after it reconnects', async ({
    app,
    midi,
    page,
    settings,
  }) => {
    const keyboard = new MidiDriver(page, {id: 'keyboard', name: 'Keyboard'});
    const deviceSwitch = settings.getControl('switch', PAD_CONTROLLER.name);
    await keyboard.connectDevice();
    await deviceSwitch.click();
    await midi.disconnectDevice();
    await midi.connectDevice();
    await midi.sendNoteOn(64);

    await expect(deviceSwitch).not.toBeChecked();
    await expectOnlyHeldNote(app, keyboard, 1);
  });

  test('a note lights the activity dot', async ({midi, page}) => {
    await expect
      .poll(async () => {
        await midi.sendNoteOn(0);
        return page
          .getByTestId('midi-activity')
          .evaluate(dot => dot.style.backgroundColor);
      })
      .toBe('rgb(52, 199, 89)');
  });

  test('only the trigger channel plays highlight notes', async ({
    app,
    midi,
    settings,
  }) => {
    await settings.pressButton('Trigger channel, Omni');
    await settings.getControl('radio', '10').click();
    await expect(
      settings.getControl('button', 'Trigger channel, 10'),
    ).toBeVisible();
    await midi.sendNoteOn(64, {channel: 1});

    await expectOnlyHeldNote(app, midi, 10);
  });

  test('columns are counted from the lowest highlight note', async ({
    app,
    midi,
    settings,
  }) => {
    await settings.pressButton('Highlight notes, 60 to 69');
    await settings.fillField('Lowest note', 'c4');
    await settings.fillField('Highest note', '81');
    await settings.pressButton('Save');
    await expect(
      settings.getControl('button', 'Highlight notes, 72 to 81'),
    ).toBeVisible();
    await midi.sendNoteOn(76);

    await app.waitForStatus({isEngaged: true, divisionIndex: 4});
  });

  test('an inverted highlight range cannot be saved', async ({
    page,
    settings,
  }) => {
    await settings.pressButton(/^Highlight notes/);
    await settings.fillField('Lowest note', '70');

    await expect(page.getByRole('alert')).toHaveText(
      'The lowest note can’t be above the highest.',
    );
    await expect(settings.getControl('button', 'Save')).toBeDisabled();
  });

  test.describe('after Intensity learns CC 21', () => {
    function pollMappings(app) {
      return expect.poll(
        async () => (await app.readSettings()).midi.ccMappings,
      );
    }

    test.beforeEach(async ({midi, page, settings}) => {
      await settings.pressButton('CC Learn, None');
      await settings.pressButton('Learn Intensity');
      await expect(page.getByText('Move a control…')).toBeVisible();
      await midi.sendControlChange(21, 127, {channel: 3});
      await expect(page.getByText('CC 21, ch 3')).toBeVisible();
    });

    test('the controller moves the Intensity slider', async ({
      midi,
      settings,
    }) => {
      await settings.pressButton('Close');
      await midi.sendControlChange(21, 32, {channel: 3});

      await expect(settings.getControl('slider', 'Intensity')).toHaveAttribute(
        'aria-valuetext',
        '25%',
      );
    });

    test('learning it for Mix removes it from Intensity', async ({
      app,
      midi,
      page,
      settings,
    }) => {
      await settings.pressButton('Learn Mix');
      await expect(page.getByText('Move a control…')).toBeVisible();
      await midi.sendControlChange(21, 127, {channel: 3});

      await pollMappings(app).toEqual({mix: {controller: 21, channel: 3}});
    });

    test('Clear removes the mapping', async ({app, settings}) => {
      await settings.pressButton('Clear Intensity');

      await pollMappings(app).toEqual({});
    });
  });
});
