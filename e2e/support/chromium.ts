import {existsSync} from 'node:fs';
import path from 'node:path';
import type {LaunchOptions} from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Chromium loops this file as its microphone. */
export const MICROPHONE_FILE_PATH = path.resolve(
  __dirname,
  '../../build/microphone.wav',
);

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (executablePath === undefined) {
    const names = EXECUTABLE_NAMES.join(', ');
    throw new Error(
      `None of ${names} is on PATH. Set CHROMIUM_PATH to the executable.`,
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${MICROPHONE_FILE_PATH}`,
      '--deny-permission-prompts',
    ],
  };
}
