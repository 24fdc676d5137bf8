import {getPeakDifference} from '../../dev/quality/signals';
import {createRecording, selectRecording} from './support/recordings';
import {
  BAR,
  BEAT,
  changeSettings,
  FADE,
  liftFinger,
  pressNote,
  releaseNote,
  sendControlChange,
  setPlay,
  setRecord,
  touchZone,
} from './support/sceneEvents';
import {
  expectEngageAt,
  expectLiveFirstCycle,
  expectReadFrames,
  expectReleaseAt,
  getDefaultGain,
  traceScene,
} from './support/traceScene';

/** A bar line, with input behind it. */
const T = BAR;

describe('Release on the beat', () => {
  const traceRelease = (events, settings = {}) =>
    traceScene({
      ...selectRecording(createRecording(1), {
        releaseOnGrid: true,
        ...settings,
      }),
      events,
    });
  const holdEvents = [touchZone(T, '1/4'), liftFinger(T + BEAT + 5000)];

  test('a release waits for the end of the cycle', () => {
    expectReleaseAt(traceRelease(holdEvents), T + 2 * BEAT);
  });

  test('its fade ends on the line, so the returning hit is whole', () => {
    const trace = traceRelease(holdEvents);
    const lineFrame = T + 2 * BEAT;

    expect(trace.getReadFrame(lineFrame - FADE - 1)).toBe(T - FADE - 1);
    expectReadFrames(trace, [lineFrame, lineFrame + FADE], frame => frame);
  });

  test.each([
    ['tap', [touchZone(T - 3000, '1/4'), liftFinger(T - 2000)]],
    ['note', [pressNote(T - 3000, '1/4'), releaseNote(T - 2000, '1/4')]],
  ])('a %s released before its line plays one whole cycle', (_, events) => {
    const trace = traceRelease(events);

    expectEngageAt(trace, T);
    expectReleaseAt(trace, T + BEAT);
  });

  test('taps before successive lines each play a cycle of their own', () => {
    const tapEvents = [T, T + BEAT].flatMap(line => [
      touchZone(line - 3000, '1/4'),
      liftFinger(line - 2000),
    ]);
    const trace = traceRelease(tapEvents);

    expect(trace.getReadFrame(T + 22000)).toBe(T - 2000);
    expect(trace.getReadFrame(T + BEAT + 1000)).toBe(T + 1000);
    expectReleaseAt(trace, T + 2 * BEAT);
  });

  test.each([
    ['has been released', T + 1000],
    ['is released with it', T + 21000],
  ])(
    'a take of a note tapped after one that %s plays back as performed',
    (_, firstReleaseFrame) => {
      const performance = traceRelease([
        setRecord(T, true),
        pressNote(T, '1/4', {velocity: 100}),
        releaseNote(firstReleaseFrame, '1/4'),
        pressNote(T + 20000, '1/8', {velocity: 30}),
        releaseNote(T + 21000, '1/8'),
        setRecord(T + BAR, false),
      ]);
      const replay = traceScene({
        ...selectRecording(createRecording(1, performance.takes[0]), {
          releaseOnGrid: true,
        }),
        events: [setPlay(T, true), setPlay(T + 3 * BEAT, false)],
      });

      expect(getPeakDifference(performance.output, replay.output)).toBeLessThan(
        0.00001,
      );
    },
  );

  test.each([
    [
      'Latch off',
      [
        touchZone(T, '1/4'),
        liftFinger(T + 100),
        changeSettings(T + 5000, {latch: false}),
      ],
      {latch: true},
    ],
    ['Stop', [setPlay(T, true), setPlay(T + 5000, false)], {}],
    [
      'All Sound Off',
      [pressNote(T, '1/4'), sendControlChange(T + 5000, 120, 0)],
      {},
    ],
    [
      'All Sound Off after a note-off',
      [
        pressNote(T, '1/4'),
        releaseNote(T + 100, '1/4'),
        sendControlChange(T + 5000, 120, 0),
      ],
      {},
    ],
    [
      'a release with Quantize off',
      [touchZone(T, '1/4'), liftFinger(T + 5000)],
      {quantize: false},
    ],
  ])('%s never waits', (_, events, settings) => {
    expectReleaseAt(traceRelease(events, settings), T + 5000);
  });
});

describe('Roll captures "next"', () => {
  const traceNext = (events, settings = {}) =>
    traceScene({settings: {capture: 'next', ...settings}, events});

  test.each([true, false])(
    'the first cycle passes live and is what repeats, with Quantize %p',
    quantize => {
      expectLiveFirstCycle(traceNext([touchZone(T, '1/4')], {quantize}), T);
    },
  );

  test('a shorter division plays the start of that cycle', () => {
    const trace = traceNext([
      touchZone(T, '1/4'),
      touchZone(T + 2 * BEAT, '1/16'),
    ]);

    expect(trace.getReadFrame(T + 3 * BEAT + 1000)).toBe(T + 1000);
  });

  test('reversed, the first cycle is live and its repeats run backwards', () => {
    const trace = traceNext([touchZone(T, '1/4', 0.9)]);

    expect(trace.getReadFrame(T + 1000)).toBe(T + 1000);
    expect(trace.getReadFrame(T + BEAT + 1000)).toBe(T + BEAT - 1001);
  });

  test('a caught late press repeats the cycle from its line', () => {
    const trace = traceNext([touchZone(T + 1000, '1/4')], {catchLate: true});

    expect(trace.getReadFrame(T + BEAT + 500)).toBe(T + 500);
  });
});

test.each([
  ['top', 0.9, T - 1001],
  ['top', 0.5, T - BEAT + 1000],
  ['never', 0.9, T - BEAT + 1000],
  ['always', 0, T - 1001],
])('Reverse "%s" at y = %d reads frame %d', (reverse, y, expectedFrame) => {
  const trace = traceScene({
    settings: {reverse},
    events: [touchZone(T, '1/4', y)],
  });

  expect(trace.getReadFrame(T + 1000)).toBe(expectedFrame);
});

describe.each([0, 0.25, 1])('Mix %d', mix => {
  test('blends the gate with the input', () => {
    const trace = traceScene({
      settings: {fxMode: 'gate', mix},
      events: [touchZone(T, '1/4', 1)],
    });

    expect(trace.getGain(T + 18000)).toBeCloseTo(
      1 - mix + mix * getDefaultGain(0.75),
      4,
    );
  });

  test('blends the roll with the input', () => {
    const trace = traceScene({settings: {mix}, events: [touchZone(T, '1/4')]});

    expect(trace.getReadFrame(T + 1000)).toBe(T + 1000 - mix * BEAT);
  });
});
