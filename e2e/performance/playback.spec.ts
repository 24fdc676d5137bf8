import {createRecording, expect, test} from '../support/test';
import {readPadPosition} from './locators';
import {startStatusTrace} from './statusTrace';

const FAST_POLLING = {intervals: [50]};

async function readCursorX(page) {
  return (await readPadPosition(page, 'pad-cursor')).x;
}

test.beforeEach(({app}) => app.openPage());

test('Play with no recordings says how to make one', async ({app, page}) => {
  await app.getButton('Play').click();
  await expect(page.getByRole('alert')).toContainText('Press Record');
});

test('the strip mounts only the recordings near its viewport', async ({
  page,
  files,
}) => {
  await files.seedRecordings(
    Array.from({length: 200}, () => createRecording()),
  );
  const cards = page.getByTestId('recording-strip').getByRole('button');
  await expect(cards.first()).toBeVisible();
  expect(await cards.count()).toBeLessThan(20);
});

test.describe('with a two-bar sweep', () => {
  const sweep = createRecording();

  test.beforeEach(({files}) => files.seedRecordings([sweep]));

  async function pressPlay(app, page) {
    await app.updateSettings({selectedRecordingId: sweep.id});
    await expect(app.getButton('Sweep, 2 bars')).toHaveAttribute(
      'aria-pressed',
      'true',
    );
    await app.getButton('Play').click();
    await expect(page.getByTestId('playback-path')).toBeVisible();
  }

  test('Play with nothing selected says how to choose', async ({app, page}) => {
    await app.getButton('Play').click();
    await expect(page.getByRole('alert')).toContainText('Choose a recording');
  });

  test('the cursor repeats the path every two bars', async ({app, page}) => {
    await pressPlay(app, page);
    const stopTrace = await startStatusTrace(page);
    await expect
      .poll(() => readCursorX(page), FAST_POLLING)
      .toBeGreaterThan(0.7);
    await expect.poll(() => readCursorX(page), FAST_POLLING).toBeLessThan(0.3);
    await expect
      .poll(() => readCursorX(page), FAST_POLLING)
      .toBeGreaterThan(0.7);

    const trace = await stopTrace();
    const [first, last] = [trace[0], trace.at(-1)];
    const loopFrameCount =
      4 * (await page.evaluate(() => window.gatefold.context.sampleRate));
    const elapsedLoops =
      (last.renderedFrameCount - first.renderedFrameCount) / loopFrameCount;
    const sweepWidth = sweep.points[1].x - sweep.points[0].x;
    const wholeLoops = elapsedLoops - (last.x - first.x) / sweepWidth;
    expect(wholeLoops).toBeCloseTo(Math.max(1, Math.round(wholeLoops)), 2);
  });

  test('a finger overrides playback until it lifts', async ({
    app,
    page,
    pad,
  }) => {
    await pressPlay(app, page);
    await pad.pressAt(0.95, 0.1);
    await app.waitForStatus({sourceIndex: 0, y: expect.closeTo(0.1)});
    await pad.releasePointer();
    await app.waitForStatus({sourceIndex: 2, isEngaged: true});
  });

  test('a second press of Play stops playback', async ({app, page}) => {
    await pressPlay(app, page);
    await app.getButton('Play').click();
    await expect(page.getByTestId('playback-path')).toBeHidden();
    await app.waitForStatus({isPlaying: false, isEngaged: false});
  });

  test('a tap in the strip waits for the bar, then plays', async ({app}) => {
    await app.updateSettings({standaloneBpm: 40});
    await expect
      .poll(async () => (await app.readStatus()).beatInBar)
      .toBeLessThan(1);
    await app.getButton('Sweep, 2 bars').click();
    await expect(app.getButton('Sweep, Waiting')).toBeVisible();
    await expect(app.getButton('Sweep, Playing')).toBeVisible();
  });

  test('the strip gives way in a small window', async ({page}) => {
    await page.setViewportSize({width: 320, height: 568});
    await expect(page.getByTestId('recording-strip')).toBeHidden();
  });
});
