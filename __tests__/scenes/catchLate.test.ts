import {DIVISIONS, getCycleSeconds} from '../../dev/quality/referenceFormulas';
import {getPeakDifference} from '../../dev/quality/signals';
import {SeededRandom} from '../../dev/seededRandom';
import {
  createAssignedRecording,
  createRecording,
  selectRecording,
} from './support/recordings';
import {
  BAR,
  BEAT,
  FADE,
  MILLISECOND,
  pressNote,
  SAMPLE_RATE,
  sendNoteOn,
  setPlay,
  setRecord,
  touchZone,
} from './support/sceneEvents';
import {expectLimitForAllSeeds} from './support/seeds';
import {expectEngageAt, expectPhases, traceScene} from './support/traceScene';

/** A bar line, with input behind it. */
const T = BAR;

const traceLate = (events, settings = {}) =>
  traceScene(
    {
      recordings: [createAssignedRecording(36, '1/4')],
      settings: {catchLate: true, ...settings},
      events,
    },
    2 * BAR,
  );
const LATE = T + 30 * MILLISECOND;

test.each([
  ['touch', touchZone(LATE, '1/4')],
  ['note', pressNote(LATE, '1/4')],
  ['recall', sendNoteOn(LATE, 36)],
])(
  'a late %s engages at once, with the slice and phase of the line',
  (_, event) => {
    const trace = traceLate([event]);

    expectEngageAt(trace, LATE);
    expectPhases(trace, {[T + 6000]: 0.25});
    expect(trace.getReadFrame(T + 6000)).toBe(T - BEAT + 6000);
    expect(trace.getReadFrame(T + BEAT + 500)).toBe(T - BEAT + 500);
  },
);

test.each([
  ['60 ms late is caught', '1/4', 60 * MILLISECOND, 60 * MILLISECOND],
  ['61 ms late waits', '1/4', 61 * MILLISECOND, BEAT],
  ['in the first half of the cycle is caught', '1/32', 1400, 1400],
  ['in the second half of the cycle waits', '1/32', 1600, 3000],
])('a press %s', (_, division, pressOffset, engageOffset) => {
  expectEngageAt(
    traceLate([touchZone(T + pressOffset, division)]),
    T + engageOffset,
  );
});

test('a late press waits when the option is off', () => {
  expectEngageAt(
    traceLate([touchZone(LATE, '1/4')], {catchLate: false}),
    T + BEAT,
  );
});

test('the option has no effect with Quantize off', () => {
  expectPhases(traceLate([touchZone(LATE, '1/4')], {quantize: false}), {
    [LATE]: 0,
  });
});

test.each([false, true])(
  'a late press while engaged sounds as if on its line, with Retrigger %p',
  retrigger => {
    expectLimitForAllSeeds(60, 0.00001, seed => {
      const random = new SeededRandom(seed);
      const [first] = random.drawItem(DIVISIONS.slice(2));
      const [from] = random.drawItem(DIVISIONS.slice(2));
      const [to] = random.drawItem(DIVISIONS.slice(2));
      const cycleFrames = Math.round(getCycleSeconds(to, 120) * SAMPLE_RATE);
      const lineFrame = T + random.drawInteger(0, 2) * cycleFrames;
      const lateFrame =
        lineFrame +
        random.drawInteger(1, Math.min(60 * MILLISECOND, cycleFrames / 2 - 1));
      const drawVelocity = () => ({velocity: random.drawItem([60, 120])});
      const earlierPresses = [
        pressNote(T - 2 * BEAT - random.drawInteger(1, BEAT), first),
        pressNote(T - random.drawInteger(1, 2 * BEAT), from, drawVelocity()),
      ];
      const velocity = drawVelocity();
      const renderPress = frame =>
        traceLate([...earlierPresses, pressNote(frame, to, velocity)], {
          retrigger,
        }).output;

      return getPeakDifference(
        renderPress(lineFrame),
        renderPress(lateFrame),
        lateFrame + FADE,
      );
    });
  },
);

test('a late press that leaves reverse mirrors as if on its line', () => {
  const lineFrame = T + 12000;
  const getReadFrame = pressFrame =>
    traceLate([
      pressNote(T, '1/4', {velocity: 120}),
      pressNote(pressFrame, '1/16'),
    ]).getReadFrame(lineFrame + 3000);

  expect(getReadFrame(lineFrame + 2000)).toBe(getReadFrame(lineFrame));
});

test('a late recall starts the recording from the bar', () => {
  expect(
    traceLate([sendNoteOn(LATE, 36)]).getStatus(T + BEAT).playbackBeat,
  ).toBeCloseTo(1, 3);
});

test('a take of a caught press plays back from the same line', () => {
  const {takes} = traceLate([
    setRecord(0, true),
    touchZone(LATE, '1/4'),
    setRecord(2 * BAR, false),
  ]);
  const replay = traceScene({
    ...selectRecording(createRecording(1, takes[0]), {catchLate: true}),
    events: [setPlay(0, true)],
  });

  expect(replay.getReadFrame(T + 6000)).toBe(T - BEAT + 6000);
});
