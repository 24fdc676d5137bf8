import {DEFAULT_EFFECT_SETTINGS} from '../../src/types/settings';
import {expect, getPagePoint} from '../support/test';
import {test} from './settingsDriver';

function pollEffectSettings(app) {
  return expect.poll(async () => (await app.readSettings()).effect);
}

async function dragFinger(touch, start, end) {
  const stepCount = 10;
  await touch.pressFinger(0, start);
  for (let step = 1; step <= stepCount; step++) {
    await touch.moveFinger(0, {
      x: start.x + ((end.x - start.x) * step) / stepCount,
      y: start.y + ((end.y - start.y) * step) / stepCount,
    });
  }
  await touch.liftFinger(0);
}

test.beforeEach(({settings}) => settings.launchScreen());

for (const [role, name, changes] of [
  ['switch', 'Envelope retrigger', {retrigger: true}],
  ['switch', 'Catch late touches', {catchLate: true}],
  ['switch', 'Release on the beat', {releaseOnGrid: true}],
  ['radio', 'Next', {capture: 'next'}],
  ['radio', 'Never', {reverse: 'never'}],
] as const) {
  test(`the ${name} ${role} changes only its own engine setting`, async ({
    app,
    settings,
  }) => {
    await settings.getControl(role, name).tap();

    await expect(settings.getControl(role, name)).toBeChecked();
    await pollEffectSettings(app).toEqual({
      ...DEFAULT_EFFECT_SETTINGS,
      ...changes,
    });
  });
}

for (const [name, key, changes, valueText] of [
  ['Rise / fall', 'ArrowRight', {riseFall: 0.11}, '11%'],
  ['Curve', 'Home', {curve: -1}, '−1.00'],
  ['Intensity', 'PageDown', {intensity: 0.9}, '90%'],
  ['Mix', 'ArrowLeft', {mix: 0.99}, '99%'],
] as const) {
  test(`${key} on the ${name} slider changes only its own engine setting`, async ({
    app,
    settings,
  }) => {
    const slider = settings.getControl('slider', name);
    await slider.press(key);

    await expect(slider).toHaveAttribute('aria-valuetext', valueText);
    await pollEffectSettings(app).toEqual({
      ...DEFAULT_EFFECT_SETTINGS,
      ...changes,
    });
  });
}

test('dragging Intensity to the middle halves the depth on the pad', async ({
  app,
  pad,
  settings,
  touch,
}) => {
  const slider = settings.getControl('slider', 'Intensity');
  await dragFinger(
    touch,
    await getPagePoint(slider, 0.96),
    await getPagePoint(slider, 0.5),
  );
  await settings.pressButton('Back');
  await pad.pressAt(0.45, 0.8);

  await app.waitForStatus({isEngaged: true, depth: expect.closeTo(0.4)});
});

test('Reverse Always reverses a roll at the bottom of the pad', async ({
  app,
  pad,
  settings,
}) => {
  await settings.getControl('radio', 'Always').click();
  await settings.pressButton('Back');
  await pad.pressAt(0.45, 0.1);

  await app.waitForStatus({isEngaged: true, isReversed: true});
});

for (const [role, name] of [
  ['slider', 'Intensity'],
  ['switch', 'Envelope retrigger'],
] as const) {
  test(`a scroll that starts on a ${role} changes no setting`, async ({
    app,
    settings,
    touch,
  }) => {
    const control = settings.getControl(role, name);
    const start = await getPagePoint(control);
    await dragFinger(touch, start, {x: start.x + 30, y: start.y - 200});

    await expect
      .poll(async () => (await getPagePoint(control)).y)
      .toBeLessThan(start.y - 100);
    expect((await app.readSettings()).effect).toEqual(DEFAULT_EFFECT_SETTINGS);
  });
}

test('the graph peaks at the Rise / fall position', async ({
  page,
  settings,
}) => {
  await settings.getControl('slider', 'Rise / fall').click();

  const readPeakPhase = () =>
    page.getByTestId('envelope-curve').evaluate(path => {
      const points = path
        .getAttribute('d')
        .slice(1)
        .split(' ')
        .map(pair => pair.split(',').map(Number));
      const [peakX] = points.toSorted((a, b) => a[1] - b[1])[0];
      return peakX / points.at(-1)[0];
    });
  await expect.poll(readPeakPhase).toBeCloseTo(0.5);
});

test('the space bar toggles a focused switch', async ({settings}) => {
  const control = settings.getControl('switch', 'Envelope retrigger');
  await control.press('Space');

  await expect(control).toBeChecked();
});
