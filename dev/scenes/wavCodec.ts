import {WaveFile} from 'wavefile';

export interface AudioClip {
  sampleRate: number;
  channels: Float32Array[];
}

/** The documented fields of `WaveFile` that its type declarations leave as `object`. */
interface WaveChunks {
  fmt: {
    audioFormat: number;
    subformat: number[];
    numChannels: number;
    sampleRate: number;
    bitsPerSample: number;
  };
  data: {chunkSize: number; samples: Uint8Array};
}

type ReadSample = (bytes: Buffer, offset: number) => number;

const PCM_FORMAT = 1;
const FLOAT_FORMAT = 3;
const EXTENSIBLE_FORMAT = 0xfffe;

/** Tools that write to a pipe declare a data size at or above this, for "until the end". */
const STREAMED_DATA_SIZE = 0x7fff0000;

// Indexed by format, then by bits per sample. `WaveFile.getSamples` is not used,
// because it reads float samples under an extensible header as integers.
const SAMPLE_READERS: Record<number, Record<number, ReadSample>> = {
  [PCM_FORMAT]: {
    16: (bytes, offset) => bytes.readInt16LE(offset) / 2 ** 15,
    24: (bytes, offset) => bytes.readIntLE(offset, 3) / 2 ** 23,
    32: (bytes, offset) => bytes.readInt32LE(offset) / 2 ** 31,
  },
  [FLOAT_FORMAT]: {
    32: (bytes, offset) => bytes.readFloatLE(offset),
    64: (bytes, offset) => bytes.readDoubleLE(offset),
  },
};

function getSampleReader(fmt: WaveChunks['fmt']): ReadSample {
  const format =
    fmt.audioFormat === EXTENSIBLE_FORMAT ? fmt.subformat[0] : fmt.audioFormat;
  const readSample = SAMPLE_READERS[format]?.[fmt.bitsPerSample];
  if (!readSample) {
    throw new Error(
      `unsupported WAV encoding (format ${format}, ${fmt.bitsPerSample}-bit); use 16-bit, 24-bit or float`,
    );
  }
  return readSample;
}

export function decodeWav(bytes: Buffer): AudioClip {
  if (bytes.toString('latin1', 0, 4) !== 'RIFF') {
    throw new Error('not a WAV file: it does not begin with "RIFF"');
  }
  const {fmt, data} = new WaveFile(bytes) as WaveFile & WaveChunks;
  const readSample = getSampleReader(fmt);
  if (
    data.samples.length < data.chunkSize &&
    data.chunkSize < STREAMED_DATA_SIZE
  ) {
    throw new Error(
      `truncated WAV file: its data chunk has ${data.samples.length} of ${data.chunkSize} bytes`,
    );
  }

  const sampleBytes = Buffer.from(data.samples);
  const bytesPerSample = fmt.bitsPerSample / 8;
  const bytesPerFrame = bytesPerSample * fmt.numChannels;
  const frameCount = Math.floor(sampleBytes.length / bytesPerFrame);
  const channels = Array.from({length: fmt.numChannels}, (_, channel) =>
    new Float32Array(frameCount).map((_sample, frame) =>
      readSample(sampleBytes, frame * bytesPerFrame + channel * bytesPerSample),
    ),
  );
  return {sampleRate: fmt.sampleRate, channels};
}

/** Returns a 32-bit float WAV file that holds each sample bit for bit. */
export function encodeWav({sampleRate, channels}: AudioClip): Uint8Array {
  const channelCount = channels.length;
  const interleaved = new Float32Array(channels[0].length * channelCount).map(
    (_, index) =>
      channels[index % channelCount][Math.floor(index / channelCount)],
  );
  const wav = new WaveFile() as WaveFile & WaveChunks;
  wav.fromScratch(channelCount, sampleRate, '32f', []);
  wav.data.samples = new Uint8Array(interleaved.buffer);
  return wav.toBuffer();
}
