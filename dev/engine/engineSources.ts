/** Paths in this file are relative to engine/ and use forward slashes. */

import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ENGINE_DIRECTORY} from './paths';

const NON_CORE_PATH_PATTERN = /^(bench|bindings|build|tests)\//;

function listCppFiles(): string[] {
  return readdirSync(ENGINE_DIRECTORY, {recursive: true, encoding: 'utf8'})
    .map(file => file.replaceAll(path.sep, '/'))
    .filter(file => file.endsWith('.cpp'))
    .sort();
}

/** Returns the engine's translation units, without any binding. */
function listCoreSources(): string[] {
  return listCppFiles().filter(file => !NON_CORE_PATH_PATTERN.test(file));
}

/** Returns the translation units of gatefold.wasm. */
export function listModuleSources(): string[] {
  const bindingSources = listCppFiles().filter(file =>
    file.startsWith('bindings/c/'),
  );
  return [...listCoreSources(), ...bindingSources];
}

/** Normalises line endings, so that a Windows checkout has the same hash. */
function readSource(file: string): string {
  const text = readFileSync(path.join(ENGINE_DIRECTORY, file), 'utf8');
  return text.replaceAll('\r\n', '\n');
}

function listIncludes(file: string, text: string): string[] {
  return [...text.matchAll(/^#include "(.+?)"/gm)]
    .flatMap(([, name]) => [path.posix.join(file, '..', name), name])
    .filter(header => existsSync(path.join(ENGINE_DIRECTORY, header)));
}

/** Returns the SHA-256, in hex, of `flags`, `sources` and every header that they include. */
export function hashSources(
  sources: readonly string[],
  flags: readonly string[],
): string {
  const hash = createHash('sha256').update(JSON.stringify(flags));
  // A Set's iterator also visits the entries that are added during the loop.
  const files = new Set(sources);
  for (const file of files) {
    const text = readSource(file);
    hash.update(`${file}\0${text}\0`);
    listIncludes(file, text).forEach(header => files.add(header));
  }
  return hash.digest('hex');
}
