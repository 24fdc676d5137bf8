import {readFileSync} from 'node:fs';
import {EngineModule} from './engineModule';
import type {EngineListeners} from './engineModule';
import {MODULE_PATH} from './paths';
import {WasmEngine} from './wasmEngine';

let compiledModule: WebAssembly.Module | undefined;

/** Returns a new instantiation of gatefold.wasm, with its own memory. */
export function loadEngineModule(): EngineModule {
  compiledModule ??= new WebAssembly.Module(readFileSync(MODULE_PATH));
  return new EngineModule(compiledModule);
}

/** Returns an unprepared engine in a module of its own, which the garbage collector frees. */
export function createNodeEngine(listeners?: EngineListeners): WasmEngine {
  return new WasmEngine(loadEngineModule(), listeners);
}
