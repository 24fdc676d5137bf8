/** Usage: npm run build:engine [-- --check] */

import {parseArgs} from 'node:util';
import {runCli} from '../runCli';
import {buildModule, isModuleCurrent} from './buildModule';

runCli(async () => {
  const {values} = parseArgs({options: {check: {type: 'boolean'}}});
  if (!values.check) {
    await buildModule();
  } else if (!isModuleCurrent()) {
    throw new Error(
      'dev/engine/gatefold.wasm is stale: run `npm run build:engine` and commit the result',
    );
  }
});
