import {formatBpm, parseBpm} from '../../src/components/tempo/bpmText';

test.each([
  ['128', 128],
  ['128.5', 128.5],
  ['128,5', 128.5],
  [' 90 ', 90],
  ['90.', 90],
  ['174 bpm', 174],
  ['１２８．５', 128.5],
  ['40', 40],
  ['300', 300],
])('parseBpm reads %j as %d', (text, expected) => {
  expect(parseBpm(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  'abc',
  '999',
  '39.9',
  '300.1',
  '-120',
  '1e2',
  '0x78',
  '12 0',
  '120,5,5',
  'Infinity',
])('parseBpm rejects %j', text => {
  expect(parseBpm(text)).toBeNull();
});

test.each([
  [120, '120'],
  [128.5, '128.5'],
  [133.333333, '133.33'],
])('formatBpm writes %d as %j', (bpm, expected) => {
  expect(formatBpm(bpm)).toBe(expected);
});
