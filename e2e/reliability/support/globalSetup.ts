import { buildServer } from "@semestra/dev/scripts/support/server";

/** Builds the server outside any test's timeout. Workers inherit its path. */
export default async function setUpRun(): Promise<void> {
  process.env.SERVER_BINARY_PATH ??= await buildServer();
}
