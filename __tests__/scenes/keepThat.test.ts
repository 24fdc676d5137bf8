import {
  BAR,
  BEAT,
  callEngine,
  liftFinger,
  touchZone,
} from './support/sceneEvents';
import {traceScene} from './support/traceScene';

function keepPhrase(events, keepFrame) {
  let isKept;
  const keep = callEngine(keepFrame, engine => {
    isKept = engine.keepLastPhrase();
  });
  const {takes} = traceScene({events: [...events, keep]}, keepFrame + 1);
  return {isKept, takes};
}
const holdZone = (startFrame, endFrame, division) => [
  touchZone(startFrame, division),
  liftFinger(endFrame),
];

test('gives nothing when the pad has not been played', () => {
  expect(keepPhrase([], 2 * BAR)).toEqual({isKept: false, takes: []});
});

test('turns the last phrase, in whole bars back to the last untouched bar, into a take', () => {
  const {takes} = keepPhrase(
    [
      ...holdZone(0, BEAT, '1/2'),
      ...holdZone(2 * BAR + BEAT, 3 * BAR + BEAT, '1/8'),
    ],
    5 * BAR + 1000,
  );

  expect(takes).toMatchObject([{lengthBeats: 8}]);
  expect(takes[0].points.find(({touching}) => touching)).toMatchObject({
    tBeats: expect.closeTo(1, 9),
    x: 0.45,
  });
});

test('remembers at most 16 bars', () => {
  expect(
    keepPhrase(holdZone(0, 18.5 * BAR, '1/8'), 18.75 * BAR).takes,
  ).toMatchObject([{lengthBeats: 64}]);
});
