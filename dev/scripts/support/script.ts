import { execa } from "execa";

import { ROOT_DIRECTORY } from "./paths";

/** Runs a command in the terminal, with the workspace's binaries on PATH. */
export const runCommand = execa({ cwd: ROOT_DIRECTORY, preferLocal: true, stdio: "inherit" });

/**
 * Runs a script's `main` and reports a failure as a message with exit code 1.
 * SIGINT, SIGTERM and SIGHUP abort `signal` instead of exiting, so that `finally` blocks run.
 */
export async function runScript(main: (signal: AbortSignal) => Promise<void>): Promise<void> {
  const controller = new AbortController();
  for (const signalName of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signalName, () => controller.abort());
  }
  try {
    await main(controller.signal);
  } catch (error) {
    process.exitCode = 1;
    if (!controller.signal.aborted) console.error(`\n${formatError(error)}`);
  }
}

function formatError(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
