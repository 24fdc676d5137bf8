import {measureMidiClockError} from '../../dev/quality/midiClockError';
import {BEAT, sendMidi} from './support/sceneEvents';
import {expectLimitForAllSeeds} from './support/seeds';
import {listRange, traceScene} from './support/traceScene';

const [SONG_POSITION, CLOCK, START, CONTINUE, STOP] = [
  0xf2, 0xf8, 0xfa, 0xfb, 0xfc,
];

/** Lengths in frames of the sender's beat and tick, at 100 BPM. */
const CLOCK_BEAT = 28800;
const TICK = CLOCK_BEAT / 24;
const FIRST_TICK = 5000;

const getClockFrame = beat => FIRST_TICK + beat * CLOCK_BEAT;

function traceClock(beatCount, events = [], scene = {}) {
  const ticks = listRange(FIRST_TICK, getClockFrame(beatCount), TICK).map(
    frame => sendMidi(frame, [CLOCK]),
  );
  return traceScene(
    {
      settings: {followMidiClock: true},
      ...scene,
      events: [sendMidi(FIRST_TICK - 50, [START]), ...events, ...ticks],
    },
    0,
  );
}

test('with 2 ms of jitter the tempo is within 0.1 BPM after four bars', () => {
  expectLimitForAllSeeds(20, 0.1, seed => measureMidiClockError(seed).tempoBpm);
});

test('with 2 ms of jitter the grid is within 2 ms after four bars', () => {
  expectLimitForAllSeeds(20, 2, seed => measureMidiClockError(seed).gridMs);
});

test('the first tick after Start is the downbeat', () => {
  expect(traceClock(8).getStatus(getClockFrame(5.5))).toMatchObject({
    isMidiClockLocked: true,
    bpm: expect.closeTo(100, 1),
    beatInBar: expect.closeTo(1.5, 2),
  });
});

test('a second Start moves the downbeat', () => {
  const trace = traceClock(12, [sendMidi(getClockFrame(6.5) - 50, [START])]);

  expect(trace.getStatus(getClockFrame(7.5)).beatInBar).toBeCloseTo(1, 2);
});

test('Continue resumes from where Stop left off', () => {
  const trace = traceClock(12, [
    sendMidi(getClockFrame(5) - 50, [STOP]),
    sendMidi(getClockFrame(7.5) - 50, [CONTINUE]),
  ]);

  expect(trace.getStatus(getClockFrame(8.5)).beatInBar).toBeCloseTo(2, 2);
});

test('Continue resumes from a song position', () => {
  const sixteenthCount = 128 + 6;
  const trace = traceClock(12, [
    sendMidi(getClockFrame(4) - 50, [
      STOP,
      SONG_POSITION,
      sixteenthCount % 128,
      1,
    ]),
    sendMidi(getClockFrame(6) - 50, [CONTINUE]),
  ]);

  expect(trace.getStatus(getClockFrame(7)).beatInBar).toBeCloseTo(2.5, 2);
});

test('the last tempo carries on when the clock stops arriving', () => {
  expect(traceClock(8).getStatus(getClockFrame(17))).toMatchObject({
    isMidiClockLocked: false,
    bpm: expect.closeTo(100, 1),
    beatInBar: expect.closeTo(1, 2),
  });
});

test.each([
  ['Follow MIDI clock is off', {settings: {}}],
  ['a host provides the tempo', {host: {}}],
])('the clock is ignored when %s', (_, scene) => {
  expect(traceClock(8, [], scene).getStatus(5 * BEAT)).toMatchObject({
    bpm: 120,
    beatInBar: expect.closeTo(1, 3),
  });
});
