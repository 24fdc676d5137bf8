export const MIDI_CLOCK = 0xf8;
export const MIDI_START = 0xfa;
export const MIDI_STOP = 0xfc;

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;

/** `channel` is 1 to 16, here and below. */
export function encodeNoteOn(
  channel: number,
  note: number,
  velocity: number,
): number[] {
  return [NOTE_ON + channel - 1, note, velocity];
}

export function encodeNoteOff(channel: number, note: number): number[] {
  return [NOTE_OFF + channel - 1, note, 0];
}

export function encodeControlChange(
  channel: number,
  controller: number,
  value: number,
): number[] {
  return [CONTROL_CHANGE + channel - 1, controller, value];
}
