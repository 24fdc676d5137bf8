import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {buildModuleIfStale} from '../engine/buildModule';
import {runCli} from '../runCli';
import {parseScene} from './parseScene';
import {renderScene} from './renderScene';
import {formatSceneReport} from './sceneReport';
import {decodeWav, encodeWav} from './wavCodec';

const USAGE = 'Usage: npm run -s render -- scene.json in.wav out.wav';

/** Prefixes any error with `filePath`. */
function readInput<Content>(
  filePath: string,
  decode: (bytes: Buffer) => Content,
): Content {
  try {
    return decode(readFileSync(filePath));
  } catch (cause) {
    throw new Error(`${filePath}: ${(cause as Error).message}`, {cause});
  }
}

runCli(async () => {
  const {positionals} = parseArgs({allowPositionals: true});
  if (positionals.length !== 3) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the project's root, and passes the caller's directory as INIT_CWD.
  const [scenePath, inputPath, outputPath] = positionals.map(argument =>
    path.resolve(process.env.INIT_CWD ?? '', argument),
  );
  const scene = readInput(scenePath, bytes =>
    parseScene(new TextDecoder().decode(bytes)),
  );
  const input = readInput(inputPath, decodeWav);

  await buildModuleIfStale();
  const result = renderScene(scene, input);
  writeFileSync(outputPath, encodeWav(result.output));
  console.log(formatSceneReport(result));
});
