import {expect, test} from '../support/test';
import {getSwitch} from './locators';

function getBpmField(page) {
  return page.getByRole('textbox', {name: 'BPM'});
}

async function submitBpm(page, text) {
  await getBpmField(page).fill(text);
  await getBpmField(page).press('Enter');
}

async function readBpm(app) {
  return (await app.readSettings()).effect.standaloneBpm;
}

/** Returns the time of the latest bar line on the audio clock, at 120 BPM. */
function readDownbeatSeconds(page) {
  return page.evaluate(() => {
    const status = window.gatefold.getEngine(0).readStatus();
    return (
      status.renderedFrameCount / window.gatefold.context.sampleRate -
      status.beatInBar / 2
    );
  });
}

/** Returns how much later the bar lines are than at launch, from -1 to 1 second. */
async function readGridOffsetSeconds(page) {
  return (((await readDownbeatSeconds(page)) + 3) % 2) - 1;
}

test.beforeEach(({app}) => app.openPage());

for (const [text, expected] of [
  ['128,5', 128.5],
  [' 90 ', 90],
]) {
  test(`a BPM typed as "${text}" sets ${expected}`, async ({app, page}) => {
    await submitBpm(page, text);
    await expect(getBpmField(page)).toHaveValue(String(expected));
    await app.waitForStatus({bpm: expected});
  });
}

for (const text of ['', 'abc', '999']) {
  test(`a BPM typed as "${text}" keeps the tempo and says the range`, async ({
    app,
    page,
  }) => {
    await submitBpm(page, text);
    await expect(page.getByRole('alert')).toHaveText(
      'Enter a tempo from 40 to 300 BPM.',
    );
    await expect(getBpmField(page)).toHaveValue('120');
    expect(await readBpm(app)).toBe(120);
  });
}

test.describe('the tempo sheet', () => {
  test.beforeEach(({app}) => app.getButton('Tempo').click());

  test('taps 600 ms apart set 100 BPM', async ({app, page}) => {
    await app.getButton('Tap tempo').hover();
    const startTimeMs = Date.now();
    for (let tapIndex = 0; tapIndex < 4; tapIndex++) {
      await page.clock.setFixedTime(startTimeMs + 600 * tapIndex);
      await app.getButton('Tap tempo').click();
    }
    await expect.poll(() => readBpm(app)).toBeCloseTo(100);
    await expect(page.getByTestId('tempo-readout')).toHaveValue('100 BPM');
  });

  test('Set downbeat starts a bar at the press', async ({app, page}) => {
    await expect(async () => {
      await expect
        .poll(async () => Math.floor((await app.readStatus()).beatInBar), {
          intervals: [50],
        })
        .toBe(1);
      await app.getButton('Set downbeat').click();
      await expect
        .poll(() => readGridOffsetSeconds(page))
        .not.toBeCloseTo(0, 3);
      expect((await app.readStatus()).beatInBar).toBeLessThan(1);
    }).toPass();
  });

  for (const [name, expectedSeconds] of [
    ['Nudge ahead', -0.01],
    ['Nudge back', 0.01],
  ]) {
    test(`${name} moves the grid by 10 ms`, async ({app, page}) => {
      await app.getButton(name).click();
      await expect
        .poll(() => readGridOffsetSeconds(page))
        .toBeCloseTo(expectedSeconds, 3);
    });
  }

  test('Follow MIDI clock takes the tempo from a device', async ({
    app,
    page,
    midi,
  }) => {
    await getSwitch(page, 'Follow MIDI clock').click();
    await expect(page.getByText('Waiting for a clock')).toBeVisible();
    await midi.connectDevice();
    await midi.startClock(140);
    await expect(page.getByText('Following the incoming clock')).toBeVisible();
    await expect
      .poll(async () => (await app.readStatus()).bpm)
      .toBeCloseTo(140, 0);
  });
});
