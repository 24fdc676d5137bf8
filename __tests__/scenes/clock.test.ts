import {measureGridDrift} from '../../dev/quality/gridDrift';
import {createRecording, selectRecording} from './support/recordings';
import {
  BAR,
  BEAT,
  changeHost,
  FADE,
  SAMPLE_RATE,
  setPlay,
  setRecord,
  touchZone,
} from './support/sceneEvents';
import {
  expectChangeAt,
  expectEngageAt,
  getDefaultGain,
  listRange,
  traceScene,
} from './support/traceScene';

const traceGate = (host, events, settings = {}) =>
  traceScene({settings: {fxMode: 'gate', ...settings}, host, events});

describe('tempo and position', () => {
  test('standalone starts at beat 0 and runs at standaloneBpm', () => {
    const trace = traceGate(undefined, [touchZone(1, '1/4')], {
      standaloneBpm: 90,
    });

    expectEngageAt(trace, 32000);
  });

  test("a playing host's position and tempo place the lines", () => {
    const trace = traceGate({bpm: 60, beat: 10.75}, [touchZone(100, '1/4')], {
      standaloneBpm: 200,
    });

    expectEngageAt(trace, 12000);
  });

  test('negative beats are valid', () => {
    const trace = traceGate({beat: -2.25}, [touchZone(100, '1/4')]);

    expectEngageAt(trace, 6000);
    expect(trace.getStatus(12000).phase).toBeCloseTo(0.25, 6);
  });

  test('the internal clock carries on from where the host stopped', () => {
    const trace = traceGate({beat: 1}, [
      changeHost(6000, {playing: false, beat: 0}),
    ]);

    expect(trace.getStatus(2 * BEAT).beatInBar).toBeCloseTo(3, 3);
  });

  test.each([
    [90, 90],
    [null, 120],
  ])(
    'a stopped host that reports tempo %p gives %d BPM',
    (bpm, expectedBpm) => {
      const trace = traceGate({bpm, playing: false}, [touchZone(1, '1/4')], {
        standaloneBpm: 200,
      });

      expectEngageAt(trace, (60 * SAMPLE_RATE) / expectedBpm);
    },
  );

  test('a line between two samples takes effect on the later one', () => {
    const trace = traceGate({bpm: 133}, [touchZone(100, '1/4')]);

    expectEngageAt(trace, Math.ceil((60 * SAMPLE_RATE) / 133));
  });

  test.each([
    ['standalone', 44100],
    ['host', 48000],
  ])(
    'the %s grid at %d Hz is within a sample after 10 minutes',
    (clock, sampleRate) => {
      expect(measureGridDrift(clock, sampleRate)).toBeLessThanOrEqual(1);
    },
  );

  test('every repeat of a roll starts within a sample of its line', () => {
    const cycleFrames = (60 * SAMPLE_RATE) / 133.7 / 4;
    const trace = traceScene(
      {
        host: {bpm: 133.7},
        events: [touchZone(Math.floor(4 * cycleFrames), '1/16')],
      },
      20 * BAR,
    );
    const sliceStart = Math.ceil(4 * cycleFrames) - Math.round(cycleFrames);

    const offsets = listRange(5, 350).map(
      line =>
        trace.getReadFrame(Math.ceil(line * cycleFrames) + FADE) - sliceStart,
    );

    expect(new Set(offsets)).toEqual(new Set([FADE]));
  });
});

describe('bars', () => {
  test('a bar is 4 beats in standalone', () => {
    const trace = traceGate(undefined, [setRecord(1, true)]);

    expectChangeAt(trace, BAR, 'isRecording', [false, true]);
  });

  test("a bar is the host's bar where it reports one", () => {
    const trace = traceGate({beatsPerBar: 3}, [setRecord(1, true)]);

    expectChangeAt(trace, 3 * BEAT, 'isRecording', [false, true]);
  });

  test('lines are counted from the start of the bar', () => {
    const trace = traceGate({beat: 1, barStart: 0.5}, [touchZone(100, '1/2')]);

    expectEngageAt(trace, 1.5 * BEAT);
  });

  test.each([
    ['3/4', 3, '1/2', 2.5],
    ['3/4', 3, '1', 1.5],
    ['7/8', 3.5, '1/4', 3.25],
  ])(
    'in %s (%d beats) the last %s cycle is squeezed to end on the bar line',
    (_, beatsPerBar, division, middleBeat) => {
      const trace = traceGate({beatsPerBar}, [touchZone(0, division, 1)]);

      expect(trace.getGain(middleBeat * BEAT)).toBeCloseTo(
        getDefaultGain(0.5),
        3,
      );
      expect(trace.getStatus(beatsPerBar * BEAT).phase).toBeCloseTo(0, 6);
    },
  );
});

describe('host jitter', () => {
  const shiftHost = (frame, offsetFrames) =>
    changeHost(frame, {beat: (frame + offsetFrames) / BEAT});

  test.each([24, -24])(
    'a difference of %d frames is closed at 1%% of clock speed',
    offset => {
      const trace = traceGate({}, [
        touchZone(0, '1/4'),
        shiftHost(6000, offset),
      ]);
      const getCorrection = frame =>
        trace.getStatus(frame).phase * BEAT - frame;

      expect(getCorrection(6000)).toBeCloseTo(0, 1);
      expect(getCorrection(7200)).toBeCloseTo(offset / 2, 1);
      expect(getCorrection(12000)).toBeCloseTo(offset, 1);
    },
  );

  test('a difference over 1 ms is a jump', () => {
    const trace = traceGate({}, [touchZone(0, '1/4'), shiftHost(6000, 60)]);

    expect(trace.getStatus(6000).phase * BEAT).toBeCloseTo(6060, 1);
  });

  test.each([
    ['back over a line repeats', shiftHost(BEAT + 10, -40)],
    ['forward over a line skips', shiftHost(BEAT - 10, 40)],
  ])('jitter %s no wrap', (_, jitter) => {
    const trace = traceGate({}, [touchZone(0, '1/4'), jitter]);
    const phases = trace
      .getStatuses(listRange(BEAT - 60, BEAT + 60))
      .map(({phase}) => phase);

    const wraps = phases.filter((phase, index) => phase < phases[index - 1]);

    expect(wraps).toEqual([expect.closeTo(0, 4)]);
  });
});

describe('host jumps', () => {
  const jump = changeHost(5000, {beat: 9.25});

  test("a quantized cycle takes the grid's phase", () => {
    const trace = traceGate({}, [touchZone(0, '1/2'), jump]);

    expect(trace.getStatus(5000).phase).toBeCloseTo(0.625, 6);
  });

  test('a free-running cycle keeps its phase', () => {
    const trace = traceGate({}, [touchZone(0, '1/2'), jump], {quantize: false});

    expect(trace.getStatus(12000).phase).toBeCloseTo(0.25, 6);
  });

  test('a waiting press engages as if on the last line', () => {
    const trace = traceGate({}, [touchZone(100, '1/4'), jump]);

    expectEngageAt(trace, 5000);
    expect(trace.getStatus(5000).phase).toBeCloseTo(0.25, 6);
  });

  test('a waiting division change applies', () => {
    const trace = traceGate({}, [
      touchZone(0, '1/8'),
      touchZone(100, '1/2'),
      jump,
    ]);

    expectChangeAt(trace, 5000, 'division', ['1/8', '1/2']);
  });

  test('a host start ends a wait', () => {
    const trace = traceGate({playing: false}, [
      touchZone(100, '1/4'),
      changeHost(5000, {playing: true, beat: 0.5}),
    ]);

    expectEngageAt(trace, 5000);
  });

  test('an armed Record starts as if on the last bar line', () => {
    const trace = traceGate({}, [setRecord(100, true), jump]);

    expect(trace.getStatus(5000)).toMatchObject({
      isRecording: true,
      recordedBeats: expect.closeTo(1.25, 3),
    });
  });
});

describe('playback across host jumps', () => {
  const tracePlayback = events =>
    traceScene({...selectRecording(createRecording(1)), host: {}, events});

  test('a waiting Play starts as if on the last bar line', () => {
    const trace = tracePlayback([
      setPlay(100, true),
      changeHost(5000, {beat: 13.25}),
    ]);

    expect(trace.getStatus(5000)).toMatchObject({
      isPlaying: true,
      playbackBeat: expect.closeTo(1.25, 3),
    });
  });

  test.each([
    [18, 6],
    [4, 0],
    [1, 5],
  ])(
    'started on beat 4, a host start at beat %d puts it at beat %d',
    (beat, expectedBeat) => {
      const trace = tracePlayback([
        setPlay(100, true),
        changeHost(5 * BEAT, {playing: false}),
        changeHost(2 * BAR + 777, {playing: true, beat}),
      ]);

      expect(trace.getStatus(2 * BAR + 777).playbackBeat).toBeCloseTo(
        expectedBeat,
        3,
      );
    },
  );

  test.each([
    [41, 5],
    [40.5, 4.5],
    [42.5, 6.5],
    [43.5, 3.5],
  ])(
    'at beat 5, a seek to beat %d moves it at most half a bar, to %d',
    (beat, expectedBeat) => {
      const trace = tracePlayback([
        setPlay(0, true),
        changeHost(5 * BEAT, {beat}),
      ]);

      expect(trace.getStatus(5 * BEAT).playbackBeat).toBeCloseTo(
        expectedBeat,
        3,
      );
    },
  );

  test('it plays through a host loop that is shorter than the recording', () => {
    const trace = tracePlayback([setPlay(0, true), changeHost(BAR, {beat: 0})]);

    expect(trace.getStatus(6 * BEAT).playbackBeat).toBeCloseTo(6, 3);
  });
});
