import type { RecordKey, WriteDescription, WriteRequest } from "@/sync/write";

export type PhotoState = "waiting" | "uploading" | "uploaded" | "failed";

export interface WriteError {
  /** `network` also covers timeouts. `device` is a local failure, such as an unreadable photo. */
  kind: "network" | "server" | "session" | "conflict" | "rejection" | "device";
  code: string | null;
  /** The sentence that the user sees. */
  title: string;
  fieldErrors: Record<string, string>;
}

export interface PendingWrite {
  /** Increases in the order of submission. */
  id: number;
  description: WriteDescription;
  idempotencyKey: string;
  /** Set before the first attempt. Every retry with `idempotencyKey` sends exactly this request. */
  sentRequest: WriteRequest | null;
  status: "waiting" | "sending" | "failed";
  attempts: number;
  /** Milliseconds since the epoch. */
  createdAt: number;
  /** Milliseconds since the epoch. */
  nextAttemptAt: number;
  /** The failure of the most recent attempt. */
  error: WriteError | null;
  /** Keyed by photo id. */
  photoStates: Record<string, PhotoState>;
}

export type WriteOutcome<Result = unknown> =
  | { status: "saved"; data: Result }
  | { status: "queued" }
  | { status: "conflict" }
  | { status: "rejected"; error: WriteError };

export function isSameRecord(left: RecordKey, right: RecordKey): boolean {
  return left.type === right.type && left.id === right.id;
}

function referencesRecord({ params, body }: WriteRequest, record: RecordKey): boolean {
  return JSON.stringify([params, body]).includes(JSON.stringify(record.id));
}

function mustFollow(later: WriteDescription, earlier: WriteDescription): boolean {
  return (
    [later.record, ...(later.dependsOn ?? [])].some((key) => isSameRecord(key, earlier.record)) ||
    (earlier.action === "create" && referencesRecord(later, earlier.record)) ||
    (later.action === "delete" && referencesRecord(earlier, later.record))
  );
}

/** Returns the earlier writes that must leave the queue before `write` can be sent. */
export function findPrerequisites(write: PendingWrite, writes: PendingWrite[]): PendingWrite[] {
  return writes.filter(
    (other) => other.id < write.id && mustFollow(write.description, other.description),
  );
}

export function createPhotoStates({ photos = [] }: WriteDescription): Record<string, PhotoState> {
  return Object.fromEntries(photos.map((photo) => [photo.id, "waiting"]));
}
