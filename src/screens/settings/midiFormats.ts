import type {NumberFormat} from '../../ui/NumberField';

const PITCH_NAMES = 'C C♯ D D♯ E F F♯ G G♯ A A♯ B'.split(' ');
/** Note 60 is C3, as in Logic Pro, Cubase and Ableton Live. */
const LOWEST_OCTAVE = -2;
const NOTE_NAME_PATTERN = /^([A-G])(?:([#♯])|([B♭]))?(-?\d)$/;

const NOTE_RANGE = {min: 0, max: 127};
const CHANNEL_RANGE = {min: 1, max: 16};

function restrictToRange(
  value: number,
  {min, max}: NumberFormat['range'],
): number | null {
  return value >= min && value <= max ? value : null;
}

/** Returns NaN unless `text` consists of decimal digits. */
function parseDigits(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

function parseNote(text: string): number {
  const match = NOTE_NAME_PATTERN.exec(text.replace(/\s/g, '').toUpperCase());
  if (match === null) {
    return parseDigits(text);
  }
  const [, letter, sharp, flat, octave] = match;
  const pitchClass =
    PITCH_NAMES.indexOf(letter) + (sharp ? 1 : 0) - (flat ? 1 : 0);
  return (Number(octave) - LOWEST_OCTAVE) * PITCH_NAMES.length + pitchClass;
}

export function formatNoteName(note: number): string {
  const octave = Math.floor(note / PITCH_NAMES.length) + LOWEST_OCTAVE;
  return `${PITCH_NAMES[note % PITCH_NAMES.length]}${octave}`;
}

export const NOTE_FORMAT: NumberFormat = {
  range: NOTE_RANGE,
  parseText: text => restrictToRange(parseNote(text), NOTE_RANGE),
  describeValue: formatNoteName,
  errorMessage: 'Enter 0 to 127, or a name like C1.',
  keyboardType: 'numbers-and-punctuation',
};

export const CHANNEL_FORMAT: NumberFormat = {
  range: CHANNEL_RANGE,
  parseText: text => restrictToRange(parseDigits(text), CHANNEL_RANGE),
  errorMessage: 'Enter 1 to 16.',
  keyboardType: 'number-pad',
};

export const OMNI_CHANNEL = 0;

export function formatTriggerChannel(channel: number): string {
  return channel === OMNI_CHANNEL ? 'Omni' : String(channel);
}
