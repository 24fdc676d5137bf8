import {
  measureClickLevel,
  measureGateClickLevel,
  measureRandomSceneClickLevel,
  NEGLIGIBLE_INTENSITY,
} from '../../dev/quality/clickLevel';
import {BAR, BEAT, touchPoint, touchZone} from './support/sceneEvents';
import {expectLimitForAllSeeds} from './support/seeds';
import {listRange} from './support/traceScene';

test('the measurement detects a click', () => {
  const unsmoothedEdge = {
    settings: {fxMode: 'gate', riseFall: 0, curve: -1},
    events: [touchZone(0, '1/8T', 1)],
  };

  expect(measureClickLevel(unsmoothedEdge)).toBeGreaterThan(-30);
});

describe.each([
  ['default Feel', false],
  ['random Feel options', true],
])('random scenes at depth 0 with %s', (_, hasFeelOptions) => {
  test('stay under -80 dBFS above 5 kHz, up to 1/32', () => {
    expectLimitForAllSeeds(60, -80, seed =>
      measureRandomSceneClickLevel(seed, {zoneCount: 9, hasFeelOptions}),
    );
  });

  test('stay under -74 dBFS where fades overlap at 1/64', () => {
    expectLimitForAllSeeds(60, -74, seed =>
      measureRandomSceneClickLevel(seed, {zoneCount: 10, hasFeelOptions}),
    );
  });
});

test('a full-depth 1/8 gate stays under -70 dBFS when engaged, retriggered and released', () => {
  expectLimitForAllSeeds(40, -70, measureGateClickLevel);
});

describe.each([1, 10, 60])('a step every %d frames does not click', gap => {
  test.each([
    ['press and lift', [{x: 0.45, y: 0}, null]],
    [
      'forward and reverse',
      [
        {x: 0.45, y: 0},
        {x: 0.45, y: 1},
      ],
    ],
  ])('alternating %s', (_, touches) => {
    const events = listRange(0, 200).map(index => ({
      frame: BAR + index * gap,
      touch: touches[index % 2],
    }));

    const level = measureClickLevel({
      settings: {quantize: false, intensity: NEGLIGIBLE_INTENSITY},
      events,
    });

    expect(level).toBeLessThanOrEqual(-80);
  });
});

test.each([false, true])(
  'a Free Hz slide does not click with Retrigger %p',
  retrigger => {
    const events = listRange(BEAT, 3 * BAR, 400).map(frame =>
      touchPoint(frame, (1 + Math.sin(frame / 9000)) / 2, 0),
    );

    const level = measureClickLevel({
      settings: {beatMode: 'freeHz', maxHz: 40, retrigger},
      events,
    });

    expect(level).toBeLessThanOrEqual(-80);
  },
);
