import {createAssignedRecording, selectRecording} from './support/recordings';
import {
  BAR,
  BEAT,
  changeSettings,
  liftFinger,
  pressNote,
  releaseNote,
  sendNoteOn,
  setPlay,
  setRecord,
  touchPoint,
  touchZone,
} from './support/sceneEvents';
import {
  expectChangeAt,
  expectEngageAt,
  expectPhases,
  expectReleaseAt,
  getDefaultGain,
  traceScene,
} from './support/traceScene';

const traceGate = (events, settings = {}) =>
  traceScene({
    ...selectRecording(createAssignedRecording(36, '1/8'), {
      fxMode: 'gate',
      ...settings,
    }),
    events,
  });

describe('Quantize on', () => {
  test.each([
    ['1', BAR],
    ['1/4', BEAT],
    ['1/4T', 16000],
    ['1/16', 6000],
  ])('an engage waits for the next %s line', (division, lineFrame) => {
    expectEngageAt(traceGate([touchZone(100, division, 1)]), lineFrame);
  });

  test('a waiting press leaves the audio unchanged', () => {
    const trace = traceGate([touchZone(100, '1/4', 1)]);

    expect(trace.getStatus(BEAT - 1).isWaiting).toBe(true);
    expect(trace.getGain(BEAT - 1)).toBe(1);
  });

  test('a line on the very sample of the press counts', () => {
    expectEngageAt(traceGate([touchZone(16000, '1/4T')]), 16000);
  });

  test('a waiting press that moves waits for the line of its new division', () => {
    expectEngageAt(
      traceGate([touchZone(100, '1/2'), touchZone(200, '1/8')]),
      12000,
    );
  });

  test.each([
    ['1/4', '1/16', 12000],
    ['1/16', '1/2', 2 * BEAT],
    ['1/4', '1/8T', 8000],
  ])(
    'a change from %s to %s waits for the line of the new division',
    (from, to, lineFrame) => {
      const trace = traceGate([touchZone(0, from), touchZone(7000, to)]);

      expectChangeAt(trace, lineFrame, 'division', [from, to]);
    },
  );

  test('a change that is undone before its line has no effect', () => {
    const trace = traceGate(
      [touchZone(0, '1/4'), touchZone(7000, '1/8'), touchZone(8000, '1/4')],
      {retrigger: true},
    );

    expect(trace.getStatus(18000)).toMatchObject({
      division: '1/4',
      phase: expect.closeTo(0.75, 6),
    });
  });

  test("a note's y waits with its division", () => {
    const trace = traceGate([
      pressNote(0, '1/4', {velocity: 32}),
      pressNote(3000, '1/8', {velocity: 127}),
    ]);

    expect(trace.getGain(9000)).toBeCloseTo(getDefaultGain(0.375, 32 / 127), 3);
    expect(trace.getGain(18000)).toBeCloseTo(getDefaultGain(0.75), 3);
  });

  test("a finger's y does not wait with its division", () => {
    const trace = traceGate([
      touchZone(0, '1/4', 0.25),
      touchZone(3000, '1/8', 1),
    ]);

    expect(trace.getGain(9000)).toBeCloseTo(getDefaultGain(0.375), 3);
  });

  describe.each([
    ['touch', [touchZone(100, '1/4'), liftFinger(200)]],
    ['note', [pressNote(100, '1/4'), releaseNote(200, '1/4')]],
  ])('a %s released before its line', (_, events) => {
    test('is dropped', () => {
      expect(traceGate(events).getStatus(BEAT).engaged).toBe(false);
    });

    test('engages on the line if Latch is on', () => {
      expectEngageAt(traceGate(events, {latch: true}), BEAT);
    });
  });

  test('a release never waits', () => {
    expectReleaseAt(traceGate([touchZone(0, '1/4'), liftFinger(5000)]), 5000);
  });

  test('a lift and a press on one frame are a release and a new engage', () => {
    const trace = traceGate([
      touchZone(0, '1/4'),
      liftFinger(5000),
      touchZone(5000, '1/4'),
    ]);

    expectReleaseAt(trace, 5000);
    expectEngageAt(trace, BEAT);
  });
});

describe('Quantize off', () => {
  const traceFreeGate = events => traceGate(events, {quantize: false});

  test('an engage applies at once, at phase 0', () => {
    const trace = traceFreeGate([touchZone(5000, '1/4')]);

    expectEngageAt(trace, 5000);
    expect(trace.getStatus(5000).phase).toBe(0);
  });

  test('cycles run free from the engage, across bar lines', () => {
    const trace = traceFreeGate([touchZone(5000, '1/4')]);

    expect(trace.getStatus(5000 + 9.5 * BEAT).phase).toBeCloseTo(0.5, 6);
  });

  test('a division change applies at once', () => {
    const trace = traceFreeGate([touchZone(0, '1/4'), touchZone(5000, '1/2')]);

    expectChangeAt(trace, 5000, 'division', ['1/4', '1/2']);
  });

  test('turning Quantize on scales the rest of the cycle to the next line', () => {
    const trace = traceFreeGate([
      touchZone(6000, '1/4'),
      changeSettings(12000, {quantize: true}),
    ]);

    expectPhases(trace, {12000: 0.25, 18000: 0.625, 24000: 0, 30000: 0.25});
  });
});

describe('Free Hz with Quantize on', () => {
  const traceFreeHz = events => traceGate(events, {beatMode: 'freeHz'});

  test('an engage applies at once', () => {
    expectEngageAt(traceFreeHz([touchPoint(5000, 0.5, 1)]), 5000);
  });

  test('a frequency change applies at once', () => {
    const trace = traceFreeHz([touchPoint(0, 0, 1), touchPoint(5000, 1, 1)]);

    expectChangeAt(trace, 5000, 'hz', [
      expect.closeTo(1, 9),
      expect.closeTo(16, 9),
    ]);
  });
});

describe.each([
  [
    'Record',
    setRecord(5000, true),
    setRecord(2 * BAR + 5000, false),
    'isRecording',
  ],
  ['Play', setPlay(5000, true), setPlay(2 * BAR + 5000, false), 'isPlaying'],
  [
    'MIDI recall',
    sendNoteOn(5000, 36),
    setPlay(2 * BAR + 5000, false),
    'isPlaying',
  ],
])('%s', (_, start, stop, statusKey) => {
  test.each(['beat', 'freeHz'])(
    'waits for the next bar in %s mode',
    beatMode => {
      expectChangeAt(traceGate([start], {beatMode}), BAR, statusKey, [
        false,
        true,
      ]);
    },
  );

  test('starts at once with Quantize off', () => {
    expectChangeAt(
      traceGate([start], {quantize: false}),
      start.frame,
      statusKey,
      [false, true],
    );
  });

  test('stops without waiting', () => {
    expectChangeAt(traceGate([start, stop]), stop.frame, statusKey, [
      true,
      false,
    ]);
  });

  test('is cancelled by a stop before the bar', () => {
    const trace = traceGate([start, {...stop, frame: 6000}]);

    expect(trace.getStatus(BAR)[statusKey]).toBe(false);
  });
});
