import {getPadState} from '../../src/components/pad/padState';
import {
  formatReadoutDetail,
  formatReadoutTitle,
} from '../../src/components/pad/padText';
import {
  formatBarProgress,
  getBeatsUntilBar,
} from '../../src/components/pad/transportText';
import {DEFAULT_EFFECT_SETTINGS} from '../../src/types/settings';
import {createInstance} from '../stores/support/harness';

/** Holds the pad at `x` from beat 0.25 to beat 0.5, and returns the readout's two lines. */
function readReadout({x, settings, isAudioRunning = true}) {
  const {engine, renderBeats} = createInstance();
  engine.updateEffectSettings(settings);
  renderBeats(0.25);
  engine.sendTouch(x, 0.5, true);
  renderBeats(isAudioRunning ? 0.25 : 0);
  const state = getPadState(engine.readStatus(), isAudioRunning, {
    x,
    y: 0.5,
    isDown: true,
  });
  return [
    formatReadoutTitle(state, {...DEFAULT_EFFECT_SETTINGS, ...settings}),
    formatReadoutDetail(state),
  ];
}

test('the readout shows the sounding division, its length and the depth', () => {
  expect(
    readReadout({x: 0.65, settings: {quantize: false, intensity: 0.5}}),
  ).toEqual(['1/16', '125 ms · depth 25%']);
});

test('the readout shows the halved division of a roll over 2 seconds', () => {
  expect(
    readReadout({x: 0.05, settings: {quantize: false, standaloneBpm: 80}}),
  ).toEqual(['1/2', '1500 ms · depth 50%']);
});

test('the readout shows the frequency in Free Hz', () => {
  expect(readReadout({x: 0.5, settings: {beatMode: 'freeHz'}})).toEqual([
    '4 Hz',
    '250 ms · depth 50%',
  ]);
});

test('the readout names the division that waits for its grid line', () => {
  expect(readReadout({x: 0.25, settings: {}})).toEqual([
    '1/4',
    'Waiting for the beat',
  ]);
});

test('the readout follows the finger while no audio runs', () => {
  expect(
    readReadout({
      x: 0.75,
      settings: {beatMode: 'freeHz'},
      isAudioRunning: false,
    }),
  ).toEqual(['8 Hz', 'Audio is not running']);
});

test.each([
  [0, 4, 4],
  [3.99, 4, 1],
  [1, 3.5, 3],
])(
  'at beat %d of %d the count to the bar is %d',
  (beatInBar, beatsPerBar, expected) => {
    expect(getBeatsUntilBar({beatInBar, beatsPerBar})).toBe(expected);
  },
);

test.each([
  [0, 'Bar 1 of 2'],
  [4, 'Bar 2 of 2'],
  [8, 'Bar 2 of 2'],
])('the progress at beat %d of 8 is %j', (elapsedBeats, expected) => {
  expect(formatBarProgress(elapsedBeats, 8)).toBe(expected);
});
