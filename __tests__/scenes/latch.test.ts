import {
  createPoint,
  createRecording,
  selectRecording,
} from './support/recordings';
import {
  BAR,
  BEAT,
  changeSettings,
  FADE,
  liftFinger,
  pressNote,
  releaseNote,
  setPlay,
  touchZone,
} from './support/sceneEvents';
import {
  expectChangeAt,
  expectReleaseAt,
  getDefaultGain,
  traceScene,
} from './support/traceScene';

const traceLatch = (events, recording = createRecording(1)) =>
  traceScene({
    ...selectRecording(recording, {fxMode: 'gate', latch: true}),
    events,
  });
const tapEvents = [touchZone(0, '1/4', 1), liftFinger(1000)];

test('the effect continues at the last position after a lift', () => {
  const trace = traceLatch(tapEvents);

  expect(trace.getStatus(BAR)).toMatchObject({
    engaged: true,
    latched: true,
    x: 0.25,
    y: 1,
  });
  expect(trace.getGain(BAR + 12000)).toBeCloseTo(getDefaultGain(0.5), 3);
});

test('a tap moves the latched point', () => {
  const trace = traceLatch([
    ...tapEvents,
    touchZone(2000, '1/16', 0.3),
    liftFinger(2100),
  ]);

  expect(trace.getStatus(BAR)).toMatchObject({
    latched: true,
    division: '1/16',
    y: 0.3,
  });
});

test('a note-off latches too', () => {
  const trace = traceLatch([pressNote(0, '1/8'), releaseNote(1000, '1/8')]);

  expect(trace.getStatus(BAR)).toMatchObject({
    engaged: true,
    latched: true,
    division: '1/8',
  });
});

test('turning it off drops the latched point at once', () => {
  const trace = traceLatch([
    ...tapEvents,
    changeSettings(5000, {latch: false}),
  ]);

  expectReleaseAt(trace, 5000);
  expect(trace.getGain(5000 + FADE)).toBe(1);
});

test('turning it on again does not bring the point back', () => {
  const trace = traceLatch([
    ...tapEvents,
    changeSettings(5000, {latch: false}),
    changeSettings(5000, {latch: true}),
  ]);

  expect(trace.getStatus(BAR).engaged).toBe(false);
});

test.each([
  ['finger', touchZone(0, '1/4')],
  ['note', pressNote(0, '1/4')],
])('a %s that is down keeps playing when it is turned off', (_, event) => {
  const trace = traceLatch([event, changeSettings(5000, {latch: false})]);

  expect(trace.getStatus(5000).engaged).toBe(true);
});

test('playback ignores it', () => {
  const points = [createPoint(0, 0.45, 1), createPoint(2, 0.45, 1, false)];
  const trace = traceLatch([setPlay(0, true)], createRecording(1, {points}));

  expectReleaseAt(trace, 2 * BEAT);
});

test('the latched point sounds until playback starts', () => {
  const trace = traceLatch([...tapEvents, setPlay(2000, true)]);

  expectChangeAt(trace, BAR, 'latched', [true, false]);
});

test('starting playback clears the latched point', () => {
  const trace = traceLatch([
    ...tapEvents,
    setPlay(BAR, true),
    setPlay(BAR + 5000, false),
  ]);

  expectReleaseAt(trace, BAR + 5000);
});

test('nothing is latched while playback runs', () => {
  const trace = traceLatch([
    setPlay(0, true),
    ...tapEvents,
    setPlay(5000, false),
  ]);

  expectReleaseAt(trace, 5000);
});
