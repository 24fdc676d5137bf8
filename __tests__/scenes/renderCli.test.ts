import {spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../dev/engine/paths';
import {createNoiseClip, getPeakDifference} from '../../dev/quality/signals';
import {renderScene} from '../../dev/scenes/renderScene';
import {decodeWav, encodeWav} from '../../dev/scenes/wavCodec';
import {DEFAULT_EFFECT_SETTINGS} from '../../src/types/settings';
import {createPoint} from './support/recordings';
import {BEAT, SAMPLE_RATE, setRecord, touchPoint} from './support/sceneEvents';

const input = createNoiseClip(
  {sampleRate: SAMPLE_RATE, channelCount: 2},
  2 * BEAT,
);

/** Runs the command from a temporary directory that holds `files`. */
function runRender(files, args = ['scene.json', 'in.wav', 'out.wav']) {
  const directory = mkdtempSync(path.join(tmpdir(), 'gatefold render '));
  try {
    const contentByName = {
      'scene.json': '{}',
      'in.wav': encodeWav(input),
      ...files,
    };
    for (const [name, content] of Object.entries(contentByName)) {
      writeFileSync(path.join(directory, name), content);
    }
    const {status, stdout, stderr} = spawnSync(
      'npm',
      ['--prefix', PROJECT_DIRECTORY, 'run', '-s', 'render', '--', ...args],
      {cwd: directory, encoding: 'utf8'},
    );
    const outputPath = path.join(directory, 'out.wav');
    const output = existsSync(outputPath)
      ? decodeWav(readFileSync(outputPath))
      : null;
    return {status, stdout, stderr, output};
  } finally {
    rmSync(directory, {recursive: true});
  }
}

describe('a scene saved with a byte-order mark and CRLF', () => {
  const scene = {
    settings: {fxMode: 'gate'},
    events: [
      setRecord(0, true),
      touchPoint(0, 0.45, 1),
      {frame: 3000, probe: true},
      setRecord(30000, false),
    ],
  };
  let result;

  beforeAll(() => {
    result = runRender({
      'scene.json': `\ufeff${JSON.stringify(scene, null, 2).replaceAll(
        '\n',
        '\r\n',
      )}`,
    });
  });

  test("writes the engine's output in the input's format", () => {
    expect(result.status).toBe(0);
    expect(result.output.sampleRate).toBe(SAMPLE_RATE);
    expect(
      getPeakDifference(renderScene(scene, input).output, result.output),
    ).toBe(0);
  });

  test('prints one line of JSON', () => {
    expect(result.stdout).toMatch(/^.+\n$/);
    expect(JSON.parse(result.stdout)).toEqual({
      settings: {...DEFAULT_EFFECT_SETTINGS, fxMode: 'gate'},
      state: expect.stringMatching(/^[A-Za-z0-9+/]+=*$/),
      takes: [
        {
          lengthBeats: 4,
          beatMode: 'beat',
          points: expect.arrayContaining([createPoint(0, 0.45, 1)]),
        },
      ],
      probes: [
        {
          x: 0.45,
          y: 1,
          engaged: true,
          latched: false,
          source: 'touch',
          phase: expect.closeTo(0.25, 9),
          division: '1/8',
          hz: expect.closeTo(4, 9),
        },
      ],
    });
  });
});

test('an input of zero length gives an output of zero length', () => {
  const emptyClip = {sampleRate: 44100, channels: [new Float32Array()]};

  expect(runRender({'in.wav': encodeWav(emptyClip)})).toMatchObject({
    status: 0,
    output: emptyClip,
  });
});

test.each([
  ['missing arguments', {}, ['scene.json'], /Usage/],
  ['a missing file', {}, ['absent.json', 'in.wav', 'out.wav'], /absent\.json/],
  [
    'invalid JSON',
    {'scene.json': '{"events": ['},
    undefined,
    /scene\.json: .*JSON/,
  ],
  [
    'damaged state',
    {'scene.json': '{"state": "AAAA"}'},
    undefined,
    /state: damaged/,
  ],
  [
    'a file that is no WAV',
    {'in.wav': 'text'},
    undefined,
    /in\.wav: not a WAV file/,
  ],
  [
    'an unsupported rate',
    {'in.wav': encodeWav({...input, sampleRate: 4000})},
    undefined,
    /4000 Hz/,
  ],
])(
  '%s gives a message, exit status 1 and no output',
  (_, files, args, message) => {
    expect(runRender(files, args)).toEqual({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(message),
      output: null,
    });
  },
);
