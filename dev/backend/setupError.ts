/** A problem with this machine's set-up. Its message says how to fix it, so no stack is shown. */
export class SetupError extends Error {}

/** Runs the `main` function of a command and exits with status 1 when it rejects. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
    process.exit(1);
  });
}
