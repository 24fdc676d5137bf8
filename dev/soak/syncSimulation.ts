import {LibraryError} from '../../src/services/library/libraryError';
import type {Recording} from '../../src/types/recording';
import {SeededRandom} from '../seededRandom';
import {createMemoryCloud, NORMAL_CONDITIONS} from '../standIns/memoryCloud';
import {createMemoryDisk} from '../standIns/memoryFileSystem';
import {WEIGHTED_ACTIONS} from './actions';
import {getGestureKey, getTypedName, History} from './history';
import {findViolations} from './invariants';
import {createMemoryNotifier} from './memoryNotifier';
import {SimulatedClock} from './simulatedClock';
import {
  SimulatedProcess,
  type SimulatedDevice,
  type World,
} from './simulatedProcess';

const ACTION_COUNT = 40;
const ACTION_INTERVALS_MS = [0, 1, 20, 200, 1_000, 5_000];
/** Longer than a timed-out request and the longest retry delay together. */
const SETTLING_TIME_MS = 600_000;

export interface SimulationResult {
  violations: string[];
  counts: ReadonlyMap<string, number>;
}

function createDevice(
  {cloud}: World,
  platform: SimulatedDevice['platform'],
): SimulatedDevice {
  return {
    platform,
    disk: createMemoryDisk(),
    connection: cloud.connectDevice(),
    changeNotifier: platform === 'ios' ? createMemoryNotifier() : null,
    clockOffsetMs: 0,
  };
}

/** Three devices. The first runs the app and the plugin on one directory. */
function startProcesses(world: World): SimulatedProcess[] {
  const sharedDevice = createDevice(world, 'ios');
  return [
    sharedDevice,
    sharedDevice,
    createDevice(world, 'ios'),
    createDevice(world, 'android'),
  ].map(device => new SimulatedProcess(world, device));
}

function restartCrashedProcesses(
  world: World,
  processes: SimulatedProcess[],
): void {
  processes.forEach((process, index) => {
    if (process.hasCrashed) {
      processes[index] = new SimulatedProcess(world, process.device);
    }
  });
}

async function runRandomAction(
  world: World,
  processes: SimulatedProcess[],
): Promise<void> {
  const {random, clock, history} = world;
  const action = random.drawItem(WEIGHTED_ACTIONS);
  action(world, random.drawItem(processes)).catch(error => {
    if (!(error instanceof LibraryError)) {
      throw error;
    }
    history.countEvent('rejectedEdits');
  });
  await clock.advanceTime(random.drawItem(ACTION_INTERVALS_MS));
  for (const {services} of processes) {
    for (const summary of services.library.state.getState().recordings) {
      if (!history.gestureKeys.has(summary.id)) {
        history.gestureKeys.set(summary.id, getGestureKey(summary));
      }
    }
  }
  restartCrashedProcesses(world, processes);
}

async function settleProcesses(
  world: World,
  processes: SimulatedProcess[],
): Promise<void> {
  world.hasFaults = false;
  for (const {device} of processes) {
    device.connection.setConditions(NORMAL_CONDITIONS);
  }
  await world.clock.advanceTime(SETTLING_TIME_MS);
}

/** Runs random edits and faults, ends the faults, and checks the settled state. */
export async function runSyncSimulation(
  seed: number,
): Promise<SimulationResult> {
  const clock = new SimulatedClock();
  const cloud = createMemoryCloud(clock);
  const history = new History();
  const world = {
    random: new SeededRandom(seed),
    clock,
    cloud,
    history,
    hasFaults: true,
  };
  const processes = startProcesses(world);
  for (let count = 0; count < ACTION_COUNT; count += 1) {
    await runRandomAction(world, processes);
  }
  await settleProcesses(world, processes);

  const cloudRecordings = Array.from(
    cloud.getFiles().values(),
    (content): Recording => JSON.parse(content),
  );
  const violations = processes.flatMap(({services}, index) =>
    findViolations({
      library: services.library.state.getState(),
      cloudRecordings,
      history,
    }).map(violation => `Process ${index}: ${violation}`),
  );
  if (clock.hasTimers()) {
    violations.push('Sync is still running or retrying');
  }
  const copies = cloudRecordings.filter(
    ({name}) => name !== getTypedName(name),
  );
  history.countEvent('conflictCopies', copies.length);
  return {violations, counts: history.counts};
}
