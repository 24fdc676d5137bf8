import {
  createPoint,
  createRecording,
  selectRecording,
} from './support/recordings';
import {
  automateParameters,
  BAR,
  BEAT,
  callEngine,
  changeHost,
  liftFinger,
  pressNote,
  SAMPLE_RATE,
  setPlay,
  setRecord,
  touchPoint,
  touchZone,
} from './support/sceneEvents';
import {expectChangeAt, listRange, traceScene} from './support/traceScene';

const SECOND_BEATS = 2;

function recordTake(events, settings = {quantize: false}) {
  const {takes} = traceScene({
    settings,
    events: [...events, setRecord(BAR, true), setRecord(3 * BAR, false)],
  });
  return takes[0];
}

function getMaxPointsPerSecond({points}) {
  const counts = points.map(
    first =>
      points.filter(
        ({tBeats}) =>
          tBeats >= first.tBeats && tBeats < first.tBeats + SECOND_BEATS - 1e-9,
      ).length,
  );
  return Math.max(...counts);
}

const listPointsAt = ({points}, tBeats) =>
  points.filter(point => Math.abs(point.tBeats - tBeats) < 1e-9);

describe('length', () => {
  const traceTake = beats =>
    traceScene({
      events: [
        setRecord(0, true),
        touchZone(0, '1/8'),
        setRecord(Math.round(beats * BEAT), false),
      ],
    });

  test.each([
    [1, 4],
    [4.99, 4],
    [5, 8],
    [7.8, 8],
    [8, 8],
    [8.4, 8],
    [9, 12],
  ])('a take of %d beats becomes %d beats', (beats, lengthBeats) => {
    expect(traceTake(beats).takes).toMatchObject([{lengthBeats}]);
  });

  test('a take shorter than one beat is discarded and counted', () => {
    const trace = traceTake(0.99);

    expect(trace.takes).toEqual([]);
    expect(trace.getStatus(BAR).shortTakeCount).toBe(1);
  });

  test('a take that is still running is not reported', () => {
    expect(traceTake(100).takes).toEqual([]);
  });

  test('recording stops by itself at 64 beats', () => {
    const trace = traceScene(
      {events: [setRecord(0, true), touchZone(0, '1/8')]},
      17 * BAR,
    );

    expectChangeAt(trace, 16 * BAR, 'isRecording', [true, false]);
    expect(trace.takes).toMatchObject([{lengthBeats: 64}]);
  });

  test('trimming drops the points after the last bar', () => {
    const {takes} = traceScene({
      events: [
        setRecord(0, true),
        touchZone(0, '1/8'),
        touchZone(4.2 * BEAT, '1/16'),
        setRecord(4.5 * BEAT, false),
      ],
    });

    expect(takes[0].points.filter(({x}) => x !== 0.45)).toEqual([]);
  });

  test("a recording's bar is 4 beats in any time signature", () => {
    const {takes} = traceScene({
      host: {beatsPerBar: 3},
      events: [setRecord(0, true), setRecord(6 * BEAT, false)],
    });

    expect(takes).toMatchObject([{lengthBeats: 8}]);
  });

  test('a host loop does not fold the take', () => {
    const {takes} = traceScene({
      host: {},
      events: [
        setRecord(0, true),
        changeHost(BAR, {beat: 0}),
        touchZone(5 * BEAT, '1/4'),
        setRecord(2 * BAR, false),
      ],
    });

    expect(takes[0].lengthBeats).toBe(8);
    expect(takes[0].points.find(({touching}) => touching).tBeats).toBeCloseTo(
      5,
      9,
    );
  });
});

describe('points', () => {
  test('an untouched take has a lifted point at beat 0', () => {
    expect(recordTake([]).points[0]).toMatchObject({
      tBeats: 0,
      touching: false,
    });
  });

  test('a finger that is already down is the point at beat 0', () => {
    expect(recordTake([touchPoint(0, 0.33, 0.7)]).points[0]).toEqual(
      createPoint(0, 0.33, 0.7),
    );
  });

  test('a latched point counts as touching', () => {
    const {points} = recordTake(
      [touchPoint(0, 0.33, 0.7), liftFinger(2 * BAR)],
      {latch: true},
    );

    expect(points.every(({touching}) => touching)).toBe(true);
  });

  test('the take has the beat mode in which it was played', () => {
    expect(recordTake([], {beatMode: 'freeHz'}).beatMode).toBe('freeHz');
  });

  test('a highlight note is recorded', () => {
    const take = recordTake([pressNote(BAR + BEAT, '1/8', {velocity: 127})]);

    expect(listPointsAt(take, 1).at(-1)).toMatchObject({
      x: 0.45,
      y: 1,
      touching: true,
    });
  });

  test('host automation is not recorded', () => {
    const {points} = recordTake([automateParameters(BAR + BEAT, {engage: 1})]);

    expect(points.some(({touching}) => touching)).toBe(false);
  });

  test("a note's y is recorded when it sounds", () => {
    const take = recordTake(
      [
        pressNote(0, '1/4', {velocity: 32}),
        pressNote(BAR + 3000, '1/8', {velocity: 127}),
      ],
      {quantize: true},
    );

    expect(take.points.find(({y}) => y === 1).tBeats).toBeCloseTo(0.5, 9);
  });

  test("an event on a line's sample gets the line's time", () => {
    const lineFrame = Math.ceil((60 * SAMPLE_RATE) / 133);
    const {takes} = traceScene({
      settings: {standaloneBpm: 133},
      events: [
        setRecord(0, true),
        touchZone(lineFrame, '1/4'),
        setRecord(BAR, false),
      ],
    });

    expect(takes[0].points.find(({touching}) => touching).tBeats).toBeCloseTo(
      1,
      9,
    );
  });

  test('touch-down and lift keep their exact time', () => {
    const take = recordTake([
      touchZone(BAR + 1234, '1/8'),
      liftFinger(BAR + 1300),
    ]);

    expect(listPointsAt(take, 1234 / BEAT).at(-1).touching).toBe(true);
    expect(listPointsAt(take, 1300 / BEAT).at(-1).touching).toBe(false);
  });

  test.each([
    ['a zone edge', {x: 0.39, y: 0.5}, {x: 0.41, y: 0.5}],
    ['y = 0.85', {x: 0.45, y: 0.84}, {x: 0.45, y: 0.86}],
  ])('crossing %s gives two points with one time', (_, from, to) => {
    const take = recordTake([
      touchPoint(0, from.x, from.y),
      touchPoint(BAR + 1234, to.x, to.y),
    ]);

    expect(listPointsAt(take, 1234 / BEAT)).toMatchObject([from, to]);
  });

  test('an unchanged position adds no points', () => {
    const events = listRange(0, 3 * BAR, 400).map(frame =>
      touchZone(frame, '1/8'),
    );

    expect(recordTake(events).points.length).toBeLessThanOrEqual(2);
  });

  test('the end of a hold gets a point', () => {
    const take = recordTake([
      touchPoint(0, 0.45, 0.2),
      touchPoint(2 * BAR, 0.45, 0.6),
    ]);

    expect(take.points.findLast(({y}) => y === 0.2).tBeats).toBeCloseTo(4, 1);
  });
});

describe('the limit of 60 points in any second', () => {
  test('thins plain moves and keeps every zone crossing', () => {
    const frames = listRange(BAR, 2 * BAR, 100);
    const take = recordTake(
      frames.map(frame =>
        touchPoint(frame, frame / BAR - 1, 0.4 + 0.4 * Math.sin(frame / 1000)),
      ),
    );

    const crossings = take.points.filter(
      ({tBeats}, index) => tBeats === take.points[index - 1]?.tBeats,
    );

    expect(getMaxPointsPerSecond(take)).toBeLessThanOrEqual(60);
    expect(crossings.map(({x}) => Math.floor(10 * x))).toEqual(
      expect.arrayContaining([1, 2, 3, 4, 5, 6, 7, 8, 9]),
    );
  });

  test('wins where edges alone pass it', () => {
    const frames = listRange(BAR, 2 * BAR, 200);
    const take = recordTake([
      ...frames.map((frame, index) =>
        touchZone(frame, index % 2 ? '1/8' : '1/16'),
      ),
      liftFinger(2 * BAR),
    ]);

    expect(getMaxPointsPerSecond(take)).toBeLessThanOrEqual(60);
    expect(take.points.at(-1).touching).toBe(false);
  });
});

test('padding holds the last point to the end of the bar', () => {
  const {takes} = traceScene({
    events: [
      setRecord(0, true),
      touchZone(0, '1/8'),
      touchPoint(5 * BEAT, 0.66, 0.7),
      setRecord(5.5 * BEAT, false),
    ],
  });
  const replay = traceScene({
    ...selectRecording(createRecording(1, takes[0])),
    events: [setPlay(0, true)],
  });

  expect(replay.getStatus(2 * BAR - 1)).toMatchObject({
    engaged: true,
    x: 0.66,
    y: 0.7,
  });
});

test('a finished take is kept when the window closes', () => {
  const closeWindow = callEngine(3 * BAR + 1, engine =>
    engine.handleWindowClosed(),
  );

  expect(recordTake([closeWindow]).lengthBeats).toBe(8);
});
