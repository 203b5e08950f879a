import { ApiError } from "@/api/ApiError";

/** Whether the record was deleted or the user has lost access to its course. */
export function isUnavailableError(error: Error | null): boolean {
  return error instanceof ApiError && (error.status === 404 || error.status === 403);
}
