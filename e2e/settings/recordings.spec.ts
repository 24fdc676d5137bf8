import {createRecording, expect} from '../support/test';
import {test} from './settingsDriver';

const EMPTY_MESSAGE = 'No recordings yet — press Record on the pad.';
const sweep = createRecording({name: 'Sweep'});

function pollNames(app) {
  return expect.poll(async () =>
    (await app.listRecordings()).map(({name}) => name),
  );
}

async function enterName(settings, text) {
  await settings.pressRowAction('Sweep', 'Rename');
  await settings.fillField('Name', text);
}

test.use({timezoneId: 'UTC'});

test.beforeEach(({settings}) =>
  settings.launchScreen([sweep], {cloudPreset: 'offline'}),
);

test('a row shows the length, date, assignment and badge', async ({
  settings,
}) => {
  await expect(settings.getRow('Sweep')).toHaveText(
    'Sweep 2 bars · 1 Mar 2025 no MIDI local',
    {useInnerText: true},
  );
});

test('a tapped row is the one that Play starts', async ({app, settings}) => {
  const option = settings.getRow('Sweep').getByRole('radio');
  await option.tap();
  await expect(option).toBeChecked();
  await settings.pressButton('Back');
  await settings.pressButton('Play');

  await app.waitForStatus({isPlaying: true});
  expect((await app.readSettings()).effect.selectedRecordingId).toBe(sweep.id);
});

test('acceptance 7: a recording is renamed, then deleted', async ({
  page,
  settings,
}) => {
  await enterName(settings, 'Build');
  await page.keyboard.press('Enter');
  await expect(settings.getRow('Build')).toBeVisible();

  await settings.pressRowAction('Build', 'Delete');
  await settings
    .getControl('alertdialog', 'Delete “Build”?')
    .getByRole('button', {name: 'Delete'})
    .click();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('a name with emoji, quotes and slashes is trimmed and survives a restart', async ({
  app,
  settings,
}) => {
  const name = '🥁 "Drop" ../a\\b <i>’90s';
  await enterName(settings, `  ${name} `);
  await settings.pressButton('Save');
  await expect(settings.getRow(name)).toBeVisible();
  await app.reloadPage();

  await pollNames(app).toEqual([name]);
});

for (const [description, text] of [
  ['a blank name', '   '],
  ['a name of 41 characters', 'x'.repeat(41)],
]) {
  test(`${description} is refused in the field`, async ({
    app,
    page,
    settings,
  }) => {
    await enterName(settings, text);
    await settings.pressButton('Save');

    await expect(
      page.getByTestId('recording-row').getByRole('alert'),
    ).toContainText('A name');
    await pollNames(app).toEqual(['Sweep']);
  });
}

test('Cancel discards a typed name', async ({app, settings}) => {
  await enterName(settings, 'Build');
  await settings.pressButton('Cancel');
  // Library writes are ordered, so a rename would finish before this one.
  await settings.pressRowAction('Sweep', 'Assign MIDI');
  await settings.pressButton('Save');
  await settings.waitForOverlayToClose();

  await pollNames(app).toEqual(['Sweep']);
});

test('leaving Settings saves a typed name', async ({app, settings}) => {
  await enterName(settings, 'Build');
  await settings.pressButton('Back');

  await pollNames(app).toEqual(['Build']);
});

test('a failed rename says why and can be retried', async ({
  files,
  page,
  settings,
}) => {
  await files.setDiskFull(true);
  await enterName(settings, 'Build');
  await settings.pressButton('Save');
  await expect(page.getByRole('alert')).toContainText('Free up some space');

  await files.setDiskFull(false);
  await settings.pressButton('Save');

  await expect(settings.getRow('Build')).toBeVisible();
});

test('a cancelled deletion keeps the recording', async ({app, settings}) => {
  await settings.pressRowAction('Sweep', 'Delete');
  await settings.pressButton('Cancel');
  await settings.waitForOverlayToClose();

  await pollNames(app).toEqual(['Sweep']);
});

test('unreadable files are named, and the rest are listed', async ({
  files,
  page,
  settings,
}) => {
  const truncated = createRecording();
  const emptyFileName = `${createRecording().id}.json`;
  await files.writeFiles({
    [`${truncated.id}.json`]: JSON.stringify(truncated).slice(0, 80),
    [emptyFileName]: '',
  });

  const notice = page.getByRole('alert');
  await expect(notice).toContainText(`${truncated.id}.json`);
  await expect(notice).toContainText(emptyFileName);
  await expect(settings.getRow('Sweep')).toBeVisible();
});

test('the rename field stays in view when the window shrinks', async ({
  page,
  settings,
}) => {
  await enterName(settings, 'Build');
  await page.setViewportSize({width: 390, height: 400});

  await expect(settings.getControl('textbox', 'Name')).toBeInViewport();
});

test('a long list mounts only the rows near the viewport', async ({
  files,
  page,
  settings,
}) => {
  const recordingCount = 150;
  await files.seedRecordings(
    Array.from({length: recordingCount}, (_, index) =>
      createRecording({
        name: `Take ${index}`,
        createdAt: '2026-01-01T00:00:00.000Z',
      }),
    ),
  );

  await expect(async () => {
    await page.getByTestId('recording-row').last().scrollIntoViewIfNeeded();
    expect(await settings.getRow('Sweep').count()).toBe(1);
  }).toPass({intervals: [100]});

  await expect
    .poll(() => page.getByTestId('recording-row').count())
    .toBeLessThan(recordingCount / 2);
});

test('the header button scrolls to the recordings', async ({settings}) => {
  await expect(settings.getRow('Sweep')).not.toBeInViewport();
  await settings.pressButton('Go to recordings');

  await expect(settings.getRow('Sweep')).toBeInViewport();
});
