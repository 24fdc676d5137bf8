import {expect, test} from '../support/test';
import {getRadio} from './locators';

async function readMeterWidth(page) {
  const track = await page.getByTestId('input-meter').boundingBox();
  const bar = await page.getByTestId('input-meter-bar').boundingBox();
  return Math.round(bar.x + bar.width - track.x);
}

test.describe('with microphone access denied', () => {
  test.beforeEach(async ({app, page}) => {
    await app.openPage({startsOnMicrophone: true});
    await expect(page.getByRole('alert')).toContainText(
      'Microphone access is off',
    );
  });

  test('the pad stays usable and silent', async ({app, pad}) => {
    await pad.pressAt(0.45, 0.5);
    await app.waitForStatus({isEngaged: true, inputLevel: 0});
  });

  test('the notice links to the system settings', async ({app, page}) => {
    const dialogMessages = [];
    page.on('dialog', dialog => {
      dialogMessages.push(dialog.message());
      return dialog.dismiss();
    });
    await app.getButton('Open system settings').click();
    await expect
      .poll(() => dialogMessages)
      .toEqual([expect.stringContaining('site settings')]);
  });

  test('the demo loop replaces the notice and moves the level meter', async ({
    app,
    page,
  }) => {
    expect(await readMeterWidth(page)).toBe(0);
    await app.getButton('Use demo loop').click();
    await expect(page.getByRole('alert')).toBeHidden();
    await expect.poll(() => readMeterWidth(page)).toBeGreaterThan(20);
  });

  test('granting access starts the input', async ({app, page, microphone}) => {
    await microphone.grantPermission();
    await expect(page.getByRole('alert')).toBeHidden();
    await expect
      .poll(async () => (await app.readStatus()).inputLevel)
      .toBeGreaterThan(0.1);
  });
});

test.describe('with microphone access granted', () => {
  test.beforeEach(async ({app, microphone}) => {
    await microphone.grantPermission();
    await app.openPage({startsOnMicrophone: true});
  });

  for (const name of ['Demo loop', 'Fake Audio Input 1']) {
    test(`the input sheet selects "${name}"`, async ({app, page}) => {
      await page.getByRole('button', {name: /^Input: /}).click();
      await getRadio(page, name).click();
      await expect(app.getButton(`Input: ${name}`)).toBeVisible();
    });
  }

  test('a microphone that would feed the speaker asks for headphones', async ({
    app,
    page,
    microphone,
  }) => {
    await microphone.overrideState({isFeedbackBlocked: true});
    await expect(page.getByRole('alert')).toContainText('Connect headphones');
    await app.getButton('Use demo loop').click();
    await expect(app.getButton('Input: Demo loop')).toBeVisible();
  });

  test('Resume restarts audio after an interruption', async ({
    app,
    page,
    microphone,
  }) => {
    await microphone.overrideState({
      errorMessage: 'A call interrupted the audio.',
    });
    await expect(page.getByRole('alert')).toContainText(
      'A call interrupted the audio.',
    );
    // A phone clears the interruption when audio restarts.
    await page.evaluate(() => {
      const {audioInput} = window.gatefold.shell;
      audioInput.startWithInput = () => audioInput.overrideState({});
    });
    await app.getButton('Resume audio').click();
    await expect(page.getByRole('alert')).toBeHidden();
  });
});
