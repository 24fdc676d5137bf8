import {test as baseTest, expect} from '@playwright/test';
import {AppDriver} from './appDriver';
import {AudioOutput} from './audioOutput';
import {FilesDriver} from './filesDriver';
import {MicrophoneDriver} from './microphoneDriver';
import {MidiDriver} from './midiDriver';
import type {PadDriver} from './padDriver';
import {TouchDriver} from './touchDriver';
import {WorkbenchDriver} from './workbenchDriver';

export {FRAME_SIZES} from '../../dev/workbench/frameSizes';
export {getPagePoint} from './padDriver';
export {createRecording} from './recordings';
export {expect};

interface Fixtures {
  app: AppDriver;
  pad: PadDriver;
  touch: TouchDriver;
  midi: MidiDriver;
  files: FilesDriver;
  microphone: MicrophoneDriver;
  audioOutput: AudioOutput;
  workbench: WorkbenchDriver;
  /** Fails the test on any console error or uncaught exception. */
  consoleCheck: void;
}

export const test = baseTest.extend<Fixtures>({
  app: ({page}, provide) => provide(new AppDriver(page)),
  pad: ({app}, provide) => provide(app.pad),
  touch: async ({page, context}, provide) =>
    provide(new TouchDriver(await context.newCDPSession(page))),
  midi: ({page}, provide) => provide(new MidiDriver(page)),
  files: ({page}, provide) => provide(new FilesDriver(page)),
  microphone: ({page}, provide) => provide(new MicrophoneDriver(page)),
  audioOutput: async ({page}, provide) =>
    provide(await AudioOutput.attachToPage(page)),
  workbench: ({page}, provide) => provide(new WorkbenchDriver(page)),
  consoleCheck: [
    async ({context}, provide): Promise<void> => {
      const errors: string[] = [];
      context.on('console', message => {
        if (message.type() === 'error') {
          errors.push(`${message.text()} (${message.location().url})`);
        }
      });
      context.on('weberror', webError => {
        errors.push(webError.error().stack || webError.error().message);
        // Ends the test now, instead of at its next timeout.
        webError.page()?.close({reason: 'The page threw an exception.'});
      });
      await provide();
      expect(errors, 'console errors').toEqual([]);
    },
    {auto: true},
  ],
});
