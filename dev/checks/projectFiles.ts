import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const GENERATED_DIRECTORY_NAMES = new Set([
  '.cxx',
  '.gradle',
  'build',
  'DerivedData',
  'Pods',
]);

export interface SourceFile {
  /** Relative to the project, with forward slashes. */
  filePath: string;
  text: string;
}

/** Reads the files under `directory` whose names match `namePattern`, except build output. */
export function readSourceFiles(
  projectDirectory: string,
  directory: string,
  namePattern: RegExp,
): SourceFile[] {
  const entries = readdirSync(path.join(projectDirectory, directory), {
    withFileTypes: true,
  });
  return entries.flatMap(entry => {
    const filePath = path.posix.join(directory, entry.name);
    if (entry.isDirectory()) {
      return GENERATED_DIRECTORY_NAMES.has(entry.name)
        ? []
        : readSourceFiles(projectDirectory, filePath, namePattern);
    }
    return namePattern.test(entry.name)
      ? [{filePath, text: readText(projectDirectory, filePath)}]
      : [];
  });
}

export function readText(directory: string, filePath: string): string {
  return readFileSync(path.join(directory, filePath), 'utf8');
}

/** Returns the first capture group of each match. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
