import type { Problem } from "./schema";

export type ErrorCode = Problem["code"];

type Failure =
  /** The server answered with `application/problem+json`. */
  | { kind: "problem"; status: number; problem: Problem }
  /** No response arrived, or it came from an intermediary such as a proxy or a captive portal. */
  | { kind: "network"; status?: number; cause?: unknown }
  | { kind: "timeout" };

function describeFailure(failure: Failure): string {
  switch (failure.kind) {
    case "problem":
      return failure.problem.title;
    case "network":
      return "Can't reach the server. Check your connection and try again.";
    case "timeout":
      return "The server took too long to answer. Try again.";
  }
}

/** The error of every failed request. `message` is a sentence that can be shown to the user. */
export class ApiError extends Error {
  readonly kind: Failure["kind"];
  readonly status: number | null;
  readonly problem: Problem | null;

  constructor(failure: Failure) {
    super(describeFailure(failure), "cause" in failure ? { cause: failure.cause } : undefined);
    this.name = "ApiError";
    this.kind = failure.kind;
    this.status = "status" in failure ? (failure.status ?? null) : null;
    this.problem = failure.kind === "problem" ? failure.problem : null;
  }

  get code(): ErrorCode | null {
    return this.problem?.code ?? null;
  }

  get fieldErrors(): Record<string, string> {
    return this.problem?.fieldErrors ?? {};
  }

  /** Whether the same request may succeed later. */
  get isRetryable(): boolean {
    if (this.kind !== "problem" || this.status === null) return true;
    return this.status === 429 || this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether `error` means that the record was deleted, or that the user may no longer read it. */
export function isAccessLost(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : "Something went wrong. Try again.";
}
