import { rm } from "node:fs/promises";
import path from "node:path";

import {
  createDatabase,
  createUniqueDatabaseName,
  dropDatabase,
  getDatabaseUrl,
} from "@semestra/dev/scripts/support/database";
import { DEV_DIRECTORY } from "@semestra/dev/scripts/support/paths";
import { buildServer, runServerCommand, startServer } from "@semestra/dev/scripts/support/server";

import { serveAppExport, waitForMetroBundle } from "./appServer";
import { setEnvironment } from "./environment";

type Cleanup = () => unknown;

async function startEnvironment(cleanups: Cleanup[]): Promise<void> {
  const databaseName = createUniqueDatabaseName("e2e");
  const dataDirectory = path.join(DEV_DIRECTORY, ".data", databaseName);
  await createDatabase(databaseName);
  cleanups.push(() => dropDatabase(databaseName));
  cleanups.push(() => rm(dataDirectory, { recursive: true, force: true }));

  const binaryPath = await buildServer();
  const serverConfig = { binaryPath, databaseUrl: getDatabaseUrl(databaseName), dataDirectory };
  await runServerCommand(serverConfig, "migrate");
  const server = await startServer(serverConfig, { port: Number(process.env.E2E_PORT ?? 0) });
  cleanups.push(server.stop);

  let appUrl = process.env.E2E_APP_URL;
  if (appUrl) {
    await waitForMetroBundle(appUrl);
  } else {
    const appServer = await serveAppExport(path.join(dataDirectory, "app"));
    cleanups.push(appServer.stop);
    appUrl = appServer.url;
  }
  setEnvironment({ appUrl, serverUrl: server.url, serverConfig });
}

/** Starts a database, the server and the app for one run, and returns the teardown function. */
export default async function setUpRun(): Promise<Cleanup> {
  const cleanups: Cleanup[] = [];
  const tearDownRun = async (): Promise<void> => {
    for (const cleanup of cleanups.toReversed()) await cleanup();
  };
  try {
    await startEnvironment(cleanups);
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}
