import {execFile} from 'node:child_process';

/** Resolves to a program's standard output. A failure's message includes both of its output streams. */
export function runCommand(
  program: string,
  args: readonly string[],
  workingDirectory?: string,
): Promise<string> {
  return new Promise((resolve, reject) => {
    const options = {cwd: workingDirectory, maxBuffer: Infinity};
    execFile(program, args, options, (error, stdout) => {
      if (error?.code === 'ENOENT') {
        reject(new Error(`${program} is not installed or not on PATH`));
      } else if (error) {
        reject(new Error(error.message + stdout));
      } else {
        resolve(stdout);
      }
    });
  });
}
