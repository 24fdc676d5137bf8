import type {RecordingSummary} from '../../src/types/recording';
import {NORMAL_CONDITIONS, type CloudConditions} from '../standIns/memoryCloud';
import type {ReadListener, SimulatedProcess, World} from './simulatedProcess';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [
  0,
  -5_000,
  5_000,
  -DAY_MS,
  DAY_MS,
  -300 * DAY_MS,
  300 * DAY_MS,
];
const ADVERSE_CONDITIONS: Partial<CloudConditions>[] = [
  {failure: 'offline'},
  {failure: 'offline'},
  {failure: 'signedOut'},
  {failure: 'refused'},
  {failure: 'quotaExceeded'},
  {isListingPartial: true},
  {isUploadDelayed: true},
  {isDownloadDelayed: true},
];

/** Rejects if the library refuses, and stays pending if the process crashes. */
type Action = (world: World, process: SimulatedProcess) => Promise<void>;

type RecordingAction = (
  world: World,
  process: SimulatedProcess,
  recording: RecordingSummary,
) => Promise<void>;

function withRandomRecording(action: RecordingAction): Action {
  return async (world, process) => {
    const {recordings} = process.services.library.state.getState();
    if (recordings.length > 0) {
      await action(world, process, world.random.drawItem(recordings));
    }
  };
}

function createUniqueName({random}: World): string {
  return `Take ${random.drawInteger(0, 2 ** 31)}`;
}

/** Waits for `edit` of recording `id`, and notes the name that it replaces. */
async function trackReplacedName(
  {history}: World,
  {readListeners}: SimulatedProcess,
  id: string,
  edit: Promise<unknown>,
): Promise<void> {
  const noteReplacedName: ReadListener = (path, content) => {
    if (path.endsWith(`${id}.json`)) {
      history.markNameDispensable(content);
    }
  };
  readListeners.add(noteReplacedName);
  await edit.finally(() => readListeners.delete(noteReplacedName));
}

/** The name sheet stays open after a failure, and the user presses Save again. */
async function publishUntilSaved(
  world: World,
  process: SimulatedProcess,
  id: string,
): Promise<void> {
  const edit = process.services.library.publishDraft(
    id,
    createUniqueName(world),
  );
  try {
    await trackReplacedName(world, process, id, edit);
  } catch (error) {
    if (world.history.deleteAttemptIds.has(id)) {
      throw error;
    }
    await publishUntilSaved(world, process, id);
  }
}

const saveRecording: Action = async (world, process) => {
  const x = world.random.drawNumber();
  const {id} = await process.services.library.saveDraft({
    lengthBeats: 4,
    beatMode: 'beat',
    points: [{tBeats: 0, x, y: 0.5, touching: true}],
  });
  world.history.gestureKeys.set(id, x);
  world.history.countEvent('saves');
  await publishUntilSaved(world, process, id);
};

const renameRecording = withRandomRecording(async (world, process, {id}) => {
  const name = createUniqueName(world);
  const edit = process.services.library.renameRecording(id, name);
  await trackReplacedName(world, process, id, edit);
  world.history.storedNames.add(name);
  world.history.countEvent('renames');
});

const deleteRecording = withRandomRecording(
  async (world, process, {id, updatedAt}) => {
    world.history.deleteAttemptIds.add(id);
    const edit = process.services.library.deleteRecording(id);
    await trackReplacedName(world, process, id, edit);
    world.history.deletedAtMs.set(id, Date.parse(updatedAt) + 2);
    world.history.countEvent('deletes');
  },
);

const assignMidi = withRandomRecording(
  async ({random, history}, process, {id}) => {
    const assignment = random.drawBoolean(0.9)
      ? {note: random.drawInteger(36, 37), channel: 10}
      : null;
    await process.services.library.assignMidi(id, assignment);
    history.countEvent('assignments');
  },
);

const degradeConnection: Action = async ({random, history}, {device}) => {
  device.connection.setConditions(random.drawItem(ADVERSE_CONDITIONS));
  history.countEvent('connectionFaults');
};

const restoreConnection: Action = async (_world, {device}) => {
  device.connection.setConditions(NORMAL_CONDITIONS);
};

const scheduleCrash: Action = async ({random}, process) => {
  process.scheduleCrash(random.drawInteger(0, 60));
};

const changeClock: Action = async ({random, history}, {device}) => {
  device.clockOffsetMs = random.drawItem(CLOCK_OFFSETS_MS);
  history.countEvent('clockChanges');
};

const resetCloud: Action = async ({random, cloud, history}) => {
  history.wasCloudReset = true;
  cloud.getFiles().forEach(content => history.markNameDispensable(content));
  if (random.drawBoolean(0.7)) {
    cloud.wipeFiles();
    history.countEvent('wipes');
  } else {
    cloud.switchAccount(random.drawItem(['default', 'other']));
    history.countEvent('accountChanges');
  }
};

const ACTION_WEIGHTS: [Action, number][] = [
  [saveRecording, 7],
  [renameRecording, 14],
  [assignMidi, 10],
  [deleteRecording, 4],
  [degradeConnection, 8],
  [restoreConnection, 8],
  [scheduleCrash, 5],
  [changeClock, 3],
  [resetCloud, 1],
];

/** Each action, repeated in proportion to its probability. */
export const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array<Action>(weight).fill(action),
);
