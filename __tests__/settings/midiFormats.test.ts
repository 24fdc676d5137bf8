import {
  CHANNEL_FORMAT,
  formatNoteName,
  NOTE_FORMAT,
} from '../../src/screens/settings/midiFormats';

describe('formatNoteName', () => {
  test.each([
    [0, 'C-2'],
    [36, 'C1'],
    [61, 'C♯3'],
    [127, 'G8'],
  ])('names note %d %s', (note, expected) => {
    expect(formatNoteName(note)).toBe(expected);
  });
});

describe('NOTE_FORMAT', () => {
  test.each([
    ['0', 0],
    [' 036 ', 36],
    ['127', 127],
    ['c1', 36],
    ['F# 2', 54],
    ['Bb2', 58],
    ['b2', 59],
    ['E♭-1', 15],
  ])('parses %j as %d', (text, expected) => {
    expect(NOTE_FORMAT.parseText(text)).toBe(expected);
  });

  test.each([
    '',
    ' ',
    '-1',
    '128',
    '3.5',
    '3 6',
    '1e1',
    '0x10',
    'C',
    'H2',
    'G#8',
    'Cb-2',
  ])('rejects %j', text => {
    expect(NOTE_FORMAT.parseText(text)).toBeNull();
  });

  test('parses every name that it displays', () => {
    const notes = Array.from({length: 128}, (_, note) => note);
    expect(notes.map(formatNoteName).map(NOTE_FORMAT.parseText)).toEqual(notes);
  });
});

describe('CHANNEL_FORMAT', () => {
  test.each([
    ['1', 1],
    [' 16 ', 16],
  ])('parses %j as %d', (text, expected) => {
    expect(CHANNEL_FORMAT.parseText(text)).toBe(expected);
  });

  test.each(['', '0', '17', 'C1'])('rejects %j', text => {
    expect(CHANNEL_FORMAT.parseText(text)).toBeNull();
  });
});
