import {expect, test} from '../support/test';

/** A take of 5 to 9 beats is two bars long. */
async function recordTwoBars(app, page) {
  await app.beginTake();
  await page.waitForFunction(
    () => window.gatefold.getEngine(0).readStatus().recordedBeats >= 5,
  );
  await app.getButton('Record').click();
}

function getNameField(page) {
  return page.getByRole('textbox', {name: 'Name'});
}

test.beforeEach(({app}) => app.openPage());

test('a two-bar take saved as "Sweep" is listed', async ({app, page}) => {
  await app.updateSettings({standaloneBpm: 60});
  await app.getButton('Settings').click();
  await expect(
    page.getByText('No recordings yet — press Record on the pad.'),
  ).toBeVisible();
  await app.getButton('Back').click();

  // A take of 5 to 9 beats is two bars long.
  await recordTwoBars(app, page);
  await expect(getNameField(page)).toHaveValue('Recording 1');
  await getNameField(page).fill('Sweep');
  await app.getButton('Save').click();

  await expect(app.getButton('Sweep, 2 bars')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await app.getButton('Settings').click();
  await expect(
    page
      .getByLabel(/^Sweep/)
      .filter({visible: true})
      .first(),
  ).toContainText('2 bars');
});

test('Record counts to the bar, then shows its progress', async ({
  app,
  page,
}) => {
  await app.updateSettings({standaloneBpm: 40});
  await expect
    .poll(async () => (await app.readStatus()).beatInBar)
    .toBeLessThan(1);
  await app.getButton('Record').click();
  await expect(page.getByTestId('record-countdown')).toHaveValue(/^[1-4]$/);
  await expect(app.getButton('Record')).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByTestId('transport-progress')).toHaveValue(
    'Bar 1 of 16',
  );
});

test('recording stops by itself after 16 bars', async ({app, page, pad}) => {
  await app.updateSettings({standaloneBpm: 300});
  await app.getButton('Record').click();
  await pad.pressAt(0.5, 0.5);
  await expect(page.getByRole('dialog')).toContainText('16 bars', {
    timeout: 60_000,
  });
});

test('a take under one beat is discarded with a toast', async ({app, page}) => {
  await app.updateSettings({standaloneBpm: 40, quantize: false});
  // In the page, because a round trip to the test can exceed one beat on a loaded machine.
  await page.evaluate(async () => {
    const engine = window.gatefold.getEngine(0);
    engine.setRecording(true);
    while (!engine.readStatus().isRecording) {
      await new Promise(resolve => setTimeout(resolve));
    }
    engine.setRecording(false);
  });
  await expect(page.getByRole('alert')).toContainText('Too short to keep');
});

test('Discard drops the take', async ({app, page}) => {
  await app.recordTake();
  await app.getButton('Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.reloadPage();
  expect(await app.listRecordings()).toEqual([]);
});

test('closing the name sheet keeps the take under its default name', async ({
  app,
}) => {
  await app.recordTake();
  await app.getButton('Close').click();
  await expect
    .poll(() => app.listRecordings())
    .toMatchObject([{name: 'Recording 1'}]);
});

test('a restart with the name sheet open keeps the take', async ({
  app,
  page,
}) => {
  await app.recordTake();
  await expect(getNameField(page)).toBeVisible();
  await app.reloadPage();
  expect(await app.listRecordings()).toMatchObject([{name: 'Recording 1'}]);
});

test('a blank name is refused in the field', async ({app, page}) => {
  await app.recordTake();
  await getNameField(page).fill('   ');
  await app.getButton('Save').click();
  await expect(getNameField(page)).toHaveAttribute('aria-invalid', 'true');
});

test('a name is trimmed and keeps emoji, quotes and slashes', async ({
  app,
  page,
}) => {
  await app.recordTake();
  await getNameField(page).fill(' 🎛️ "Drop" 1/16 ');
  await getNameField(page).press('Enter');
  await expect
    .poll(() => app.listRecordings())
    .toMatchObject([{name: '🎛️ "Drop" 1/16'}]);
});

test('a take that cannot be saved is kept until saving works', async ({
  app,
  page,
  files,
}) => {
  await files.setDiskFull(true);
  await app.recordTake();
  await getNameField(page).fill('Sweep');
  await expect(page.getByRole('dialog')).toContainText('Your take is not lost');
  await app.getButton('Close').click();
  await expect(page.getByText('A take is not saved yet')).toBeVisible();

  await files.setDiskFull(false);
  await app.getButton('Try again').click();
  await app.getButton('Save').click();

  await expect
    .poll(() => app.listRecordings())
    .toMatchObject([{name: 'Sweep'}]);
});

test('Keep that turns the last phrase into a recording', async ({app, pad}) => {
  await pad.pressAt(0.25, 0.5);
  await app.waitForStatus({isEngaged: true});
  await pad.releasePointer();
  await app.getButton('Keep that').click();
  await app.getButton('Save').click();
  await expect
    .poll(() => app.listRecordings())
    .toMatchObject([{name: 'Recording 1'}]);
});

test('Keep that says what to do if nothing was played', async ({app, page}) => {
  await app.getButton('Keep that').click();
  await expect(page.getByRole('alert')).toContainText('Nothing to keep yet');
});
