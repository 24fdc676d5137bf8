import {DIVISIONS, getCycleSeconds} from '../../dev/quality/referenceFormulas';
import {createRecording, selectRecording} from './support/recordings';
import {
  automateParameters,
  BAR,
  BEAT,
  changeSettings,
  FADE,
  liftFinger,
  pressNote,
  releaseNote,
  SAMPLE_RATE,
  setPlay,
  touchPoint,
  touchZone,
} from './support/sceneEvents';
import {
  expectReadFrames,
  getDefaultGain,
  traceScene,
} from './support/traceScene';

const FREE_GATE = {fxMode: 'gate', quantize: false};

describe('zones', () => {
  test.each(DIVISIONS)('%s cycles at its division of the tempo', division => {
    const trace = traceScene({
      settings: FREE_GATE,
      events: [touchZone(0, division, 1)],
    });
    const frame = Math.round(
      1.55 * getCycleSeconds(division, 120) * SAMPLE_RATE,
    );

    expect(trace.getStatus(frame).division).toBe(division);
    expect(trace.getGain(frame)).toBeCloseTo(0.5, 3);
  });

  test.each([
    [0, '1'],
    [0.0999, '1'],
    [0.1, '1/2'],
    [0.3, '1/4T'],
    [0.7, '1/16T'],
    [0.9, '1/64'],
    [1, '1/64'],
  ])('x = %d is in the zone of %s', (x, division) => {
    const trace = traceScene({events: [touchPoint(0, x, 0)]});

    expect(trace.getStatus(0).division).toBe(division);
  });

  test('the depth is y times the intensity', () => {
    const trace = traceScene({
      settings: {...FREE_GATE, intensity: 0.5},
      events: [touchZone(0, '1/4', 0.6)],
    });

    expect(trace.getGain(18000)).toBeCloseTo(getDefaultGain(0.75, 0.3), 4);
  });
});

describe('Free Hz', () => {
  test.each([
    [0, 1],
    [0.5, 4],
    [0.75, 8],
    [1, 16],
  ])('x = %d between 1 and 16 Hz sounds at %d Hz', (x, hz) => {
    const trace = traceScene({
      settings: {fxMode: 'gate', beatMode: 'freeHz'},
      events: [touchPoint(0, x, 1)],
    });

    expect(trace.getStatus(0)).toMatchObject({
      division: null,
      hz: expect.closeTo(hz, 9),
    });
    expect(trace.getGain((2.5 * SAMPLE_RATE) / hz)).toBeCloseTo(
      getDefaultGain(0.5),
      3,
    );
  });

  test.each([
    [{maxHz: 0.5}, {minHz: 0.4, maxHz: 0.5}],
    [{maxHz: 0.2}, {minHz: 0.1, maxHz: 0.2}],
    [{minHz: 20}, {minHz: 20, maxHz: 20.1}],
    [{minHz: 40}, {minHz: 39.9, maxHz: 40}],
  ])('setting %j pushes the other limit to give %j', (change, expected) => {
    const {settings} = traceScene({events: [changeSettings(0, change)]});

    expect(settings.minHz).toBeCloseTo(expected.minHz, 9);
    expect(settings.maxHz).toBeCloseTo(expected.maxHz, 9);
  });
});

describe('finger dead band', () => {
  const traceMoves = xs =>
    traceScene({
      settings: FREE_GATE,
      events: xs.map((x, index) => touchPoint(index * 100, x, 0.5)),
    });

  test('a move of under 0.005 across a zone edge is ignored', () => {
    expect(traceMoves([0.398, 0.402]).getStatus(1000)).toMatchObject({
      x: 0.398,
      division: '1/4T',
    });
  });

  test('a move is measured from the last accepted position', () => {
    expect(traceMoves([0.398, 0.401, 0.404]).getStatus(1000)).toMatchObject({
      x: 0.404,
      division: '1/8',
    });
  });
});

describe('source priority', () => {
  const SOURCES = {
    finger: {
      division: '1/32',
      start: frame => touchZone(frame, '1/32'),
      stop: liftFinger,
    },
    note: {
      division: '1/16',
      start: frame => pressNote(frame, '1/16'),
      stop: frame => releaseNote(frame, '1/16'),
    },
    automation: {
      division: '1/4',
      start: frame => automateParameters(frame, {x: 0.25, engage: 1}),
      stop: frame => automateParameters(frame, {engage: 0}),
    },
    playback: {division: '1/8', start: frame => setPlay(frame, true)},
  };
  const traceSources = events =>
    traceScene({...selectRecording(createRecording(1), FREE_GATE), events});

  describe.each([
    ['finger', 'note'],
    ['finger', 'automation'],
    ['finger', 'playback'],
    ['note', 'automation'],
    ['note', 'playback'],
    ['automation', 'playback'],
  ])('%s over %s', (strongName, weakName) => {
    const strong = SOURCES[strongName];
    const weak = SOURCES[weakName];

    test('the stronger source drives even if the weaker starts later', () => {
      const trace = traceSources([strong.start(0), weak.start(1000)]);

      expect(trace.getStatus(2000).division).toBe(strong.division);
    });

    test('the weaker source takes over with no gap', () => {
      const trace = traceSources([
        weak.start(0),
        strong.start(1000),
        strong.stop(2000),
      ]);

      expect(trace.getStatuses([1999, 2000])).toMatchObject([
        {engaged: true, division: strong.division},
        {engaged: true, division: weak.division},
      ]);
    });
  });

  test('the latched point takes over when automation disengages', () => {
    const {automation} = SOURCES;
    const trace = traceScene({
      settings: {...FREE_GATE, latch: true},
      events: [
        automation.start(0),
        touchZone(100, '1/8'),
        liftFinger(200),
        automation.stop(2000),
      ],
    });

    expect(trace.getStatuses([1999, 2000])).toMatchObject([
      {division: '1/4'},
      {engaged: true, latched: true},
    ]);
  });

  test.each([
    ['touch', touchZone(0, '1/8')],
    ['midi', pressNote(0, '1/8')],
    ['playback', setPlay(0, true)],
  ])('the status names the source "%s"', (source, event) => {
    expect(traceSources([event]).getStatus(0).source).toBe(source);
  });

  test('a change of source keeps the phase and the slice', () => {
    const trace = traceScene({
      settings: {quantize: false},
      events: [
        pressNote(BAR, '1/4'),
        touchZone(BAR + 3000, '1/4'),
        liftFinger(BAR + 6000),
      ],
    });

    expect(trace.getStatus(BAR + 12000).phase).toBeCloseTo(0.5, 6);
    expectReadFrames(trace, [BAR + FADE, BAR + 12000], frame => frame - BEAT);
  });
});
