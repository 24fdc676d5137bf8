import {
  buildGesturePath,
  selectTouchDowns,
} from '../../src/components/gesturePath';

const BOUNDS = {width: 100, height: 50};

function createPoint(x, y, touching = true) {
  return {tBeats: 0, x, y, touching};
}

test('draws y from bottom to top, within the inset', () => {
  const points = [createPoint(0, 0), createPoint(1, 1)];
  expect(buildGesturePath(points, {...BOUNDS, inset: 5})).toBe(
    'M5.0 45.0L5.0 45.0L95.0 5.0',
  );
});

test('does not connect the touches on either side of a lift', () => {
  const points = [
    createPoint(0, 1),
    createPoint(0.5, 0.5, false),
    createPoint(1, 1),
  ];
  expect(buildGesturePath(points, BOUNDS)).toBe(
    'M0.0 0.0L0.0 0.0M100.0 0.0L100.0 0.0',
  );
});

test('the touch-downs of two drags make two dots', () => {
  const points = [
    createPoint(0, 1),
    createPoint(0.5, 1),
    createPoint(0.5, 1, false),
    createPoint(1, 0),
    createPoint(1, 1),
  ];
  expect(buildGesturePath(selectTouchDowns(points), BOUNDS)).toBe(
    'M0.0 0.0L0.0 0.0M100.0 50.0L100.0 50.0',
  );
});

test('returns an empty path for a recording without a touch', () => {
  expect(buildGesturePath([createPoint(0, 0, false)], BOUNDS)).toBe('');
});
