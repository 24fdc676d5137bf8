import {FRAME_SIZES, expect, test} from '../support/test';
import {getRadio, getSwitch, readPadPosition} from './locators';

test.describe('with audio running', () => {
  test.beforeEach(({app}) => app.openPage());

  test('a held finger sounds its division, and a lift releases it', async ({
    app,
    page,
    pad,
  }) => {
    await pad.pressAt(0.65, 0.5);
    await expect(pad.readout).toHaveText('1/16');
    await expect(page.getByTestId('pad-readout-detail')).toHaveValue(
      '125 ms · depth 50%',
    );
    await pad.releasePointer();
    await app.waitForStatus({isEngaged: false});
    await expect(pad.readout).toHaveText('Ready');
  });

  test('Latch holds the effect after a lift until it is turned off', async ({
    app,
    page,
    pad,
  }) => {
    await getSwitch(page, 'Latch').click();
    await pad.tapAt(0.45, 0.5);
    await app.waitForStatus({
      isEngaged: true,
      isLatched: true,
      divisionIndex: 4,
    });
    await getSwitch(page, 'Latch').click();
    await app.waitForStatus({isEngaged: false});
  });

  test('a quantized press says that it waits for the beat', async ({
    app,
    page,
    pad,
  }) => {
    await app.updateSettings({fxMode: 'gate', standaloneBpm: 40});
    await expect
      .poll(async () => (await app.readStatus()).beatInBar)
      .toBeLessThan(1);
    await pad.pressAt(0.05, 0.5);
    await expect(page.getByTestId('pad-readout-detail')).toHaveValue(
      'Waiting for the beat',
    );
  });

  test('a finger that leaves the pad is held at its edge', async ({
    app,
    pad,
  }) => {
    await pad.pressAt(0.5, 0.5);
    await pad.moveTo(1.03, 1.15, 20);
    await app.waitForStatus({isEngaged: true, x: expect.closeTo(1), y: 1});
  });

  test('a highlight note lights its zone', async ({page, midi}) => {
    await midi.connectDevice();
    await midi.sendNoteOn(67);
    await expect
      .poll(() => readPadPosition(page, 'pad-zone'))
      .toMatchObject({x: expect.closeTo(0.75)});
    await expect(page.getByTestId('pad-zone')).not.toHaveCSS('opacity', '0');
  });

  test('the hint gives way to a touch', async ({page, pad}) => {
    await expect(page.getByTestId('pad-hint')).toHaveCSS('opacity', '1');
    await pad.pressAt(0.5, 0.5);
    await expect(page.getByTestId('pad-hint')).toHaveCSS('opacity', '0');
  });

  test('the reverse band follows the Reverse setting and the mode', async ({
    app,
    page,
  }) => {
    await expect(page.getByTestId('pad-layers')).toContainText('Reverse');
    await app.updateSettings({reverse: 'never'});
    await expect(page.getByTestId('pad-layers')).not.toContainText(/reverse/i);
    await app.updateSettings({reverse: 'always'});
    await expect(page.getByTestId('pad-layers')).toContainText(
      'Always reversed',
    );
    await getRadio(page, 'Trance Gate').click();
    await expect(page.getByTestId('pad-layers')).not.toContainText(/reverse/i);
  });

  test('the keyboard moves, holds and releases the pad', async ({app, pad}) => {
    await pad.locator.press('ArrowRight');
    await pad.locator.press('Space');
    await pad.locator.press('ArrowUp');
    await expect(pad.locator).toHaveAttribute(
      'aria-valuetext',
      '1/8T, depth 80%',
    );
    await app.waitForStatus({
      isEngaged: true,
      divisionIndex: 5,
      y: expect.closeTo(0.8),
    });
    await pad.locator.press('Space');
    await app.waitForStatus({isEngaged: false});
  });

  test('the pad draws the finger after audio stops', async ({page, pad}) => {
    await pad.pressAt(0.5, 0.5);
    await page.evaluate(() => window.gatefold.context.suspend());
    await pad.moveTo(0.25, 0.7);
    await expect(page.getByTestId('pad-readout-detail')).toHaveValue(
      'Audio is not running',
    );
    await expect(pad.readout).toHaveText('1/4');
    expect(await readPadPosition(page, 'pad-cursor')).toEqual({
      x: expect.closeTo(0.25),
      y: expect.closeTo(0.7),
    });
  });
});

for (const [reducedMotion, isMoving] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`the pulse ${
    isMoving ? 'moves' : 'is still'
  } with motion set to ${reducedMotion}`, async ({app, page, pad}) => {
    await page.emulateMedia({reducedMotion});
    await app.openPage();
    await pad.pressAt(0.45, 0.5);
    await expect(page.getByTestId('pad-readout-detail')).toHaveValue(/250 ms/);
    const transformCount = await page
      .getByTestId('pad-pulse')
      .evaluate(async pulse => {
        const transforms = new Set();
        for (let frameIndex = 0; frameIndex < 30; frameIndex++) {
          await new Promise(requestAnimationFrame);
          transforms.add(pulse.style.transform);
        }
        return transforms.size;
      });
    expect(transformCount > 1).toBe(isMoving);
  });
}

for (const [name, size] of Object.entries(FRAME_SIZES)) {
  test(`the pad takes more than half of the ${name} frame`, async ({
    app,
    page,
    pad,
  }) => {
    await page.setViewportSize(size);
    await app.openPage({isPlugin: size.height < 300});
    const {width, height} = await pad.locator.boundingBox();
    expect((width * height) / (size.width * size.height)).toBeGreaterThan(0.5);
  });
}
