import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const ENGINE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'engine');
export const WASM_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/wasm');
export const MODULE_PATH = path.join(__dirname, 'gatefold.wasm');
