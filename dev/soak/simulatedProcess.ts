import {v4 as createUuid} from 'uuid';
import {waitForDelay} from '../../src/services/clock';
import {
  startLibraryServices,
  type LibraryServices,
} from '../../src/services/libraryServices';
import type {CloudStore} from '../../src/services/sync/cloudStore';
import {REQUEST_TIMEOUT_MS} from '../../src/services/sync/requestTimeout';
import type {ChangeNotifier} from '../../src/storage/changeNotifier';
import type {FileSystem} from '../../src/storage/fileSystem';
import type {SeededRandom} from '../seededRandom';
import type {MemoryCloud, MemoryCloudDevice} from '../standIns/memoryCloud';
import {
  createMemoryFileSystem,
  type MemoryDisk,
  type OperationOutcome,
} from '../standIns/memoryFileSystem';
import type {History} from './history';
import type {SimulatedClock} from './simulatedClock';

const FILE_ERROR_PROBABILITY = 0.001;
const FILE_DELAY_PROBABILITY = 0.03;
/** The longest exceeds the lock's takeover timeout, like a suspended process. */
const FILE_DELAYS_MS = [1, 1, 5, 5, 30, 30, 100, 1_500];
const REQUEST_DELAYS_MS = [0, 10, 100, 500];
const REQUEST_TIMEOUT_PROBABILITY = 0.002;

export type ReadListener = (path: string, content: string) => void;

export interface World {
  random: SeededRandom;
  clock: SimulatedClock;
  cloud: MemoryCloud;
  history: History;
  hasFaults: boolean;
}

export interface SimulatedDevice {
  platform: 'ios' | 'android';
  disk: MemoryDisk;
  connection: MemoryCloudDevice;
  changeNotifier: ChangeNotifier | null;
  clockOffsetMs: number;
}

/** One run of the app or the plugin, which can crash at any file or cloud step. */
export class SimulatedProcess {
  readonly device: SimulatedDevice;
  readonly services: LibraryServices;
  readonly readListeners = new Set<ReadListener>();
  hasCrashed = false;
  private readonly world: World;
  private stepsUntilCrash = Infinity;

  constructor(world: World, device: SimulatedDevice) {
    this.world = world;
    this.device = device;
    this.services = startLibraryServices({
      fileSystem: this.createFileSystem(),
      rootDirectory: '/library',
      changeNotifier: device.changeNotifier,
      cloudProvider: {name: 'Cloud', store: this.createStore(), consent: null},
      clock: {
        getTimeMs: () => this.getTimeMs(),
        setTimer: (callback, delayMs) =>
          world.clock.setTimer(callback, delayMs),
      },
      createUuid: () =>
        createUuid({
          random: Uint8Array.from({length: 16}, () =>
            world.random.drawInteger(0, 255),
          ),
        }),
    });
  }

  getTimeMs(): number {
    return this.world.clock.getTimeMs() + this.device.clockOffsetMs;
  }

  scheduleCrash(stepCount: number): void {
    this.stepsUntilCrash = stepCount;
  }

  private countStep(): void {
    this.stepsUntilCrash -= 1;
    if (this.stepsUntilCrash < 0 && this.world.hasFaults && !this.hasCrashed) {
      this.hasCrashed = true;
      this.services.stopServices();
      this.world.history.countEvent('crashes');
    }
  }

  private async interceptFileOperation(): Promise<OperationOutcome> {
    const {random, clock, history, hasFaults} = this.world;
    this.countStep();
    if (this.hasCrashed) {
      return 'crash';
    }
    if (hasFaults && random.drawBoolean(FILE_ERROR_PROBABILITY)) {
      history.countEvent('fileErrors');
      return 'fail';
    }
    if (hasFaults && random.drawBoolean(FILE_DELAY_PROBABILITY)) {
      await waitForDelay(clock, random.drawItem(FILE_DELAYS_MS));
    }
    return 'proceed';
  }

  private createFileSystem(): FileSystem {
    const fileSystem = createMemoryFileSystem(this.device);
    fileSystem.setInterceptor(() => this.interceptFileOperation());
    return {
      ...fileSystem,
      readText: async path => {
        const content = await fileSystem.readText(path);
        this.readListeners.forEach(listener => listener(path, content));
        return content;
      },
    };
  }

  /** Models one direction of a request. Never resolves after a crash. */
  private async crossNetwork(): Promise<void> {
    const {random, clock, history, hasFaults} = this.world;
    this.countStep();
    if (this.hasCrashed) {
      await new Promise(() => {});
    } else if (hasFaults && random.drawBoolean(REQUEST_TIMEOUT_PROBABILITY)) {
      history.countEvent('timeouts');
      await waitForDelay(clock, REQUEST_TIMEOUT_MS + 10_000);
    } else if (hasFaults) {
      await waitForDelay(clock, random.drawItem(REQUEST_DELAYS_MS));
    }
  }

  private async sendRequest<Result>(
    request: () => Promise<Result>,
  ): Promise<Result> {
    await this.crossNetwork();
    const result = await request();
    await this.crossNetwork();
    return result;
  }

  private createStore(): CloudStore {
    const {connection} = this.device;
    const {history} = this.world;
    const readContents = new Map<string, string[]>();

    async function readVersions(fileName: string): Promise<string[]> {
      const file = await connection.read(fileName);
      return file ? [file.content, ...file.conflictContents] : [];
    }

    return {
      list: () => this.sendRequest(() => connection.list()),
      read: fileName =>
        this.sendRequest(async () => {
          readContents.set(fileName, await readVersions(fileName));
          return connection.read(fileName);
        }),
      write: (fileName, content) =>
        this.sendRequest(async () => {
          for (const replaced of await readVersions(fileName)) {
            if (
              replaced !== content &&
              !readContents.get(fileName)?.includes(replaced)
            ) {
              history.countEvent('racingOverwrites');
              history.markNameDispensable(replaced);
            }
          }
          return connection.write(fileName, content);
        }),
      remove: fileName => this.sendRequest(() => connection.remove(fileName)),
      onChange: connection.onChange,
    };
  }
}
