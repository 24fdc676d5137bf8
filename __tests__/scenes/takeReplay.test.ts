import {DIVISIONS} from '../../dev/quality/referenceFormulas';
import {SeededRandom} from '../../dev/seededRandom';
import {createRecording, selectRecording} from './support/recordings';
import {
  liftFinger,
  pressNote,
  SAMPLE_RATE,
  sendControlChange,
  setPlay,
  setRecord,
  touchPoint,
} from './support/sceneEvents';
import {listRange, traceScene} from './support/traceScene';

const TAKE_BEATS = 16;

/** Every line is a multiple of 1/64 (3/48 beat) or of 1/16T (8/48 beat). */
const LINE_BEATS = listRange(0, TAKE_BEATS * 48)
  .filter(tick => tick % 3 === 0 || tick % 8 === 0)
  .map(tick => tick / 48);

function drawPerformance(random, lineFrames) {
  const events = [];
  for (
    let line = random.drawInteger(0, 20);
    line < lineFrames.length - 1;
    line += random.drawInteger(4, 20)
  ) {
    // A third of the events fall on a line's own sample, and a third just after it.
    const frame =
      lineFrames[line] + random.drawItem([0, 1, random.drawInteger(0, 200)]);
    const touch = touchPoint(
      frame,
      random.drawNumber(0.2, 1),
      random.drawNumber(),
    );
    const note = pressNote(frame, random.drawItem(DIVISIONS)[0], {
      velocity: random.drawInteger(1, 127),
    });
    events.push(
      random.drawItem([
        touch,
        touch,
        note,
        liftFinger(frame),
        sendControlChange(frame, 123, 0),
      ]),
    );
  }
  return events;
}

/** Returns the lines at which the sounding division or direction changes. */
function listChanges(trace, lineFrames) {
  const sounds = trace
    .getStatuses(lineFrames)
    .map(({engaged, division, isReversed}) =>
      engaged ? `${division}${isReversed ? ' reversed' : ''}` : 'off',
    );
  return sounds.flatMap((sound, line) =>
    sound === sounds[line - 1] ? [] : [`line ${line}: ${sound}`],
  );
}

describe.each([false, true])('with Release on the beat %p', releaseOnGrid => {
  test.each(listRange(1, 16))(
    'a take played back changes on the same lines as its performance: seed %d',
    seed => {
      const random = new SeededRandom(seed);
      const settings = {
        standaloneBpm: random.drawNumber(70, 180),
        latch: random.drawBoolean(0.3),
        retrigger: random.drawBoolean(),
        releaseOnGrid,
      };
      const getFrame = beat =>
        Math.ceil((beat * 60 * SAMPLE_RATE) / settings.standaloneBpm);
      const listLineFrames = startBeat =>
        LINE_BEATS.map(beat => getFrame(startBeat + beat));

      const stopFrame = getFrame(4 + TAKE_BEATS);
      const performance = traceScene(
        {
          settings,
          events: [
            setRecord(1, true),
            ...drawPerformance(random, listLineFrames(4)),
            setRecord(stopFrame, false),
          ],
        },
        stopFrame + 1,
      );
      // The replay starts on another bar, where the lines fall elsewhere between samples.
      const replay = traceScene(
        {
          ...selectRecording(
            createRecording(1, performance.takes[0]),
            settings,
          ),
          events: [setPlay(getFrame(5), true)],
        },
        0,
      );

      const expectedChanges = listChanges(performance, listLineFrames(4));
      expect(expectedChanges.length).toBeGreaterThan(4);
      expect(listChanges(replay, listLineFrames(8))).toEqual(expectedChanges);
    },
  );
});
