import {suggestAssignment} from '../../src/screens/settings/suggestAssignment';

const UNASSIGNED = {midiNote: null, midiChannel: null};

function createAssignedRecordings(notes) {
  return notes.map(midiNote => ({midiNote, midiChannel: 10}));
}

test('returns the current pair of an assigned recording', () => {
  const recordings = createAssignedRecordings([0]);
  expect(suggestAssignment(recordings[0], recordings)).toEqual({
    note: 0,
    channel: 10,
  });
});

test('suggests note 36 on channel 1 for the first assignment', () => {
  expect(suggestAssignment(UNASSIGNED, [UNASSIGNED])).toEqual({
    note: 36,
    channel: 1,
  });
});

test('suggests the first free note on the channel in use', () => {
  const recordings = createAssignedRecordings([36, 37, 39]);
  expect(suggestAssignment(UNASSIGNED, recordings)).toEqual({
    note: 38,
    channel: 10,
  });
});

test('stays within the note range when the channel is full', () => {
  const recordings = createAssignedRecordings([...Array(128).keys()]);
  expect(suggestAssignment(UNASSIGNED, recordings).note).toBe(127);
});
