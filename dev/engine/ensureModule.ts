/** Precedes the commands that load gatefold.wasm. */

import {runCli} from '../runCli';
import {buildModuleIfStale} from './buildModule';

runCli(buildModuleIfStale);
