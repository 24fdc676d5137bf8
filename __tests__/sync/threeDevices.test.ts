import {runSyncSimulation} from '../../dev/soak/syncSimulation';
import * as syncDecision from '../../src/services/sync/syncDecision';

async function collectViolations(runCount) {
  const allViolations = [];
  for (let seed = 1; seed <= runCount; seed += 1) {
    const {violations} = await runSyncSimulation(seed);
    allViolations.push(
      ...violations.map(violation => `Seed ${seed}: ${violation}`),
    );
  }
  return allViolations;
}

afterEach(() => jest.restoreAllMocks());

test('three devices converge and lose nothing after random edits and faults', async () => {
  expect(await collectViolations(40)).toEqual([]);
});

test('a seed determines its run', async () => {
  expect(await runSyncSimulation(7)).toEqual(await runSyncSimulation(7));
});

test('the simulation detects a merge that drops conflict copies', async () => {
  const {mergeVersions} = syncDecision;
  jest.spyOn(syncDecision, 'mergeVersions').mockImplementation(input => ({
    ...mergeVersions(input),
    conflictCopies: [],
  }));
  expect(await collectViolations(10)).toContainEqual(
    expect.stringContaining('is lost'),
  );
});
