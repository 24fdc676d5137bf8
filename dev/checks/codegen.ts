import {stripVTControlCharacters} from 'node:util';
import {PROJECT_DIRECTORY} from '../engine/paths';
import {runCommand} from '../runCommand';

/** Relative to codegen's output directory. */
export const IOS_CODEGEN_DIRECTORY = 'build/generated/ios/ReactCodegen';
export const JAVA_CODEGEN_DIRECTORY =
  'android/app/build/generated/source/codegen/java';

/** Generates the native side of src/specs/, and returns the errors that codegen prints. */
export async function runCodegen(outputDirectory: string): Promise<string[]> {
  const output = await runCommand(
    'npx',
    [
      'react-native',
      'codegen',
      '--platform=all',
      `--path=${PROJECT_DIRECTORY}`,
      `--outputPath=${outputDirectory}`,
    ],
    PROJECT_DIRECTORY,
  );
  return stripVTControlCharacters(output)
    .split('\n')
    .filter(line => line.includes('Error'));
}
