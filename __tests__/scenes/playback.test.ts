import {
  createAssignedRecording,
  createPoint,
  createRecording,
  selectRecording,
} from './support/recordings';
import {
  BAR,
  BEAT,
  callEngine,
  changeSettings,
  liftFinger,
  sendNoteOn,
  setPlay,
  touchZone,
} from './support/sceneEvents';
import {
  expectChangeAt,
  expectEngageAt,
  expectReleaseAt,
  getDefaultGain,
  traceScene,
} from './support/traceScene';

const tracePlayback = (fields, events = [], settings = {}) =>
  traceScene({
    ...selectRecording(createRecording(1, fields), {
      fxMode: 'gate',
      ...settings,
    }),
    events: [setPlay(0, true), ...events],
  });

describe('the path', () => {
  const sweep = [createPoint(0, 0.1, 0), createPoint(4, 0.9, 0.8)];

  test.each([1, 9])('is interpolated linearly and loops: beat %d', beat => {
    expect(tracePlayback({points: sweep}).getStatus(beat * BEAT)).toMatchObject(
      {
        source: 'playback',
        x: expect.closeTo(0.3, 3),
        y: expect.closeTo(0.2, 3),
      },
    );
  });

  test('sets the depth as it moves', () => {
    const trace = tracePlayback({
      points: [createPoint(0, 0.25, 0), createPoint(8, 0.25, 0.8)],
    });

    expect(trace.getGain(5.75 * BEAT)).toBeCloseTo(
      getDefaultGain(0.75, 0.575),
      2,
    );
  });

  test('changes division on the frame where it crosses a zone edge, with Quantize off', () => {
    const points = [createPoint(0, 0.35, 0), createPoint(1.0001, 0.45, 0)];

    expectChangeAt(
      tracePlayback({points}, [], {quantize: false}),
      12002,
      'division',
      ['1/4T', '1/8'],
    );
  });

  test("is not interpolated across the loop's end", () => {
    expect(tracePlayback({points: sweep}).getStatus(7 * BEAT)).toMatchObject({
      x: 0.9,
      y: 0.8,
    });
  });

  describe('with a lifted point', () => {
    const points = [
      createPoint(0, 0.25, 0.2),
      createPoint(2, 0.85, 1, false),
      createPoint(4, 0.45, 0.6),
    ];

    test('is not interpolated into it', () => {
      expect(tracePlayback({points}).getStatus(1.5 * BEAT)).toMatchObject({
        x: 0.25,
        y: 0.2,
      });
    });

    test('is disengaged until the next touching point', () => {
      const trace = tracePlayback({points});

      expectReleaseAt(trace, 2 * BEAT);
      expectEngageAt(trace, 4 * BEAT);
    });
  });

  test('takes the later of two points with one time', () => {
    const points = [
      createPoint(0, 0.25, 0),
      createPoint(1, 0.25, 0),
      createPoint(1, 0.65, 0),
    ];

    expectChangeAt(tracePlayback({points}), BEAT, 'division', ['1/4', '1/16']);
  });

  test('of a recording with no points stays disengaged', () => {
    expect(tracePlayback({points: []}).getStatus(BEAT).engaged).toBe(false);
  });

  test('runs on while a finger overrides it', () => {
    const trace = tracePlayback({points: sweep}, [
      touchZone(BEAT, '1/64'),
      liftFinger(3 * BEAT),
    ]);

    expect(trace.getStatus(3 * BEAT)).toMatchObject({
      source: 'playback',
      x: expect.closeTo(0.7, 3),
    });
  });
});

describe("the recording's beat mode", () => {
  const traceFreeHzRecording = () =>
    traceScene({
      ...selectRecording(createRecording(1, {beatMode: 'freeHz'})),
      events: [setPlay(100, true), setPlay(2 * BAR, false)],
    });

  test('applies when playback starts', () => {
    expectChangeAt(traceFreeHzRecording(), BAR, 'division', [
      expect.any(String),
      null,
    ]);
  });

  test('stays after playback stops', () => {
    expect(traceFreeHzRecording().settings.beatMode).toBe('freeHz');
  });
});

test('Play with no selection does nothing', () => {
  expect(traceScene({events: [setPlay(0, true)]}).getStatus(BAR)).toMatchObject(
    {isPlaying: false, isPlayWaiting: false},
  );
});

describe('with two recordings', () => {
  const first = createAssignedRecording(36, '1/8');
  const second = createAssignedRecording(37, '1/16');
  const traceAfterFirst = event =>
    traceScene({
      recordings: [first, second],
      events: [sendNoteOn(0, 36), event],
    });

  test('recalling the playing one restarts it', () => {
    expect(
      traceAfterFirst(sendNoteOn(BEAT, 36)).getStatus(5 * BEAT).playbackBeat,
    ).toBeCloseTo(1, 3);
  });

  test.each([
    ['recalled', sendNoteOn(BEAT, 37)],
    ['selected', changeSettings(BEAT, {selectedRecordingId: second.id})],
    ['tapped', callEngine(BEAT, engine => engine.recallRecording(second.id))],
  ])('the playing one goes on until the %s one starts', (_, event) => {
    const trace = traceAfterFirst(event);

    expectChangeAt(trace, BAR, 'division', ['1/8', '1/16']);
    expectChangeAt(trace, BAR, 'engaged', [true, true]);
  });

  test('deleting the selected one stops it and clears the selection', () => {
    const trace = traceAfterFirst(
      callEngine(5000, engine => engine.removeRecording(first.id)),
    );

    expectReleaseAt(trace, 5000);
    expect(trace.settings.selectedRecordingId).toBeNull();
  });

  test('deleting the other one changes nothing', () => {
    const trace = traceAfterFirst(
      callEngine(5000, engine => engine.removeRecording(second.id)),
    );

    expect(trace.getStatus(5 * BEAT)).toMatchObject({
      engaged: true,
      playbackBeat: expect.closeTo(5, 3),
    });
  });
});
