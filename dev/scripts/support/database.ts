import { randomBytes } from "node:crypto";

import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/semestra";
const MAINTENANCE_DATABASE_NAME = "postgres";
const CONNECTION_TIMEOUT_MS = 10_000;

function getBaseUrl(): URL {
  const value = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(value)) {
    throw new Error(`DATABASE_URL is not a URL. Expected the form ${DEFAULT_DATABASE_URL}`);
  }
  return new URL(value);
}

/** Appends `suffix` to the database name in DATABASE_URL. That database itself is never used. */
export function getDatabaseName(suffix: string): string {
  return `${getBaseUrl().pathname.slice(1) || "semestra"}_${suffix}`;
}

export function createUniqueDatabaseName(purpose: string): string {
  return getDatabaseName(`${purpose}_${randomBytes(4).toString("hex")}`);
}

export function getDatabaseUrl(name: string): string {
  const url = getBaseUrl();
  url.pathname = `/${name}`;
  return url.href;
}

export async function runMaintenanceQuery(
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as user "${client.user}": ${message || code}\n` +
        "Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/semestra " +
        "for a user that may create databases.",
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function checkConnection(): Promise<void> {
  await runMaintenanceQuery("select 1");
}

export async function hasDatabase(name: string): Promise<boolean> {
  const result = await runMaintenanceQuery("select 1 from pg_database where datname = $1", [name]);
  return result.rowCount === 1;
}

export async function createDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`create database ${pg.escapeIdentifier(name)}`);
}

export async function renameDatabase(name: string, newName: string): Promise<void> {
  await runMaintenanceQuery(
    `alter database ${pg.escapeIdentifier(name)} rename to ${pg.escapeIdentifier(newName)}`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

/** Passes the URL of a new, empty database to `callback`, and drops the database afterwards. */
export async function withTemporaryDatabase(
  purpose: string,
  callback: (databaseUrl: string) => Promise<unknown>,
): Promise<void> {
  const name = createUniqueDatabaseName(purpose);
  await createDatabase(name);
  try {
    await callback(getDatabaseUrl(name));
  } finally {
    await dropDatabase(name);
  }
}
