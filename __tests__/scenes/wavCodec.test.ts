import {decodeWav, encodeWav} from '../../dev/scenes/wavCodec';

const SAMPLES = [0.5, -1, 0.25];
const SUBFORMAT_GUID_TAIL = Buffer.from('000000001000800000aa00389b71', 'hex');

const ENCODINGS = {
  '16-bit': {
    format: 1,
    bits: 16,
    write: (bytes, sample) => bytes.writeInt16LE(sample * 2 ** 15),
  },
  '24-bit': {
    format: 1,
    bits: 24,
    write: (bytes, sample) => bytes.writeIntLE(sample * 2 ** 23, 0, 3),
  },
  float: {
    format: 3,
    bits: 32,
    write: (bytes, sample) => bytes.writeFloatLE(sample),
  },
};

const packUint16 = (...values) => Buffer.from(Uint16Array.from(values).buffer);
const packUint32 = (...values) => Buffer.from(Uint32Array.from(values).buffer);

function createChunk(id, ...parts) {
  const body = Buffer.concat(parts.map(part => Buffer.from(part)));
  return Buffer.concat([
    Buffer.from(id),
    packUint32(body.length),
    body,
    Buffer.alloc(body.length % 2),
  ]);
}

function createMonoWav(
  {format, bits, write},
  {isExtensible = false, leadingChunks = [], trailingChunks = []} = {},
) {
  const byteCount = bits / 8;
  const extension = isExtensible
    ? [packUint16(22, bits, 4, 0, format), SUBFORMAT_GUID_TAIL]
    : [];
  const formatChunk = createChunk(
    'fmt ',
    packUint16(isExtensible ? 0xfffe : format, 1),
    packUint32(44100, 44100 * byteCount),
    packUint16(byteCount, bits),
    ...extension,
  );
  const sampleBytes = SAMPLES.map(sample => {
    const bytes = Buffer.alloc(byteCount);
    write(bytes, sample);
    return bytes;
  });
  return createChunk(
    'RIFF',
    'WAVE',
    ...leadingChunks,
    formatChunk,
    createChunk('data', ...sampleBytes),
    ...trailingChunks,
  );
}

const expectedClip = {
  sampleRate: 44100,
  channels: [Float32Array.from(SAMPLES)],
};

describe.each(Object.entries(ENCODINGS))(
  'a %s file is decoded',
  (_, encoding) => {
    const extraChunks = [
      createChunk('JUNK', Buffer.alloc(27)),
      createChunk('LIST', 'INFO', createChunk('ISFT', 'Recorder 1.0\0')),
      createChunk('bext', Buffer.alloc(602)),
      createChunk('id3 ', 'ID3'),
    ];

    test.each([
      ['a plain header', {}],
      ['an extensible header', {isExtensible: true}],
      ['extra chunks before the data', {leadingChunks: extraChunks}],
      ['extra chunks after the data', {trailingChunks: extraChunks}],
    ])('with %s', (_name, options) => {
      expect(decodeWav(createMonoWav(encoding, options))).toEqual(expectedClip);
    });

    test('with the unknown sizes of a streamed file', () => {
      const bytes = createMonoWav(encoding);
      [4, bytes.indexOf('data') + 4].forEach(offset =>
        bytes.writeUInt32LE(0xffffffff, offset),
      );

      expect(decodeWav(bytes)).toEqual(expectedClip);
    });
  },
);

test.each([
  ['not a WAV file', Buffer.from('fLaC')],
  ['not a WAV file', Buffer.alloc(0)],
  ['truncated', createMonoWav(ENCODINGS.float).subarray(0, -4)],
  [
    'unsupported WAV encoding',
    createMonoWav({...ENCODINGS['16-bit'], format: 2}),
  ],
])('a bad file is refused as "%s"', (message, bytes) => {
  expect(() => decodeWav(bytes)).toThrow(message);
});

test.each([
  [
    'special values',
    [Float32Array.of(NaN, -0, 1e-42), Float32Array.of(Infinity, 7.5, 0.1)],
  ],
  ['zero length', [new Float32Array(), new Float32Array()]],
])('a stereo clip with %s survives a round trip', (_, channels) => {
  const clip = {sampleRate: 96000, channels};

  expect(decodeWav(Buffer.from(encodeWav(clip)))).toEqual(clip);
});
