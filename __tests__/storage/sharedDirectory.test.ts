import {randomUUID} from 'node:crypto';
import {SeededRandom} from '../../dev/seededRandom';
import {SimulatedClock} from '../../dev/soak/simulatedClock';
import {
  createMemoryDisk,
  createMemoryFileSystem,
} from '../../dev/standIns/memoryFileSystem';
import {waitForDelay} from '../../src/services/clock';
import {SharedDirectory} from '../../src/storage/sharedDirectory';

const SUSPENSION_MS = 5_000;

/** The directory's content after `count` increments. */
function describeCounter(count) {
  return {counter: `count ${count}`, [`marker-${count}`]: `count ${count}`};
}

/** A process whose transaction replaces, creates and removes one file each. */
async function openProcess({disk, platform, clock}) {
  const fileSystem = createMemoryFileSystem({disk, platform});
  const directory = new SharedDirectory({
    fileSystem,
    rootDirectory: '/root',
    changeNotifier: null,
    clock,
    createUuid: randomUUID,
  });
  await directory.initializeDirectory();
  return {
    fileSystem,
    incrementCounter: () =>
      directory.runTransaction(async transaction => {
        const text = await fileSystem.readText('/root/data/counter');
        const count = Number(text.split(' ')[1]);
        await transaction.commitChanges(
          new Map([
            ['data/counter', `count ${count + 1}`],
            [`data/marker-${count + 1}`, `count ${count + 1}`],
            [`data/marker-${count}`, null],
          ]),
        );
      }),
    readFiles: () =>
      directory.runTransaction(async () => {
        const files = {};
        for (const {name} of await fileSystem.listDirectory('/root/data')) {
          files[name] = await fileSystem.readText(`/root/data/${name}`);
        }
        return files;
      }),
    /** Lets `intercept` decide the outcome of the operation at `stepIndex`. */
    interceptStep(stepIndex, intercept) {
      let index = -1;
      fileSystem.setInterceptor(() => {
        index += 1;
        return index === stepIndex ? intercept() : 'proceed';
      });
    },
  };
}

describe.each(['ios', 'android'])('with %s move semantics', platform => {
  async function createDevice() {
    const device = {
      disk: createMemoryDisk(),
      platform,
      clock: new SimulatedClock(),
    };
    const fileSystem = createMemoryFileSystem(device);
    await fileSystem.makeDirectory('/root/data');
    for (const [name, text] of Object.entries(describeCounter(0))) {
      await fileSystem.writeText(`/root/data/${name}`, text);
    }
    return device;
  }

  async function readFinalFiles(device) {
    const reader = await openProcess(device);
    return device.clock.runUntilSettled(reader.readFiles());
  }

  async function listStepIndices() {
    const process = await openProcess(await createDevice());
    const indices = [];
    process.fileSystem.setInterceptor(() => {
      indices.push(indices.length);
      return 'proceed';
    });
    await process.incrementCounter();
    return indices;
  }

  async function crashDuring(device, method, stepIndex) {
    const process = await openProcess(device);
    process.interceptStep(stepIndex, () => 'crash');
    process[method]();
    await device.clock.advanceTime(SUSPENSION_MS);
  }

  test('a crash at any step, and again during recovery, leaves all old or all new files', async () => {
    const stepIndices = await listStepIndices();
    const finalCounters = new Set();
    for (const stepIndex of stepIndices) {
      for (const recoveryStepIndex of stepIndices) {
        const device = await createDevice();
        await crashDuring(device, 'incrementCounter', stepIndex);
        // The first 40 steps of a recovery poll the abandoned lock.
        await crashDuring(device, 'readFiles', 40 + recoveryStepIndex);
        const files = await readFinalFiles(device);
        expect([describeCounter(0), describeCounter(1)]).toContainEqual(files);
        finalCounters.add(files.counter);
      }
    }
    expect(finalCounters).toEqual(new Set(['count 0', 'count 1']));
  });

  test('after an I/O error at any step, the files changed only if the transaction resolved', async () => {
    for (const stepIndex of await listStepIndices()) {
      const device = await createDevice();
      const process = await openProcess(device);
      process.interceptStep(stepIndex, () => 'fail');
      const [{status}] = await device.clock.runUntilSettled(
        Promise.allSettled([process.incrementCounter()]),
      );
      expect(await readFinalFiles(device)).toEqual(
        describeCounter(status === 'fulfilled' ? 1 : 0),
      );
    }
  });

  test('a process that is suspended at any step neither blocks nor undoes another', async () => {
    for (const stepIndex of await listStepIndices()) {
      const device = await createDevice();
      const {clock} = device;
      const suspended = await openProcess(device);
      const other = await openProcess(device);
      let resumeProcess;
      suspended.interceptStep(
        stepIndex,
        () => new Promise(resolve => (resumeProcess = resolve)),
      );
      const suspendedIncrement = suspended.incrementCounter();
      await clock.advanceTime(0);

      await clock.runUntilSettled(other.incrementCounter());
      resumeProcess('proceed');
      await clock.runUntilSettled(suspendedIncrement);

      expect(await readFinalFiles(device)).toEqual(describeCounter(2));
      expect(await other.fileSystem.listDirectory('/root/lock')).toHaveLength(
        1,
      );
    }
  });

  test('randomly interleaved processes lose no update', async () => {
    for (let seed = 1; seed <= 100; seed += 1) {
      const random = new SeededRandom(seed);
      const device = await createDevice();
      const processes = await Promise.all(
        [1, 2, 3].map(() => openProcess(device)),
      );
      for (const {fileSystem} of processes) {
        fileSystem.setInterceptor(async () => {
          const isSuspended = random.drawBoolean(0.02);
          await waitForDelay(
            device.clock,
            random.drawInteger(0, isSuspended ? SUSPENSION_MS : 20),
          );
          return 'proceed';
        });
      }
      const increments = [...processes, ...processes].map(process =>
        process.incrementCounter(),
      );
      const results = await device.clock.runUntilSettled(
        Promise.allSettled(increments),
      );
      const resolvedCount = results.filter(
        ({status}) => status === 'fulfilled',
      ).length;
      expect(await readFinalFiles(device)).toEqual(
        describeCounter(resolvedCount),
      );
    }
  });

  test('a lock directory that lost its entry is recreated', async () => {
    const device = await createDevice();
    await createMemoryFileSystem(device).makeDirectory('/root/lock');
    expect(await readFinalFiles(device)).toEqual(describeCounter(0));
  });
});
