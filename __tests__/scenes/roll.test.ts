import {getCycleSeconds} from '../../dev/quality/referenceFormulas';
import {
  BAR,
  BEAT,
  changeSettings,
  FADE,
  SAMPLE_RATE,
  touchPoint,
  touchZone,
} from './support/sceneEvents';
import {
  expectEngageAt,
  expectReadFrames,
  getDefaultGain,
  traceScene,
} from './support/traceScene';

/** The frame of the engage in most of these scenes. */
const T = 2 * BAR;

const traceRoll = (events, settings = {}) => traceScene({settings, events});
const traceFreeRoll = (events, settings = {}) =>
  traceRoll(events, {quantize: false, ...settings});

describe('the slice', () => {
  test('is the cycle before the engage, and repeats', () => {
    const trace = traceRoll([touchZone(T, '1/4')]);

    expectReadFrames(trace, [T + FADE, T + BEAT - FADE], frame => frame - BEAT);
    expectReadFrames(
      trace,
      [T + BAR, T + BAR + BEAT - FADE],
      frame => frame - BAR - BEAT,
    );
  });

  test.each([
    [131, 10992],
    [127, 11339],
  ])('at %d BPM is rounded to %d samples', (standaloneBpm, length) => {
    const trace = traceFreeRoll([touchZone(T, '1/8')], {standaloneBpm});

    expect(trace.getReadFrame(T + 1000)).toBe(T - length + 1000);
  });

  test('in Free Hz is one period long', () => {
    const trace = traceRoll([touchPoint(T, 0.5, 0)], {beatMode: 'freeHz'});

    expect(trace.getReadFrame(T + 13000)).toBe(T - 11000);
  });

  test('has the envelope applied to each repeat', () => {
    const trace = traceRoll([touchZone(T, '1/4', 0.8)]);

    expect(trace.getGain(T + 2.5 * BEAT)).toBeCloseTo(
      getDefaultGain(0.5, 0.8),
      3,
    );
  });

  test('starts again on a bar line that cuts a cycle short', () => {
    const trace = traceScene({
      host: {beatsPerBar: 3},
      events: [touchZone(3 * BEAT, '1/2')],
    });

    expect(trace.getReadFrame(6 * BEAT + 1000)).toBe(BEAT + 1000);
  });

  test('stays as captured when the tempo changes', () => {
    const trace = traceRoll([
      touchZone(T, '1/4'),
      changeSettings(T + BEAT / 2, {standaloneBpm: 240}),
    ]);

    expect(trace.getReadFrame(T + 18000 + 1000)).toBe(T - BEAT + 1000);
  });
});

describe('a division change', () => {
  test('to a shorter one plays the start of the first slice', () => {
    const trace = traceRoll([touchZone(T, '1/4'), touchZone(T + 7000, '1/16')]);

    expect(trace.getReadFrame(T + 18000)).toBe(T - BEAT);
    expect(trace.getReadFrame(T + 25000)).toBe(T - BEAT + 1000);
  });

  test('to a longer one reaches further back', () => {
    const trace = traceFreeRoll([
      touchZone(T, '1/16'),
      touchZone(T + 3000, '1/4'),
    ]);
    const wrapFrame = T + 3000 + BEAT / 2;

    expectReadFrames(
      trace,
      [wrapFrame, wrapFrame + BEAT - FADE],
      frame => T - BEAT + frame - wrapFrame,
    );
  });

  test('can reach the whole 2 s before the engage, long afterwards', () => {
    const trace = traceRoll([touchZone(T, '1/16'), touchZone(T + BAR, '1')]);

    expectReadFrames(
      trace,
      [T + BAR + FADE, T + 2 * BAR - FADE],
      frame => frame - 2 * BAR,
    );
  });

  test('to a longer one and back returns to the first slice', () => {
    const trace = traceRoll([
      touchZone(T, '1/8'),
      touchZone(T + BEAT, '1/4'),
      touchZone(T + 2 * BEAT, '1/16'),
    ]);

    expect(trace.getReadFrame(T + 3 * BEAT)).toBe(T - 12000);
  });

  test('to a longer one, quantized, begins its repeats at the line within the slice', () => {
    const trace = traceRoll([
      touchZone(T + 6000, '1/16'),
      touchZone(T + 7000, '1/4'),
    ]);

    expect(trace.getReadFrame(T + BEAT + 1000)).toBe(T + 1000);
    expect(trace.getReadFrame(T + 2 * BEAT + 1000)).toBe(T + 1000);
    expect(trace.getReadFrame(T + 2 * BEAT + 7000)).toBe(T - BEAT + 7000);
  });

  test('from a triplet to a straight division begins its repeats at a straight line', () => {
    const trace = traceRoll([
      touchZone(T + 32000, '1/4T'),
      touchZone(T + 33000, '1/8'),
    ]);

    expect(trace.getReadFrame(T + BAR + 1000)).toBe(T + 25000);
    expect(trace.getReadFrame(T + BAR + 9000)).toBe(T + 21000);
  });
});

describe('slip', () => {
  test.each([
    {retrigger: false, quantize: false},
    {retrigger: true, quantize: false},
    {retrigger: false, quantize: true},
    {retrigger: true, quantize: true},
  ])('the read point runs on through a division change with %j', settings => {
    const trace = traceRoll(
      [touchZone(T, '1/4'), touchZone(T + 12000, '1/16')],
      settings,
    );

    expectReadFrames(
      trace,
      [T + FADE, T + 15000 - FADE],
      frame => frame - BEAT,
    );
  });

  test.each([false, true])(
    'the read point runs on through a Hz change with Retrigger %p',
    retrigger => {
      const trace = traceRoll(
        [touchPoint(T, 0.25, 0), touchPoint(T + 12000, 0.5, 0)],
        {beatMode: 'freeHz', retrigger},
      );

      expectReadFrames(
        trace,
        [T + FADE, T + 18000 - FADE],
        frame => frame - BEAT,
      );
    },
  );

  test("the read point goes to the slice's start when it reaches the engage", () => {
    const trace = traceFreeRoll([
      touchZone(T, '1/16'),
      touchZone(T + 3000, '1/4'),
    ]);

    expectReadFrames(
      trace,
      [T + 6000, T + 15000 - FADE],
      frame => frame - 6000 - BEAT,
    );
  });

  test('a change on the sample where the old cycle wraps begins a repeat', () => {
    const trace = traceFreeRoll([
      touchZone(T, '1/4'),
      touchZone(T + BEAT, '1/8'),
      touchZone(T + BEAT + 12000, '1/16'),
    ]);

    expect(trace.getReadFrame(T + BEAT + 13000)).toBe(T - BEAT + 1000);
  });
});

describe('the 2 s cap', () => {
  test.each([
    [119.8, '1'],
    [119.6, '1/2'],
    [60, '1/2'],
    [40, '1/4'],
  ])(
    'at %d BPM a whole-note roll sounds and reads as %s',
    (standaloneBpm, division) => {
      const trace = traceFreeRoll([touchZone(T, '1')], {standaloneBpm});
      const cycleSeconds = getCycleSeconds(division, standaloneBpm);

      expect(trace.getStatus(T)).toMatchObject({
        division,
        hz: expect.closeTo(1 / cycleSeconds, 6),
      });
      expect(trace.getReadFrame(T + FADE)).toBe(
        T + FADE - Math.round(cycleSeconds * SAMPLE_RATE),
      );
    },
  );

  test('a wait uses the halved division', () => {
    expectEngageAt(
      traceRoll([touchZone(100, '1')], {standaloneBpm: 60}),
      2 * SAMPLE_RATE,
    );
  });

  test('in Free Hz a longer cycle is 2 s', () => {
    const trace = traceRoll([touchPoint(T, 0, 0)], {
      beatMode: 'freeHz',
      minHz: 0.3,
    });

    expect(trace.getStatus(T).hz).toBeCloseTo(0.5, 9);
    expect(trace.getReadFrame(T + BAR + 1000)).toBe(T - BAR + 1000);
  });

  test.each([
    ['beat', 0.25],
    ['freeHz', 0.1],
  ])('does not apply to Trance Gate in %s mode', (beatMode, hz) => {
    const trace = traceRoll([touchPoint(0, 0, 1)], {
      fxMode: 'gate',
      beatMode,
      standaloneBpm: 60,
      minHz: 0.1,
    });

    expect(trace.getStatus(3 * SAMPLE_RATE).phase).toBeCloseTo(3 * hz, 6);
  });
});
