/** Prints the message of a command's `error`, without a stack, and sets a failing exit code. */
export function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
