import {appendFileSync, existsSync, readFileSync, renameSync} from 'node:fs';
import {hashSources, listModuleSources} from './engineSources';
import {compileObjects, createTemporaryPath} from './objectCache';
import {MODULE_PATH} from './paths';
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
  const objectPaths = await compileObjects(sources);
  const outputPath = createTemporaryPath('.wasm');
  await runCompiler([...WASM_LINK_FLAGS, ...objectPaths, '-o', outputPath]);
  appendFileSync(outputPath, hashSection);
  renameSync(outputPath, MODULE_PATH);
}

export async function buildModuleIfStale(): Promise<void> {
  if (!isModuleCurrent()) {
    await buildModule();
  }
}
