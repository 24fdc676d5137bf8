import type {Page} from '@playwright/test';
import type {Recording} from '../../src/types/recording';

/** The device's recordings directory. The page must be open. */
export class FilesDriver {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Writes each text under its file name, then has the library read the directory. */
  writeFiles(textsByFileName: Record<string, string>): Promise<void> {
    return this.page.evaluate(async entries => {
      const {fileSystem, rootDirectory, services} = window.gatefold.device;
      await Promise.all(
        entries.map(([fileName, text]) =>
          fileSystem.writeText(`${rootDirectory}/recordings/${fileName}`, text),
        ),
      );
      await services.library.loadRecordings();
    }, Object.entries(textsByFileName));
  }

  seedRecordings(recordings: readonly Recording[]): Promise<void> {
    return this.writeFiles(
      Object.fromEntries(
        recordings.map(recording => [
          `${recording.id}.json`,
          JSON.stringify(recording),
        ]),
      ),
    );
  }

  readFile(fileName: string): Promise<string> {
    return this.page.evaluate(name => {
      const {fileSystem, rootDirectory} = window.gatefold.device;
      return fileSystem.readText(`${rootDirectory}/recordings/${name}`);
    }, fileName);
  }

  /** While the disk is full, every write fails. */
  setDiskFull(isDiskFull: boolean): Promise<void> {
    return this.page.evaluate(
      isFull => window.gatefold.device.fileSystem.setDiskFull(isFull),
      isDiskFull,
    );
  }
}
