import {advanceEngine, createPreparedEngine} from './support/liveEngine';
import {sendMidi} from './support/sceneEvents';
import {listRange, traceScene} from './support/traceScene';

const NOTE_ON = [0x90, 64, 100];

function connectDevice() {
  const notes = [];
  const engine = createPreparedEngine({onNote: event => notes.push(event)});
  engine.setParameter('quantize', 0);
  return {engine, notes, port: engine.connectMidiDevice('pads')};
}

describe.each([
  ['running status', '90 3C 64 3D 64 3C 00 3D 00'],
  ['clock bytes', 'F8 90 F8 3C F8 64 3D F8 64 3C FE 00 3D F8 00'],
  ['SysEx', '90 3C 64 F0 7E 3E 64 F7 3D 64 3C 00 F0 01 F7 3D 00'],
])('a byte stream with %s, split anywhere', (_, hex) => {
  const bytes = hex.split(' ').map(byte => parseInt(byte, 16));
  const splits = bytes.map((_byte, index) => [
    bytes.slice(0, index),
    bytes.slice(index),
  ]);

  test('gives two note-ons and two note-offs', () => {
    for (const packets of splits) {
      const {engine, notes, port} = connectDevice();

      packets.forEach(packet => engine.receiveMidiBytes(port, packet, 0));

      expect(notes.map(({isNoteOn, note}) => [isNoteOn, note])).toEqual([
        [true, 60],
        [true, 61],
        [false, 60],
        [false, 61],
      ]);
    }
  });

  test('plays both notes and leaves nothing held when a host sends it byte by byte', () => {
    const events = bytes.map((byte, frame) => sendMidi(frame, [byte]));
    const statuses = traceScene(
      {settings: {quantize: false}, events},
      0,
    ).getStatuses(listRange(0, bytes.length));

    const divisions = statuses
      .filter(({engaged}) => engaged)
      .map(({division}) => division);

    expect([...new Set(divisions)]).toEqual(['1', '1/2']);
    expect(statuses.at(-1).engaged).toBe(false);
  });
});

test('a note event names its device, channel, note and velocity', () => {
  const {engine, notes, port} = connectDevice();

  engine.receiveMidiBytes(port, [0x99, 36, 100], 0);

  expect(notes).toEqual([
    {deviceId: 'pads', isNoteOn: true, channel: 10, note: 36, velocity: 100},
  ]);
});

test('a device seen for the first time is enabled', () => {
  const {engine, port} = connectDevice();

  engine.receiveMidiBytes(port, NOTE_ON, 0);

  expect(advanceEngine(engine).isEngaged).toBe(true);
});

test('a Universal MIDI Packet from a device plays a note', () => {
  const {engine, port} = connectDevice();

  engine.receiveMidiWords(port, [0x20904064], 0);

  expect(advanceEngine(engine)).toMatchObject({isEngaged: true, x: 0.45});
});

test('a device that was switched off stays off when it is plugged in again', () => {
  const {engine, port} = connectDevice();
  engine.setMidiInputEnabled('pads', false);
  engine.disconnectMidiDevice(port);

  engine.receiveMidiBytes(engine.connectMidiDevice('pads'), NOTE_ON, 0);

  expect(advanceEngine(engine).isEngaged).toBe(false);
});

describe.each([
  ['unplugging', (engine, port) => engine.disconnectMidiDevice(port)],
  ['disabling', engine => engine.setMidiInputEnabled('pads', false)],
])('%s a device', (_, removeDevice) => {
  function holdNote() {
    const {engine, port} = connectDevice();
    engine.receiveMidiBytes(port, NOTE_ON, 0);
    advanceEngine(engine);
    return {engine, port};
  }

  test('releases its held note', () => {
    const {engine, port} = holdNote();

    removeDevice(engine, port);

    expect(advanceEngine(engine).isEngaged).toBe(false);
  });

  test('leaves the same note held on another device', () => {
    const {engine, port} = holdNote();
    engine.receiveMidiBytes(engine.connectMidiDevice('keys'), NOTE_ON, 0);

    removeDevice(engine, port);

    expect(advanceEngine(engine).isEngaged).toBe(true);
  });

  test('keeps the latch', () => {
    const {engine, port} = holdNote();
    engine.setParameter('latch', 1);
    engine.receiveMidiBytes(port, [0x80, 64, 0], 0);
    advanceEngine(engine);

    removeDevice(engine, port);

    expect(advanceEngine(engine)).toMatchObject({
      isEngaged: true,
      isLatched: true,
    });
  });
});

test('a note-off is not lost in a flood that no block drains', () => {
  const {engine, port} = connectDevice();
  engine.receiveMidiBytes(port, NOTE_ON, 0);

  listRange(0, 20000).forEach(() =>
    engine.receiveMidiBytes(port, [0xb0, 1, 64], 0),
  );
  engine.receiveMidiBytes(port, [0x80, 64, 0], 0);

  expect(advanceEngine(engine).isEngaged).toBe(false);
});

test.each([
  ['ten minutes before audio resumes is ignored', 1, false],
  ['just before audio resumes is played', 600.9, true],
])('a note received %s', (_, noteSeconds, isEngaged) => {
  const {engine, port} = connectDevice();
  engine.setBlockTime(0);
  advanceEngine(engine);

  engine.receiveMidiBytes(port, NOTE_ON, noteSeconds);
  engine.setBlockTime(601);
  advanceEngine(engine);

  expect(engine.readStatus().isEngaged).toBe(isEngaged);
});
