import {getMedian} from '../dev/bench/statistics';
import {findGateOnsets, getCycleLengthsMs} from './support/audioAnalysis';
import {expect, test} from './support/test';
import {TONE_AMPLITUDE} from './support/tone';
import {WORKBENCH_VIEWPORT} from './support/workbenchDriver';

const EIGHTH_ZONE_X = 0.45;
const CYCLE_SECONDS = 0.25;

/** Returns the pulse's size, from 0 to 1, at each redraw, with the audio time of that redraw. */
async function samplePulse(page, durationSeconds) {
  const samples = await page.getByTestId('pad-pulse').evaluate(
    (pulse, duration) =>
      new Promise(resolve => {
        const {context} = window.gatefold;
        const endTime = context.currentTime + duration;
        const redraws = [];
        new MutationObserver((_, observer) => {
          const scale = new DOMMatrix(pulse.style.transform).a;
          redraws.push({scale, time: context.currentTime});
          if (context.currentTime > endTime) {
            observer.disconnect();
            resolve(redraws);
          }
        }).observe(pulse, {attributeFilter: ['style']});
      }),
    durationSeconds,
  );
  const minScale = Math.min(...samples.map(({scale}) => scale));
  const maxScale = Math.max(...samples.map(({scale}) => scale));
  return samples.map(({scale, time}) => ({
    size: (scale - minScale) / (maxScale - minScale),
    time,
  }));
}

test('the first touch of the pad starts the demo loop', async ({
  page,
  app,
  pad,
  audioOutput,
}) => {
  await app.openPage({startsAudio: false});
  expect(await page.evaluate(() => window.gatefold.context.state)).toBe(
    'suspended',
  );

  await pad.locator.tap();

  await expect.poll(() => audioOutput.measurePeak()).toBeGreaterThan(0.05);
});

test.describe('Trance Gate held at 1/8 with y = 1, at 120 BPM', () => {
  test.use({viewport: WORKBENCH_VIEWPORT});

  test.beforeEach(async ({app, pad, workbench, audioOutput}) => {
    await app.openPage({hasWorkbench: true});
    await workbench.playTestTone();
    await expect
      .poll(() => audioOutput.measurePeak())
      .toBeCloseTo(TONE_AMPLITUDE);
    await app.root.getByRole('radio', {name: 'Trance Gate'}).click();
    await pad.pressAt(EIGHTH_ZONE_X, 1);
    await app.waitForStatus({isEngaged: true});
  });

  test('gates the output at 250 ms per cycle', async ({audioOutput}) => {
    const cycleLengthsMs = getCycleLengthsMs(await audioOutput.captureAudio(2));

    expect(cycleLengthsMs.length).toBeGreaterThanOrEqual(6);
    for (const lengthMs of cycleLengthsMs) {
      expect(Math.abs(lengthMs - 250)).toBeLessThan(1.5);
    }
  });

  test('pulses the cursor in phase with the output', async ({
    page,
    audioOutput,
  }) => {
    const [onsetTime] = findGateOnsets(await audioOutput.captureAudio(0.6));

    async function measurePhaseError() {
      const errors = (await samplePulse(page, 2)).map(({size, time}) => {
        const difference = (time - onsetTime) / CYCLE_SECONDS - size;
        return Math.abs(difference - Math.round(difference));
      });
      return getMedian(errors);
    }

    // A pulse at any other rate has a median error of 0.25 cycles.
    await expect.poll(measurePhaseError, {timeout: 60_000}).toBeLessThan(0.15);
  });

  test('passes the input unchanged after the release', async ({
    app,
    pad,
    audioOutput,
  }) => {
    await pad.releasePointer();
    await app.waitForStatus({isEngaged: false});

    expect(await audioOutput.measureCycleMs()).toBeNaN();
    expect(await audioOutput.measurePeak()).toBeCloseTo(TONE_AMPLITUDE);
  });
});

test.describe('microphone', () => {
  test('passes through the effect', async ({
    app,
    pad,
    microphone,
    audioOutput,
  }) => {
    await microphone.grantPermission();
    await app.openPage({startsOnMicrophone: true});
    await app.updateSettings({fxMode: 'gate'});

    await pad.pressAt(EIGHTH_ZONE_X, 1);

    await expect.poll(() => audioOutput.measureCycleMs()).toBeCloseTo(250, -1);
  });

  test('is silent while access is denied', async ({app, audioOutput}) => {
    await app.openPage({startsOnMicrophone: true});

    await expect(app.root.getByText('Microphone access is off')).toBeVisible();
    expect(await audioOutput.measurePeak()).toBe(0);
  });

  test('sounds at unity gain once access is granted', async ({
    app,
    microphone,
    audioOutput,
  }) => {
    await app.openPage({startsOnMicrophone: true});
    await expect(app.root.getByText('Microphone access is off')).toBeVisible();

    await microphone.grantPermission();

    await expect
      .poll(() => audioOutput.measurePeak())
      .toBeCloseTo(TONE_AMPLITUDE, 1);
  });
});
