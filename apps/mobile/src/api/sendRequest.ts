import type { Fetch } from "@/device/fetch";

import { ApiError } from "./ApiError";

export const REQUEST_TIMEOUT_MS = 15_000;

async function readResponse(response: Response): Promise<Response> {
  const { status, headers } = response;
  const contentType = headers.get("Content-Type") ?? "";

  if (contentType.startsWith("application/problem+json")) {
    throw new ApiError({ kind: "problem", status, problem: await response.json() });
  }
  // The server never sends HTML, and all of its errors are problem documents.
  if (!response.ok || contentType.startsWith("text/html")) {
    throw new ApiError({ kind: "network", status });
  }
  if (contentType.startsWith("application/json")) {
    // Buffering puts a stalled or truncated body under the timeout and the error mapping.
    return new Response(await response.text(), {
      status,
      headers: { "Content-Type": contentType },
    });
  }
  return response;
}

/** Resolves with a successful response. Rejects with an `ApiError` unless the caller aborted. */
export async function sendRequest(fetch: Fetch, request: Request): Promise<Response> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  const signal = AbortSignal.any([timeout.signal, request.signal]);
  try {
    return await readResponse(await fetch(request, { signal }));
  } catch (error) {
    if (timeout.signal.aborted) throw new ApiError({ kind: "timeout" });
    if (error instanceof ApiError || signal.aborted) throw error;
    throw new ApiError({ kind: "network", cause: error });
  } finally {
    clearTimeout(timer);
  }
}
