import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {MICROPHONE_FILE_PATH} from './chromium';
import {createToneFile} from './tone';

export default async function writeMicrophoneFile(): Promise<void> {
  await mkdir(path.dirname(MICROPHONE_FILE_PATH), {recursive: true});
  await writeFile(MICROPHONE_FILE_PATH, createToneFile());
}
