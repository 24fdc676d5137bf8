import {
  getFaderHz,
  getFaderPosition,
} from '../../src/components/faders/hzScale';

test.each([0.1, 0.25, 1, 4, 16, 40])(
  'a position near that of %d Hz gives exactly that frequency',
  hz => {
    expect(getFaderHz(getFaderPosition(hz) + 0.001)).toBe(hz);
  },
);

test.each([
  [-0.5, 0.1],
  [1.5, 40],
])('position %d is clamped to %d Hz', (position, expected) => {
  expect(getFaderHz(position)).toBe(expected);
});
