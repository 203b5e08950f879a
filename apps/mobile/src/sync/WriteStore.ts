import type { Database } from "@/device/database";
import { createPhotoStates, type PendingWrite } from "@/sync/pendingWrite";
import type { RecordKey, WriteDescription } from "@/sync/write";

const MAX_RECORD_VERSION_COUNT = 2000;

interface PendingWriteRow {
  id: number;
  payload: string;
  idempotency_key: string;
  sent_request: string | null;
  is_failed: number;
  attempts: number;
  created_at: number;
  next_attempt_at: number;
  error: string | null;
  uploaded_photo_ids: string;
}

function parseRow(row: PendingWriteRow): PendingWrite {
  const description: WriteDescription = JSON.parse(row.payload);
  const photoStates = createPhotoStates(description);
  for (const photoId of JSON.parse(row.uploaded_photo_ids)) photoStates[photoId] = "uploaded";
  return {
    id: row.id,
    description,
    idempotencyKey: row.idempotency_key,
    sentRequest: row.sent_request === null ? null : JSON.parse(row.sent_request),
    status: row.is_failed ? "failed" : "waiting",
    attempts: row.attempts,
    createdAt: row.created_at,
    nextAttemptAt: row.next_attempt_at,
    error: row.error === null ? null : JSON.parse(row.error),
    photoStates,
  };
}

function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

/** The SQL behind one account's write queue. */
export class WriteStore {
  constructor(
    private readonly database: Database,
    private readonly accountKey: string,
  ) {}

  async listWrites(): Promise<PendingWrite[]> {
    const rows = await this.database.getAllAsync<PendingWriteRow>(
      "SELECT * FROM pending_writes WHERE account_key = ? ORDER BY id",
      [this.accountKey],
    );
    return rows.map(parseRow);
  }

  async insertWrite(
    description: WriteDescription,
    idempotencyKey: string,
    createdAt: number,
  ): Promise<PendingWrite> {
    const kind = `${description.record.type}.${description.action}`;
    const payload = JSON.stringify(description);
    const [row] = await this.database.getAllAsync<PendingWriteRow>(
      `INSERT INTO pending_writes (account_key, kind, payload, idempotency_key, created_at)
       VALUES (?, ?, ?, ?, ?) RETURNING *`,
      [this.accountKey, kind, payload, idempotencyKey, createdAt],
    );
    if (!row) throw new Error(`Inserting a pending write of kind ${kind} returned no row.`);
    return parseRow(row);
  }

  async updateWrite(write: PendingWrite): Promise<void> {
    const uploadedPhotoIds = Object.keys(write.photoStates).filter(
      (photoId) => write.photoStates[photoId] === "uploaded",
    );
    await this.database.runAsync(
      `UPDATE pending_writes
       SET payload = ?, idempotency_key = ?, sent_request = ?, is_failed = ?, attempts = ?,
           next_attempt_at = ?, error = ?, uploaded_photo_ids = ?
       WHERE id = ?`,
      [
        JSON.stringify(write.description),
        write.idempotencyKey,
        write.sentRequest && JSON.stringify(write.sentRequest),
        Number(write.status === "failed"),
        write.attempts,
        write.nextAttemptAt,
        write.error && JSON.stringify(write.error),
        JSON.stringify(uploadedPhotoIds),
        write.id,
      ],
    );
  }

  async deleteWrite(writeId: number): Promise<void> {
    await this.database.runAsync("DELETE FROM pending_writes WHERE id = ?", [writeId]);
  }

  /** Returns the version to which the user's own writes have taken `baseVersion`, if any did. */
  async findLatestVersion(record: RecordKey, baseVersion: string): Promise<string | undefined> {
    const [row] = await this.database.getAllAsync<{ latest_version: string }>(
      `SELECT latest_version FROM record_versions
       WHERE account_key = ? AND record_key = ? AND base_version = ?`,
      [this.accountKey, formatRecordKey(record), baseVersion],
    );
    return row?.latest_version;
  }

  /** Makes later writes that are based on `fromVersion`, or on its predecessors, use `toVersion`. */
  async advanceVersion(record: RecordKey, fromVersion: string, toVersion: string): Promise<void> {
    const params = [toVersion, this.accountKey, formatRecordKey(record), fromVersion];
    await this.database.runAsync(
      `UPDATE record_versions SET latest_version = ?
       WHERE account_key = ? AND record_key = ? AND latest_version = ?`,
      params,
    );
    const { lastInsertRowId } = await this.database.runAsync(
      `INSERT OR REPLACE INTO record_versions (latest_version, account_key, record_key, base_version)
       VALUES (?, ?, ?, ?)`,
      params,
    );
    await this.database.runAsync("DELETE FROM record_versions WHERE account_key = ? AND id <= ?", [
      this.accountKey,
      lastInsertRowId - MAX_RECORD_VERSION_COUNT,
    ]);
  }
}
