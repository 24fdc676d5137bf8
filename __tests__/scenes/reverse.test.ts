import {BAR, BEAT, FADE, MILLISECOND, touchZone} from './support/sceneEvents';
import {expectReadFrames, traceScene} from './support/traceScene';

/** The frame of the engage. */
const T = 2 * BAR;
const FREE_RETRIGGER = {quantize: false, retrigger: true};
const TOP = 0.9;

const traceRoll = (events, settings = {}) => traceScene({settings, events});

test('plays the same repeat backwards', () => {
  const trace = traceRoll([touchZone(T, '1/4', TOP)]);

  expectReadFrames(
    trace,
    [T + FADE, T + BEAT - FADE],
    frame => T - 1 - (frame - T),
  );
  expect(trace.getReadFrame(T + BEAT + 1000)).toBe(T - 1001);
});

test.each([
  ['at y = 0.85', 0.85, {}],
  ['at intensity 0', 1, {intensity: 0}],
])('is off %s', (_, y, settings) => {
  const trace = traceRoll([touchZone(T, '1/4', y)], settings);

  expect(trace.getReadFrame(T + 1000)).toBe(T - BEAT + 1000);
});

test('does not apply to Trance Gate', () => {
  const trace = traceRoll([touchZone(T, '1/4', TOP)], {fxMode: 'gate'});

  expectReadFrames(trace, [T, T + BEAT], frame => frame);
});

test("plays a shorter division's repeat backwards", () => {
  const trace = traceRoll([
    touchZone(T, '1/4', TOP),
    touchZone(T + 7000, '1/16', TOP),
  ]);

  expect(trace.getReadFrame(T + BEAT + 1000)).toBe(T - BEAT + 5999 - 1000);
});

test.each([
  ['upwards', 0.5, TOP, T - 4001],
  ['downwards', TOP, 0.5, T - BEAT + 4000],
])(
  'crossing y = 0.85 %s mirrors the read point at once',
  (_, fromY, toY, expectedFrame) => {
    const trace = traceRoll([
      touchZone(T, '1/4', fromY),
      touchZone(T + 3000, '1/4', toY),
    ]);

    expect(trace.getReadFrame(T + 4000)).toBe(expectedFrame);
  },
);

test('a mirror that falls outside the slice begins the repeat again', () => {
  const trace = traceRoll(
    [
      touchZone(T, '1/4'),
      touchZone(T + 18000, '1/16'),
      touchZone(T + 19000, '1/16', TOP),
    ],
    FREE_RETRIGGER,
  );

  expect(trace.getReadFrame(T + 20000)).toBe(T - BEAT + 5999 - 1000);
});

test("the start of the slice leads to the slice's end", () => {
  const trace = traceRoll(
    [touchZone(T, '1/16', TOP), touchZone(T + 3000, '1/8', TOP)],
    FREE_RETRIGGER,
  );

  expect(trace.getReadFrame(T + 11000)).toBe(T - 11001);
  expect(trace.getReadFrame(T + 13000)).toBe(T - 1001);
});

test("the start of the held audio leads to the slice's end", () => {
  const trace = traceRoll(
    [
      touchZone(T, '1/16', TOP),
      touchZone(T + 1000, '1', TOP),
      touchZone(T + 90000, '1/4', TOP),
    ],
    FREE_RETRIGGER,
  );
  const fadeMargin = trace.getReadFrame(T + BAR + 4000) - (T - 4001);

  expect(trace.getReadFrame(T + 95000)).toBe(T - 95001);
  expect(fadeMargin).toBeGreaterThanOrEqual(0);
  expect(fadeMargin).toBeLessThanOrEqual(10 * MILLISECOND);
});
