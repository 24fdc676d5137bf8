/** The engine's binary layouts, which docs/formats.md describes. */

import type {
  EngineRecording,
  Gesture,
  RecordingPoint,
  Take,
} from '../../types/recording';
import {BEAT_MODES} from '../../types/settings';
import {ByteReader} from './byteReader';
import {ByteWriter} from './byteWriter';

/** "GFBK" as a little-endian u32. */
const BANK_MAGIC = 0x4b424647;
const BANK_VERSION = 1;
const UNASSIGNED_CHANNEL = 0;

/** The library's MIDI-assigned recordings, and the ids of its most recent deletions. */
export interface Bank {
  recordings: readonly EngineRecording[];
  deletedIds: readonly string[];
}

export interface MidiInputEntry {
  deviceId: string;
  isEnabled: boolean;
}

function writeGesture(writer: ByteWriter, gesture: Gesture): void {
  writer.writeUint32(gesture.lengthBeats);
  writer.writeUint8(BEAT_MODES.indexOf(gesture.beatMode));
  writer.writeList(gesture.points, point => {
    writer.writeFloat64(point.tBeats);
    writer.writeFloat64(point.x);
    writer.writeFloat64(point.y);
    writer.writeUint8(Number(point.touching));
  });
}

function writeRecording(writer: ByteWriter, recording: EngineRecording): void {
  const {midiChannel, midiNote} = recording;
  const isAssigned = midiChannel !== null && midiNote !== null;
  writer.writeString(recording.id);
  writer.writeString(recording.name);
  writer.writeUint8(isAssigned ? midiChannel : UNASSIGNED_CHANNEL);
  writer.writeUint8(isAssigned ? midiNote : 0);
  writeGesture(writer, recording);
}

function readPoint(reader: ByteReader): RecordingPoint {
  return {
    tBeats: reader.readFloat64(),
    x: reader.readFloat64(),
    y: reader.readFloat64(),
    touching: reader.readUint8() !== 0,
  };
}

function readGesture(reader: ByteReader): Gesture {
  return {
    lengthBeats: reader.readUint32(),
    beatMode: BEAT_MODES[reader.readUint8()],
    points: reader.readList(() => readPoint(reader)),
  };
}

function readRecording(reader: ByteReader): EngineRecording {
  const id = reader.readString();
  const name = reader.readString();
  const channel = reader.readUint8();
  const note = reader.readUint8();
  const isAssigned = channel !== UNASSIGNED_CHANNEL;
  return {
    id,
    name,
    midiNote: isAssigned ? note : null,
    midiChannel: isAssigned ? channel : null,
    ...readGesture(reader),
  };
}

export function encodeRecording(recording: EngineRecording): ArrayBuffer {
  const writer = new ByteWriter();
  writeRecording(writer, recording);
  return writer.toArrayBuffer();
}

export function encodeBank({
  recordings,
  deletedIds,
}: Bank): Uint8Array<ArrayBuffer> {
  const writer = new ByteWriter();
  writer.writeUint32(BANK_MAGIC);
  writer.writeUint32(BANK_VERSION);
  writer.writeList(recordings, recording => writeRecording(writer, recording));
  writer.writeList(deletedIds, id => writer.writeString(id));
  return new Uint8Array(writer.toArrayBuffer());
}

/** Throws if `bytes` is truncated, is not a bank, or has an unknown version. */
export function decodeBank(bytes: Uint8Array): Bank {
  const reader = new ByteReader(bytes);
  if (reader.readUint32() !== BANK_MAGIC) {
    throw new Error('The bank does not begin with the magic number "GFBK"');
  }
  const version = reader.readUint32();
  if (version !== BANK_VERSION) {
    throw new Error(`Unsupported bank version ${version}`);
  }
  return {
    recordings: reader.readList(() => readRecording(reader)),
    deletedIds: reader.readList(() => reader.readString()),
  };
}

export function decodeRecordingList(buffer: ArrayBuffer): EngineRecording[] {
  const reader = new ByteReader(new Uint8Array(buffer));
  return reader.readList(() => readRecording(reader));
}

export function decodeTakeList(buffer: ArrayBuffer): Take[] {
  const reader = new ByteReader(new Uint8Array(buffer));
  return reader.readList(() => ({
    takeId: reader.readUint32(),
    ...readGesture(reader),
  }));
}

export function decodeMidiInputList(buffer: ArrayBuffer): MidiInputEntry[] {
  const reader = new ByteReader(new Uint8Array(buffer));
  return reader.readList(() => ({
    deviceId: reader.readString(),
    isEnabled: reader.readUint8() !== 0,
  }));
}
