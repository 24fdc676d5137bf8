import {describeSyncStatus} from '../../src/screens/settings/describeSyncStatus';

const NOW = new Date(2027, 0, 8, 20, 0);
const EARLIER_TODAY = new Date(2027, 0, 8, 19, 5).toISOString();

function describeStatus(fields) {
  const status = {
    isSyncing: false,
    lastSyncedAt: null,
    failure: null,
    skippedFiles: [],
    ...fields,
  };
  return describeSyncStatus(status, 'iCloud Drive', NOW);
}

test('names the provider and the time of the last sync', () => {
  expect(describeStatus({lastSyncedAt: EARLIER_TODAY})).toEqual({
    kind: 'active',
    title: 'Recordings go to iCloud Drive',
    detail: 'Last synced today at 7:05 PM.',
  });
});

test('reports a sync in progress', () => {
  expect(describeStatus({isSyncing: true}).detail).toBe('Syncing now…');
});

test.each(['offline', 'signedOut'])('does not present %s as an error', code => {
  expect(describeStatus({failure: {code, message: ''}})).toMatchObject({
    kind: 'unavailable',
    title: 'Sync is paused',
  });
});

test('gives the reason for a failure and the time of the last success', () => {
  const failure = {code: 'quotaExceeded', message: 'Storage is full.'};
  expect(describeStatus({failure, lastSyncedAt: EARLIER_TODAY})).toEqual({
    kind: 'failed',
    title: 'Can’t sync with iCloud Drive',
    detail: 'Storage is full. Last synced today at 7:05 PM.',
  });
});
