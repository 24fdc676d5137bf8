import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {ENGINE_DIRECTORY} from './paths';

export const WASM_COMPILER = 'clang++-22';

const DEBIAN_PACKAGES =
  'clang-22 lld-22 wasi-libc libc++-22-dev-wasm32 libc++abi-22-dev-wasm32 libclang-rt-22-dev-wasm32';

// Debian installs the headers only under the deprecated target name.
const TARGET_FLAGS = ['--target=wasm32-wasi', '-Wno-deprecated'];

/** Excludes the include path, which is engine/. */
export const WASM_COMPILE_FLAGS = [
  ...TARGET_FLAGS,
  '-std=c++20',
  '-O3',
  '-DNDEBUG',
  '-msimd128',
  '-fno-exceptions',
];

export const WASM_LINK_FLAGS = [
  ...TARGET_FLAGS,
  '-mexec-model=reactor',
  '-Wl,--strip-all,--stack-first,-z,stack-size=1048576',
];

/** Runs the compiler in engine/, with its output on stderr. */
export async function runCompiler(args: readonly string[]): Promise<void> {
  const compiler = spawn(WASM_COMPILER, args, {
    cwd: ENGINE_DIRECTORY,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  const [exitCode] = await once(compiler, 'close').catch((cause: Error) => {
    throw new Error(
      `Building the engine needs ${WASM_COMPILER} on PATH (${cause.message}). Debian packages: ${DEBIAN_PACKAGES}`,
      {cause},
    );
  });
  if (exitCode !== 0) {
    throw new Error(`${WASM_COMPILER} failed with exit status ${exitCode}`);
  }
}
