/** Runs a command's `main`. A failure prints its message to stderr and sets exit status 1. */
export function runCli(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
