import {randomUUID} from 'node:crypto';
import {existsSync, mkdirSync, renameSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import {hashSources} from './engineSources';
import {WASM_BUILD_DIRECTORY} from './paths';
import {runCompiler, WASM_COMPILE_FLAGS} from './toolchain';

/** Outputs are written to a unique path and then renamed, so concurrent builds are safe. */
export function createTemporaryPath(extension: string): string {
  mkdirSync(WASM_BUILD_DIRECTORY, {recursive: true});
  return path.join(WASM_BUILD_DIRECTORY, randomUUID() + extension);
}

function getObjectPath(source: string): string {
  const hash = hashSources([source], WASM_COMPILE_FLAGS);
  return path.join(
    WASM_BUILD_DIRECTORY,
    `${path.parse(source).name}-${hash}.o`,
  );
}

async function compileObject(source: string): Promise<string> {
  const objectPath = getObjectPath(source);
  if (existsSync(objectPath)) {
    return objectPath;
  }
  const outputPath = createTemporaryPath('.o');
  await runCompiler([
    ...WASM_COMPILE_FLAGS,
    '-I.',
    '-c',
    source,
    '-o',
    outputPath,
  ]);

  const wasEditedDuringCompilation = getObjectPath(source) !== objectPath;
  if (wasEditedDuringCompilation) {
    return outputPath;
  }
  renameSync(outputPath, objectPath);
  return objectPath;
}

/** Compiles the changed `sources`, relative to engine/, and returns all their object paths. */
export function compileObjects(sources: readonly string[]): Promise<string[]> {
  const limit = pLimit(availableParallelism());
  return Promise.all(
    sources.map(source => limit(compileObject, source)),
  ).finally(limit.clearQueue);
}
