import type { Database } from "@/device/database";

/** Entry N upgrades schema version N to N + 1. Append only: released entries never change. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE pending_writes (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    account_key TEXT NOT NULL,
    kind TEXT NOT NULL,
    payload TEXT NOT NULL,
    idempotency_key TEXT NOT NULL,
    sent_request TEXT,
    is_failed INTEGER NOT NULL DEFAULT 0,
    attempts INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL,
    next_attempt_at INTEGER NOT NULL DEFAULT 0,
    error TEXT,
    uploaded_photo_ids TEXT NOT NULL DEFAULT '[]'
  );

  -- The user's own writes took the record from base_version to latest_version.
  CREATE TABLE record_versions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    account_key TEXT NOT NULL,
    record_key TEXT NOT NULL,
    base_version TEXT NOT NULL,
    latest_version TEXT NOT NULL,
    UNIQUE (account_key, record_key, base_version)
  );

  CREATE TABLE cached_queries (
    account_key TEXT NOT NULL,
    query_hash TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    payload TEXT NOT NULL,
    PRIMARY KEY (account_key, query_hash)
  );
  CREATE INDEX cached_queries_by_age ON cached_queries (account_key, updated_at, byte_count);

  CREATE TABLE drafts (
    account_key TEXT NOT NULL,
    draft_key TEXT NOT NULL,
    payload TEXT NOT NULL,
    PRIMARY KEY (account_key, draft_key)
  );
  `,
];

export async function getSchemaVersion(database: Database): Promise<number> {
  const [row] = await database.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  return row?.user_version ?? 0;
}

/** Applies the missing migrations, each in one transaction with its version number. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const currentVersion = await getSchemaVersion(database);
  if (currentVersion > migrations.length) {
    throw new Error(
      `Database schema version ${currentVersion} is newer than supported version ${migrations.length}.`,
    );
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < currentVersion) continue;
    await database.withTransactionAsync(async () => {
      await database.execAsync(sql);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
