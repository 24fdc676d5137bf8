import {createNodeEngine, loadEngineModule} from '../../dev/engine/nodeEngine';
import {measureGainError} from '../../dev/quality/gainError';
import {getCycleSeconds} from '../../dev/quality/referenceFormulas';
import {getPeakDifference} from '../../dev/quality/signals';
import {
  encodeBank,
  encodeRecording,
} from '../../src/services/engine/engineCodec';
import {
  advanceEngine,
  createPreparedEngine,
  renderGains,
} from './support/liveEngine';
import {createPoint, createRecording} from './support/recordings';
import {BAR, BEAT, SAMPLE_RATE, touchZone} from './support/sceneEvents';
import {getDefaultGain, listRange, traceScene} from './support/traceScene';

test.each([8000, 192000])('the gain is accurate at %d Hz', sampleRate => {
  const gainCase = {
    fxMode: 'roll',
    division: '1/8',
    riseFall: 0.3,
    curve: 0.37,
    intensity: 1,
    y: 0.8,
  };

  expect(
    measureGainError(gainCase, {sampleRate, channelCount: 2}),
  ).toBeLessThanOrEqual(0.0001);
});

test.each([
  [7999, 1],
  [192001, 2],
  [NaN, 2],
  [48000, 0],
  [48000, 3],
])(
  '%d Hz with %d channels is refused, and the engine plays on',
  (sampleRate, channelCount) => {
    const engine = createPreparedEngine();
    engine.sendTouch(0.25, 1, true);

    expect(engine.prepare(sampleRate, channelCount)).toBe(false);
    expect(advanceEngine(engine, 6001).phase).toBeCloseTo(0.25, 6);
  },
);

test.each([20, 999])('a host tempo of %d BPM is followed', bpm => {
  const trace = traceScene({
    settings: {fxMode: 'gate'},
    host: {bpm},
    events: [touchZone(0, '1/64', 1)],
  });
  const cycleFrames = getCycleSeconds('1/64', bpm) * SAMPLE_RATE;
  const frame = Math.round(20.5 * cycleFrames);

  expect(trace.getGain(frame)).toBeCloseTo(
    getDefaultGain(frame / cycleFrames - 20),
    3,
  );
});

test('a block longer than the roll buffer gives the same output', () => {
  const renderWithBlock = blockSize =>
    traceScene({block: [blockSize], events: [touchZone(1, '1', 0.5)]}, 8 * BAR)
      .output;

  expect(
    getPeakDifference(renderWithBlock(8 * BAR), renderWithBlock(256)),
  ).toBeLessThanOrEqual(0.00001);
});

describe.each([NaN, Infinity, -Infinity, 1e300, -7])(
  'the value %d never reaches the output',
  value => {
    function createRollingEngine() {
      const engine = createPreparedEngine();
      advanceEngine(engine, BEAT);
      engine.sendTouch(0.65, 0.8, true);
      advanceEngine(engine);
      return engine;
    }
    const isValidGain = gain => gain >= 0 && gain <= 1;

    test.each(['setParameter', 'setHostParameter'])('through %s', method => {
      const failedKeys = loadEngineModule()
        .parameters.map(({key}) => key)
        .filter(key => {
          const engine = createRollingEngine();
          engine[method](key, value);
          return !renderGains(engine, 8000).every(isValidGain);
        });

      expect(failedKeys).toEqual([]);
    });

    test('through a touch', () => {
      const engine = createRollingEngine();

      engine.sendTouch(value, value, true);

      expect(renderGains(engine, BAR).every(isValidGain)).toBe(true);
    });

    test.each(['bpm', 'beat', 'beatsPerBar', 'barStartBeat'])(
      "through the host's %s",
      key => {
        const gains = new Float32Array(BEAT).fill(1);

        createRollingEngine().renderBlock([gains], [gains], {
          isPlaying: true,
          bpm: 120,
          beat: 0,
          beatsPerBar: 4,
          barStartBeat: 0,
          [key]: value,
        });

        expect(gains.every(isValidGain)).toBe(true);
      },
    );
  },
);

test('a lift is not lost in a flood of touches that no block drains', () => {
  const engine = createPreparedEngine();

  listRange(0, 20000).forEach(index =>
    engine.sendTouch((index % 100) / 100, 0.5, true),
  );
  engine.sendTouch(0.5, 0.5, false);

  expect(advanceEngine(engine, BAR + 1).isEngaged).toBe(false);
});

describe('recording limits', () => {
  const createPoints = count =>
    listRange(0, count).map(index =>
      createPoint((8 * index) / count, 0.45, 0.5),
    );
  const createBank = (recordingCount, pointCount) => {
    const points = createPoints(pointCount);
    const recordings = listRange(0, recordingCount).map(index =>
      createRecording(index, {
        points,
        midiNote: index % 128,
        midiChannel: 1 + Math.floor(index / 128),
      }),
    );
    return encodeBank({recordings, deletedIds: []}).buffer;
  };

  test.each([
    [12000, true],
    [12001, false],
  ])('a recording of %d points is accepted: %p', (pointCount, isAccepted) => {
    const recording = createRecording(1, {points: createPoints(pointCount)});

    expect(createNodeEngine().loadRecording(encodeRecording(recording))).toBe(
      isAccepted,
    );
  });

  test.each([
    [2000, 125, true],
    [2001, 1, false],
    [25, 10001, false],
  ])(
    'a bank of %d recordings of %d points is accepted: %p',
    (recordingCount, pointCount, isAccepted) => {
      expect(
        createNodeEngine().setBank(createBank(recordingCount, pointCount)),
      ).toBe(isAccepted);
    },
  );

  test('a refused bank leaves the previous one in use', () => {
    const engine = createPreparedEngine();
    engine.setBank(createBank(1, 1));

    engine.setBank(createBank(2001, 1));
    engine.receiveMidiBytes(
      engine.connectMidiDevice('pads'),
      [0x90, 0, 100],
      0,
    );

    expect(advanceEngine(engine).isPlaying).toBe(true);
  });

  test('the state of an instance with a full bank and a full selected recording is restored', () => {
    const engine = createNodeEngine();
    const selected = createRecording(5000, {points: createPoints(12000)});
    engine.setBank(createBank(1999, 125));
    engine.loadRecording(encodeRecording(selected));
    engine.selectRecording(selected.id);

    expect(createNodeEngine().restoreState(engine.saveState())).toBe(true);
  });
});
