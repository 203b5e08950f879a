import { ApiError } from "@/api/ApiError";
import type { PendingWrite, WriteError } from "@/sync/pendingWrite";

export const MAX_ATTEMPTS = 10;
export const CONFLICT_TITLE = "Changed elsewhere.";

const MINUTE_MS = 60_000;

type RetryState = Pick<PendingWrite, "status" | "attempts" | "nextAttemptAt" | "error">;

function getBackoffMs(attempts: number): number {
  if (attempts <= 1) return MINUTE_MS;
  return attempts === 2 ? 5 * MINUTE_MS : 30 * MINUTE_MS;
}

function getErrorKind(error: ApiError): WriteError["kind"] {
  if (error.kind !== "problem") return "network";
  if (error.isRetryable) return "server";
  if (error.status === 401 || error.code === "account_disabled") return "session";
  return error.status === 409 ? "conflict" : "rejection";
}

export function toWriteError(error: unknown): WriteError {
  if (!(error instanceof ApiError)) {
    const title = "This phone couldn't read or store the change. Try again.";
    return { kind: "device", code: null, title, fieldErrors: {} };
  }
  const kind = getErrorKind(error);
  return {
    kind,
    code: error.code,
    title: kind === "conflict" ? CONFLICT_TITLE : error.message,
    fieldErrors: error.fieldErrors,
  };
}

/** Decides what becomes of `write` after an attempt that ended in `error`. */
export function getStateAfterFailure(
  write: PendingWrite,
  error: WriteError,
  { nowMs, isOnline }: { nowMs: number; isOnline: boolean },
): RetryState {
  if (error.kind === "session" || (error.kind === "network" && !isOnline)) {
    const nextAttemptAt = nowMs + MINUTE_MS;
    return { status: "waiting", attempts: write.attempts, nextAttemptAt, error: null };
  }
  const attempts = write.attempts + 1;
  const isRetryable = error.kind === "network" || error.kind === "server";
  return {
    status: isRetryable && attempts < MAX_ATTEMPTS ? "waiting" : "failed",
    attempts,
    nextAttemptAt: nowMs + getBackoffMs(attempts),
    error,
  };
}
