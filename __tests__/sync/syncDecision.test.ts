import {toVersion} from '../../src/services/library/recordingVersion';
import {mergeVersions} from '../../src/services/sync/syncDecision';
import {EMPTY_SYNC_RECORD} from '../../src/storage/syncRecordFile';
import {
  createGesture,
  createRecording,
  KICK_FIELDS,
} from '../library/support/recordings';

const NEWER = {name: 'Newer', updatedAt: '2026-06-01T00:00:00Z'};

function mergeFields(localFields, cloudFields, {isLocalSynced = false} = {}) {
  const local = toVersion(createRecording(localFields));
  return mergeVersions({
    local,
    cloudVersions: [toVersion(createRecording(cloudFields))],
    record: {
      ...EMPTY_SYNC_RECORD,
      baseVersionId: isLocalSynced ? local.versionId : null,
    },
  });
}

test('with equal times, both devices pick the same winner and copy', () => {
  const {winner, conflictCopies} = mergeFields({name: 'A'}, {name: 'B'});
  expect(mergeFields({name: 'B'}, {name: 'A'})).toMatchObject({
    winner,
    conflictCopies,
  });
});

test.each([
  ['A', 'B'],
  ['B', 'A'],
])(
  'synced version %s, overwritten by %s of equal time, is a conflict',
  (localName, cloudName) => {
    const {conflictCopies} = mergeFields(
      {name: localName},
      {name: cloudName},
      {isLocalSynced: true},
    );
    expect(conflictCopies).toHaveLength(1);
  },
);

test('times are compared as instants, not as text', () => {
  const {winner} = mergeFields({updatedAt: '2026-06-01T01:00:00+02:00'}, NEWER);
  expect(winner.recording.name).toBe('Newer');
});

test('a version that differs only in its points is kept as a copy', () => {
  const {conflictCopies} = mergeFields(
    {name: 'Newer', ...createGesture(3)},
    NEWER,
  );
  expect(conflictCopies).toMatchObject([createGesture(3)]);
});

test('a copy has no MIDI pair', () => {
  const {conflictCopies} = mergeFields(KICK_FIELDS, NEWER);
  expect(conflictCopies).toMatchObject([{midiNote: null, midiChannel: null}]);
});

test('a copy’s name is truncated to 40 code points', () => {
  const {conflictCopies} = mergeFields({name: '🎹'.repeat(40)}, NEWER);
  expect(conflictCopies).toMatchObject([{name: `${'🎹'.repeat(33)} (copy)`}]);
});
