import {decodeBank, encodeBank} from '../../src/services/engine/engineCodec';
import {createPoint} from '../scenes/support/recordings';
import {listRange} from '../scenes/support/traceScene';

const bank = {
  recordings: [
    {
      id: 'a',
      name: 'é',
      midiNote: 36,
      midiChannel: 10,
      lengthBeats: 4,
      beatMode: 'freeHz',
      points: [createPoint(2, 0.5, 1)],
    },
  ],
  deletedIds: ['b'],
};

const BANK_HEX = [
  '4746424b 01000000 01000000',
  '01000000 61 02000000 c3a9 0a 24',
  '04000000 01 01000000',
  '0000000000000040 000000000000e03f 000000000000f03f 01',
  '01000000 01000000 62',
]
  .join('')
  .replaceAll(' ', '');

test('a bank is encoded in the stored layout', () => {
  expect(Buffer.from(encodeBank(bank)).toString('hex')).toBe(BANK_HEX);
});

test('a stored bank is decoded', () => {
  expect(decodeBank(Buffer.from(BANK_HEX, 'hex'))).toEqual(bank);
});

test('a large unassigned recording with an emoji name survives a round trip', () => {
  const points = listRange(0, 12000).map(index =>
    createPoint(index / 3000, 1 / 3, 0.1, index % 2 === 0),
  );
  const recording = {
    ...bank.recordings[0],
    name: '🎛 "a/b"',
    midiNote: null,
    midiChannel: null,
    points,
  };

  const decoded = decodeBank(
    encodeBank({recordings: [recording], deletedIds: []}),
  );

  expect(decoded.recordings).toEqual([recording]);
});

test('a bank that is cut off at any length is refused', () => {
  const bytes = encodeBank(bank);

  for (const length of listRange(0, bytes.length)) {
    expect(() => decodeBank(bytes.subarray(0, length))).toThrow(RangeError);
  }
});

test.each([
  [0, 'GFBK'],
  [4, 'version 2'],
])(
  'a bank with a wrong byte at offset %d is refused, naming %s',
  (offset, message) => {
    const bytes = encodeBank(bank);
    bytes[offset] = 2;

    expect(() => decodeBank(bytes)).toThrow(message);
  },
);
