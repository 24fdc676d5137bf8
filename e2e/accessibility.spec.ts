import AxeBuilder from '@axe-core/playwright';
import {sizes} from '../src/design/tokens';
import {test} from './settings/settingsDriver';
import {createRecording, expect} from './support/test';

const RECORDINGS = [
  createRecording({name: 'Build', midiNote: 36, midiChannel: 10}),
  createRecording({name: 'Sweep'}),
];

async function findSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

function findSmallTargets(page) {
  return page
    .locator('[role=button], [role=switch], [role=radio], [role=slider]')
    .filter({visible: true})
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            ({offsetWidth, offsetHeight}) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(({ariaLabel}) => ariaLabel),
      sizes.touchTarget,
    );
}

/** Polls, because text has less contrast while its sheet fades in. */
async function expectAccessible(page, content) {
  await expect(content).toBeVisible();
  await expect.poll(() => findSeriousViolations(page)).toEqual([]);
  expect(await findSmallTargets(page)).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme} mode`, () => {
    // axe skips the contrast of text that is scrolled out of view.
    test.use({colorScheme, viewport: {width: 390, height: 1900}});

    test('the Performance screen is accessible', async ({app, files, page}) => {
      await app.openPage({startsOnMicrophone: true});
      await files.seedRecordings(RECORDINGS);
      await expectAccessible(page, page.getByRole('alert'));
    });

    for (const [sheet, opener] of [
      ['tempo', 'Tempo'],
      ['input', /^Input: /],
    ]) {
      test(`the ${sheet} sheet is accessible`, async ({
        app,
        page,
        settings,
      }) => {
        await app.openPage();
        await settings.pressButton(opener);
        await expectAccessible(page, page.getByRole('dialog'));
      });
    }

    test('the name sheet is accessible', async ({app, page}) => {
      await app.openPage();
      await app.recordTake();
      await expectAccessible(page, page.getByRole('dialog'));
    });

    test('the Settings screen is accessible', async ({
      files,
      midi,
      page,
      settings,
    }) => {
      await settings.launchScreen(RECORDINGS, {cloudPreset: 'full'});
      await midi.connectDevice();
      await files.writeFiles({[`${createRecording().id}.json`]: ''});
      await settings.pressButton('Actions for Sweep');
      await expectAccessible(page, settings.getControl('button', 'Rename'));
    });

    for (const title of ['Trigger channel', 'Highlight notes', 'CC Learn']) {
      test(`the ${title} sheet is accessible`, async ({page, settings}) => {
        await settings.launchScreen();
        await settings.pressButton(new RegExp(`^${title}`));
        await expectAccessible(page, settings.getControl('dialog', title));
      });
    }

    test('the rename field and its error are accessible', async ({
      page,
      settings,
    }) => {
      await settings.launchScreen(RECORDINGS);
      await settings.pressRowAction('Sweep', 'Rename');
      await settings.fillField('Name', ' ');
      await expectAccessible(page, page.getByRole('alert'));
    });

    test('the MIDI assign sheet and its warning are accessible', async ({
      page,
      settings,
    }) => {
      await settings.launchScreen(RECORDINGS);
      await settings.pressRowAction('Sweep', 'Assign MIDI');
      await settings.fillField('Note', '36');
      await expectAccessible(page, page.getByRole('alert'));
    });

    test('the delete confirmation is accessible', async ({page, settings}) => {
      await settings.launchScreen(RECORDINGS);
      await settings.pressRowAction('Sweep', 'Delete');
      await expectAccessible(page, page.getByRole('alertdialog'));
    });
  });
}
