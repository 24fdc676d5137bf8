import path from 'node:path';
import {PROJECT_DIRECTORY} from '../engine/paths';
import {runCommand} from '../runCommand';
import {readText} from './projectFiles';

const DEVELOPMENT_DIRECTORIES = ['dev', '__tests__', 'e2e'];

/** `sourcePaths` are the absolute paths in a bundle's source map. */
export function findDevelopmentSources(
  sourcePaths: readonly string[],
): string[] {
  const relativePaths = sourcePaths.map(sourcePath =>
    path.relative(PROJECT_DIRECTORY, sourcePath),
  );
  if (!relativePaths.includes('index.js')) {
    return [
      'The source map does not list index.js, so its paths cannot be checked',
    ];
  }
  return relativePaths
    .filter(relativePath =>
      DEVELOPMENT_DIRECTORIES.includes(relativePath.split(path.sep)[0]),
    )
    .map(relativePath => `${relativePath} is in the release bundle`);
}

function runHermesCompiler(args: readonly string[]): Promise<string> {
  const compilerPath = path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermesc',
  );
  // The package's only Linux binary is for x86-64.
  return process.platform === 'linux' && process.arch !== 'x64'
    ? runCommand('qemu-x86_64', [compilerPath, ...args])
    : runCommand(compilerPath, args);
}

/** Builds the release bundle, compiles it to Hermes bytecode and inspects its sources. */
export async function checkReleaseBundle(
  platform: 'ios' | 'android',
  outputDirectory: string,
): Promise<string[]> {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  await runCommand(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    PROJECT_DIRECTORY,
  );
  await runHermesCompiler([
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  const {sources} = JSON.parse(readText(outputDirectory, `${platform}.js.map`));
  return findDevelopmentSources(sources);
}
