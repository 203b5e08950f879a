import { rm } from "node:fs/promises";
import path from "node:path";

import pg from "pg";

import type { Institution } from "../../demo/accounts";
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
  hasDatabase,
  renameDatabase,
} from "./database";
import { DEV_DIRECTORY } from "./paths";
import { runServerCommand, startServer, type ServerConfig } from "./server";

/** One institution with its own database, data directory and server. */
export interface Deployment {
  institution: Institution;
  databaseName: string;
  config: ServerConfig;
}

export function defineDeployment(institution: Institution, binaryPath: string): Deployment {
  const databaseName = getDatabaseName(`dev_${institution.code.toLowerCase()}`);
  const dataDirectory = path.join(DEV_DIRECTORY, ".data", databaseName);
  const config = { binaryPath, databaseUrl: getDatabaseUrl(databaseName), dataDirectory };
  return { institution, databaseName, config };
}

/**
 * Migrates the deployment's database, or creates it and fills it with `loadData` if there is none.
 * Data loads under a staging name, so a failed or interrupted load never counts as complete.
 */
export async function prepareDeployment(
  { institution, databaseName, config }: Deployment,
  loadData: (config: ServerConfig, serverUrl: string) => Promise<unknown>,
  signal: AbortSignal,
): Promise<void> {
  if (await hasDatabase(databaseName)) {
    await runServerCommand(config, "migrate");
    return;
  }

  console.log(`Loading ${institution.name} into database ${databaseName}…`);
  const stagingName = `${databaseName}_staging`;
  const stagingConfig = { ...config, databaseUrl: getDatabaseUrl(stagingName) };
  await rm(config.dataDirectory, { recursive: true, force: true });
  await dropDatabase(stagingName);
  await createDatabase(stagingName);
  try {
    await runServerCommand(stagingConfig, "migrate");
    const server = await startServer(stagingConfig);
    await loadData(stagingConfig, server.url).finally(server.stop);
    signal.throwIfAborted();
    await renameDatabase(stagingName, databaseName);
  } finally {
    await dropDatabase(stagingName);
  }
}

async function findTenantId(config: ServerConfig, code: string): Promise<string | undefined> {
  const client = new pg.Client(config.databaseUrl);
  await client.connect();
  try {
    const result = await client.query<{ id: string }>("select id from tenants where code = $1", [
      code,
    ]);
    return result.rows[0]?.id;
  } finally {
    await client.end();
  }
}

/** Lists `deployment` at `apiBaseUrl` in the directory that `directory` serves. */
export async function updateDirectoryEntry(
  directory: Deployment,
  deployment: Deployment,
  apiBaseUrl: string,
): Promise<void> {
  const { code, name, country, timeZone } = deployment.institution;
  if (await findTenantId(directory.config, code)) {
    await runServerCommand(directory.config, "edit-tenant", { code, "api-base-url": apiBaseUrl });
    return;
  }
  const id = await findTenantId(deployment.config, code);
  if (!id) throw new Error(`Database ${deployment.databaseName} has no tenant with code ${code}.`);
  await runServerCommand(directory.config, "add-directory-entry", {
    id,
    code,
    name,
    country,
    "time-zone": timeZone,
    "api-base-url": apiBaseUrl,
  });
}
