/** Runs a command-line entry point. A failure prints its message alone and exits with 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch(error => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
