import {randomUUID} from 'node:crypto';
import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
} from 'node:fs';
import path from 'node:path';
import {hashSources, listModuleSources} from './engineSources';
import {MODULE_PATH, WASM_BUILD_DIRECTORY} from './paths';
import {runCompiler, WASM_COMPILE_FLAGS, WASM_LINK_FLAGS} from './toolchain';

const CUSTOM_SECTION_ID = 0;
const HASH_SECTION_NAME = 'source-sha256';

/**
 * Returns the WebAssembly custom section that ends the module. With the hash in
 * the module's own file, no build or commit can update one without the other.
 */
function createHashSection(sources: readonly string[]): Buffer {
  const hash = hashSources(sources, [
    ...WASM_COMPILE_FLAGS,
    ...WASM_LINK_FLAGS,
  ]);
  const content = Buffer.from(HASH_SECTION_NAME + hash);
  // Both lengths are below 128, so each is one byte of LEB128.
  const header = [
    CUSTOM_SECTION_ID,
    1 + content.length,
    HASH_SECTION_NAME.length,
  ];
  return Buffer.from([...header, ...content]);
}

export function isModuleCurrent(): boolean {
  const section = createHashSection(listModuleSources());
  return (
    existsSync(MODULE_PATH) &&
    readFileSync(MODULE_PATH).subarray(-section.length).equals(section)
  );
}

export async function buildModule(): Promise<void> {
  console.error('Building dev/engine/gatefold.wasm');
  const sources = listModuleSources();
  // Hashed first, so that an edit made during the build leaves the module stale.
  const hashSection = createHashSection(sources);
  // Written to a unique path and then renamed, so that concurrent builds are safe.
  const outputPath = path.join(WASM_BUILD_DIRECTORY, `${randomUUID()}.wasm`);
  mkdirSync(WASM_BUILD_DIRECTORY, {recursive: true});
  // One translation unit, as in the CMake build, so that calls between files are inlined.
  const [mainSource, ...includedSources] = sources;
  await runCompiler([
    ...WASM_COMPILE_FLAGS,
    ...WASM_LINK_FLAGS,
    '-I.',
    ...includedSources.flatMap(source => ['-include', source]),
    mainSource,
    '-o',
    outputPath,
  ]);
  appendFileSync(outputPath, hashSection);
  renameSync(outputPath, MODULE_PATH);
}

export async function buildModuleIfStale(): Promise<void> {
  if (!isModuleCurrent()) {
    await buildModule();
  }
}
