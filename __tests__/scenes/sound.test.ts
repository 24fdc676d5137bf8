import {measureBlockSizeDifference} from '../../dev/quality/blockSizeDifference';
import {
  measureGainError,
  measureWorstGainError,
} from '../../dev/quality/gainError';
import {createRandomScene} from '../../dev/quality/randomScene';
import {DIVISIONS} from '../../dev/quality/referenceFormulas';
import {
  COMMON_FORMATS,
  createNoiseClip,
  createUnitClip,
  getPeak,
  getPeakDifference,
} from '../../dev/quality/signals';
import {renderScene} from '../../dev/scenes/renderScene';
import {SeededRandom} from '../../dev/seededRandom';
import {
  automateParameters,
  BAR,
  BEAT,
  FADE,
  liftFinger,
  SAMPLE_RATE,
  sendControlChange,
  touchZone,
} from './support/sceneEvents';
import {expectLimitForAllSeeds} from './support/seeds';
import {expectPhases, listRange, traceScene} from './support/traceScene';

const STEREO = {sampleRate: SAMPLE_RATE, channelCount: 2};

const getBytes = (clip, startFrame = 0) =>
  Buffer.concat(
    clip.channels.map(samples => Buffer.from(samples.slice(startFrame).buffer)),
  );

test('a 1/8 gate at 120 BPM has a 250 ms cycle, and the status phase matches it', () => {
  const trace = traceScene({
    settings: {fxMode: 'gate'},
    events: [touchZone(0, '1/8', 1)],
  });

  const silentFrames = listRange(FADE, 50000).filter(
    frame => trace.getGain(frame) < 0.00005,
  );

  expect(silentFrames).toEqual([12000, 24000, 36000, 48000]);
  expectPhases(trace, {12000: 0, 15000: 0.25, 24000: 0});
});

describe('the gain is within 0.0001 of the formula', () => {
  test.each(COMMON_FORMATS)('over curves and ratios in %j', format => {
    expect(measureWorstGainError(format)).toBeLessThanOrEqual(0.0001);
  });

  test('for random shapes, depths and divisions', () => {
    expectLimitForAllSeeds(60, 0.0001, seed => {
      const random = new SeededRandom(seed);
      return measureGainError(
        {
          fxMode: random.drawItem(['gate', 'roll']),
          division: random.drawItem(DIVISIONS)[0],
          riseFall: random.drawNumber(),
          curve: random.drawNumber(-1, 1),
          intensity: random.drawNumber(0.5, 1),
          y: random.drawNumber(0.5, 1),
        },
        STEREO,
      );
    });
  });

  test.each([-1, 1])(
    'on the steepest edges of the longest cycle, at curve %d',
    curve => {
      const errors = [0, 1].map(riseFall =>
        measureGainError(
          {fxMode: 'gate', division: '1', riseFall, curve, intensity: 1, y: 1},
          {sampleRate: 192000, channelCount: 1},
        ),
      );

      expect(Math.max(...errors)).toBeLessThanOrEqual(0.0001);
    },
  );
});

describe('disengaged, the output is the input bit for bit', () => {
  test.each(COMMON_FORMATS)('in %j', format => {
    const input = createNoiseClip(format, 10000);
    input.channels[0].set([-0, 1e-42, 7.5, NaN, -Infinity], 500);

    const {output} = renderScene(
      {block: [1, 7, 256], settings: {mix: 0.3}},
      input,
    );

    expect(getBytes(output).equals(getBytes(input))).toBe(true);
  });

  test.each(['roll', 'gate'])('from 5 ms after a %s is released', fxMode => {
    const input = createNoiseClip(STEREO, 2 * BEAT);
    const events = [touchZone(12000, '1/8', 0.7), liftFinger(30000)];

    const {output} = renderScene({settings: {fxMode}, events}, input);

    expect(getBytes(output).equals(getBytes(input))).toBe(false);
    expect(
      getBytes(output, 30000 + FADE).equals(getBytes(input, 30000 + FADE)),
    ).toBe(true);
  });
});

test('a stereo render equals two mono renders', () => {
  const input = createNoiseClip(STEREO, BAR);

  expectLimitForAllSeeds(10, 0.000001, seed => {
    const scene = createRandomScene(seed, BAR);
    const channels = input.channels.map(
      samples =>
        renderScene(scene, {...input, channels: [samples]}).output.channels[0],
    );
    return getPeakDifference(renderScene(scene, input).output, {channels});
  });
});

test('no output sample is larger than the largest input sample', () => {
  const input = createUnitClip(
    {sampleRate: SAMPLE_RATE, channelCount: 1},
    2 * BAR,
  );

  expectLimitForAllSeeds(100, 1, seed =>
    getPeak(renderScene(createRandomScene(seed, 2 * BAR), input).output),
  );
});

test('nothing is stuck after a random scene, once every source lets go', () => {
  const input = createNoiseClip(
    {sampleRate: SAMPLE_RATE, channelCount: 1},
    2 * BAR,
  );

  expectLimitForAllSeeds(50, 0, seed => {
    const scene = createRandomScene(seed, BAR);
    scene.events.push(
      liftFinger(BAR),
      automateParameters(BAR, {engage: 0}),
      sendControlChange(BAR, 120, 0),
    );
    return getPeakDifference(
      renderScene(scene, input).output,
      input,
      BAR + FADE,
    );
  });
});

test.each([
  [[1], 4],
  [[3], 6],
  [[64], 30],
  [[441], 30],
  [[4096], 60],
  [[1, 4096, 17, 512, 2], 30],
])('block sizes %j give the same output as 256', (blockSizes, seedCount) => {
  expectLimitForAllSeeds(seedCount, 0.00001, seed =>
    measureBlockSizeDifference(seed, blockSizes),
  );
});

test.each([NaN, Infinity, -Infinity])(
  'an input sample of %d never reaches the roll buffer',
  sample => {
    const input = createUnitClip(STEREO, BAR);
    input.channels[1].fill(sample, 20001, 20010);

    const {output} = renderScene({events: [touchZone(BEAT, '1/8')]}, input);

    expect(output.channels[1].subarray(BEAT).every(Number.isFinite)).toBe(true);
  },
);
