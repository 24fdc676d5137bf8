import {expect, test} from '../support/test';
import {getSwitch} from './locators';
import {startStatusTrace} from './statusTrace';

const QUARTER_ZONE = 2;
const SIXTEENTH_ZONE = 6;
/** About a fifth of a 1/16 cycle at 40 BPM and 44.1 kHz. */
const MAX_SAMPLE_GAP_FRAMES = 3500;

function waitForCycle(page, divisionIndex, minPhase = 0, maxPhase = 1) {
  return page.waitForFunction(
    expected => {
      const status = window.gatefold.getEngine(0).readStatus();
      return (
        status.isEngaged &&
        status.divisionIndex === expected.divisionIndex &&
        status.phase >= expected.minPhase &&
        status.phase <= expected.maxPhase
      );
    },
    {divisionIndex, minPhase, maxPhase},
  );
}

/** Moves from 1/4 to 1/16, and repeats until the change was mid-cycle and closely sampled. */
async function measurePhaseChange(page, pad) {
  let before;
  let after;
  await pad.pressAt(0.25, 0.5);
  await expect(async () => {
    await pad.moveTo(0.25, 0.5);
    await waitForCycle(page, QUARTER_ZONE);
    const stopTrace = await startStatusTrace(page);
    await waitForCycle(page, QUARTER_ZONE, 0.3, 0.45);
    await pad.moveTo(0.65, 0.5);
    await waitForCycle(page, SIXTEENTH_ZONE);
    const trace = await stopTrace();
    before = trace.findLast(status => status.divisionIndex === QUARTER_ZONE);
    after = trace.find(status => status.divisionIndex === SIXTEENTH_ZONE);
    expect(after.renderedFrameCount - before.renderedFrameCount).toBeLessThan(
      MAX_SAMPLE_GAP_FRAMES,
    );
    expect(Math.abs(before.phase - 0.5)).toBeLessThan(0.25);
  }).toPass();
  return after.phase - before.phase;
}

for (const quantize of [true, false]) {
  test.describe(`with Quantize ${quantize ? 'on' : 'off'}`, () => {
    test.beforeEach(async ({app}) => {
      await app.openPage();
      await app.updateSettings({fxMode: 'gate', standaloneBpm: 40, quantize});
    });

    test('Retrigger restarts the envelope at a division change', async ({
      app,
      page,
      pad,
    }) => {
      await app.getButton('Settings').click();
      await getSwitch(page, 'Envelope retrigger').click();
      await app.getButton('Back').click();
      expect(await measurePhaseChange(page, pad)).toBeLessThan(0);
    });

    test('without Retrigger the envelope continues', async ({page, pad}) => {
      expect(await measurePhaseChange(page, pad)).toBeGreaterThan(0);
    });
  });
}
