import {parseArgs} from 'node:util';
import {runCli} from '../runCli';
import {runSyncSimulation} from './syncSimulation';

const USAGE =
  'Usage: npm run -s soak:sync -- RUNS SEED (integers; RUNS is at least 1)';

/** Run i uses the seed SEED + i, so `-- 1 <seed>` repeats a failed run. */
runCli(async () => {
  const {positionals} = parseArgs({allowPositionals: true});
  const [runCount = 1_000, firstSeed = 1] = positionals.map(Number);
  if (![runCount, firstSeed].every(Number.isInteger) || runCount < 1) {
    throw new Error(USAGE);
  }

  const totals: Record<string, number> = {runs: runCount, violations: 0};
  for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
    const {violations, counts} = await runSyncSimulation(seed);
    violations.forEach(violation => console.log(`Seed ${seed}: ${violation}`));
    totals.violations += violations.length;
    for (const [event, count] of counts) {
      totals[event] = (totals[event] ?? 0) + count;
    }
  }
  console.log(JSON.stringify(totals));
  process.exitCode = totals.violations > 0 ? 1 : 0;
});
