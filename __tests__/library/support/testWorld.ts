import {createMemoryNotifier} from '../../../dev/soak/memoryNotifier';
import {SimulatedClock} from '../../../dev/soak/simulatedClock';
import {createMemoryCloud} from '../../../dev/standIns/memoryCloud';
import {
  createMemoryDisk,
  createMemoryFileSystem,
} from '../../../dev/standIns/memoryFileSystem';
import {decodeBank} from '../../../src/services/engine/engineCodec';
import {startLibraryServices} from '../../../src/services/libraryServices';

export const ROOT_DIRECTORY = '/library';
const RECORDINGS_DIRECTORY = `${ROOT_DIRECTORY}/recordings`;
/** Long enough for every pass that a change triggers, and shorter than a retry. */
const SETTLING_TIME_MS = 1_500;

/** One process's library and sync service, with helpers to inspect them. */
class TestProcess {
  constructor(world, device) {
    this.world = world;
    this.device = device;
    this.connection = device.connection;
    this.fileSystem = createMemoryFileSystem(device);
  }

  startServices(consent = null) {
    const {clock} = this.world;
    const services = startLibraryServices({
      fileSystem: this.fileSystem,
      rootDirectory: ROOT_DIRECTORY,
      changeNotifier: this.device.changeNotifier,
      cloudProvider: {name: 'Test Cloud', store: this.connection, consent},
      clock: {
        getTimeMs: () => clock.getTimeMs() + this.device.clockOffsetMs,
        setTimer: (callback, delayMs) => clock.setTimer(callback, delayMs),
      },
    });
    return Object.assign(this, services);
  }

  /** Starts another process on the same directory. */
  async startSibling() {
    const sibling = new TestProcess(this.world, this.device).startServices();
    await this.world.settleSync();
    return sibling;
  }

  restartProcess() {
    this.stopServices();
    return this.startSibling();
  }

  getState() {
    return this.library.state.getState();
  }

  getStatus() {
    return this.sync.state.getState();
  }

  getNames() {
    return this.getState()
      .recordings.map(({name}) => name)
      .sort();
  }

  findSummary(name) {
    return this.getState().recordings.find(summary => summary.name === name);
  }

  getBank() {
    return decodeBank(this.getState().bank);
  }

  async setFailure(failure) {
    await this.setConditions({failure});
  }

  async setConditions(conditions) {
    this.connection.setConditions(conditions);
    await this.world.settleSync();
  }

  async writeFile(fileName, text) {
    await this.fileSystem.makeDirectory(RECORDINGS_DIRECTORY);
    await this.fileSystem.writeText(
      `${RECORDINGS_DIRECTORY}/${fileName}`,
      text,
    );
  }

  readFile(fileName) {
    return this.fileSystem.readText(`${RECORDINGS_DIRECTORY}/${fileName}`);
  }

  async listFileNames() {
    const entries = await this.fileSystem.listDirectory(RECORDINGS_DIRECTORY);
    return entries.map(({name}) => name);
  }
}

/** Devices that share one cloud and one simulated clock. */
export class TestWorld {
  clock = new SimulatedClock();
  cloud = createMemoryCloud(this.clock);

  /** Returns a process whose services have not started. */
  async createProcess({
    recordings = [],
    files = {},
    failure = null,
    platform = 'ios',
    changeNotifier = createMemoryNotifier(),
  } = {}) {
    const connection = this.cloud.connectDevice();
    connection.setConditions({failure});
    const process = new TestProcess(this, {
      platform,
      disk: createMemoryDisk(),
      connection,
      changeNotifier,
      clockOffsetMs: 0,
    });
    for (const recording of recordings) {
      await process.writeFile(
        `${recording.id}.json`,
        JSON.stringify(recording),
      );
    }
    for (const [fileName, text] of Object.entries(files)) {
      await process.writeFile(fileName, text);
    }
    return process;
  }

  async startDevice(options = {}) {
    const process = await this.createProcess(options);
    process.startServices(options.consent);
    await this.settleSync();
    return process;
  }

  settleSync() {
    return this.clock.advanceTime(SETTLING_TIME_MS);
  }

  putCloudRecording(recording) {
    this.cloud.putFile(`${recording.id}.json`, JSON.stringify(recording));
  }

  readCloudRecording(id) {
    return JSON.parse(this.cloud.getFiles().get(`${id}.json`) ?? 'null');
  }
}

export function startOfflineDevice(options) {
  return new TestWorld().startDevice({failure: 'offline', ...options});
}
