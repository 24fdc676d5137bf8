import {expect, getPagePoint, test} from '../support/test';
import {getRadio} from './locators';

async function dragFader(touch, fader, fromPosition, toPosition) {
  await touch.pressFinger(0, await getPagePoint(fader, 0.5, fromPosition));
  await touch.moveFinger(0, await getPagePoint(fader, 0.5, toPosition));
  await touch.liftFinger(0);
}

async function readRange(app) {
  const {minHz, maxHz} = (await app.readSettings()).effect;
  return {minHz, maxHz};
}

test.beforeEach(async ({app, page}) => {
  await app.openPage();
  await getRadio(page, 'Free Hz').click();
});

test('the middle of a 1 to 16 Hz pad reads 4 Hz', async ({page, pad}) => {
  await pad.pressAt(0.5, 0.5);
  await expect(page.getByTestId('pad-readout-detail')).toHaveValue(/^250 ms/);
  await expect(page.getByTestId('pad-readout-title')).toHaveValue('4 Hz');
});

test('the readout for screen readers catches up when a slide stops', async ({
  pad,
}) => {
  await pad.pressAt(0.71, 0.5);
  await pad.moveTo(0.75, 0.5, 4);
  await expect(pad.readout).toHaveText('8 Hz');
});

test('the faders are shown in Free Hz only', async ({page}) => {
  await expect(page.getByTestId('fader-min')).toContainText('1 Hz');
  await expect(page.getByTestId('fader-max')).toContainText('16 Hz');
  await getRadio(page, 'Beat').click();
  await expect(page.getByTestId(/^fader-/)).toHaveCount(0);
});

test('dragging max below min pushes min down', async ({app, page, touch}) => {
  await dragFader(touch, page.getByTestId('fader-max'), 0.8, 0.28);
  await expect(page.getByTestId('fader-min')).toContainText(/0\.\d+ Hz/);
  const {minHz, maxHz} = await readRange(app);
  expect(maxHz).toBeLessThan(1);
  expect(maxHz - minHz).toBeCloseTo(0.1, 6);
});

test('dragging min to the top pushes max to its limit', async ({
  app,
  page,
  touch,
}) => {
  await dragFader(touch, page.getByTestId('fader-min'), 0.4, 0.99);
  await expect
    .poll(() => readRange(app))
    .toEqual({minHz: expect.closeTo(39.9), maxHz: 40});
  await expect(page.getByTestId('fader-min')).toContainText('39.9 Hz');
});

test('the keyboard moves a fader, and the pad labels follow', async ({
  page,
}) => {
  await page.getByRole('slider', {name: 'Maximum frequency'}).press('End');
  await expect(page.getByTestId('pad-labels')).toContainText('33');
});
