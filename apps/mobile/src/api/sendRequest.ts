import type { Fetch } from "@/device/fetch";

import { ApiError } from "./ApiError";

export const REQUEST_TIMEOUT_MS = 15_000;
const NO_CONTENT_STATUS = 204;

function hasContentType(response: Response, mediaType: string): boolean {
  return response.headers.get("Content-Type")?.startsWith(mediaType) ?? false;
}

async function assertSuccess(response: Response): Promise<void> {
  const { status } = response;
  if (hasContentType(response, "application/problem+json")) {
    throw new ApiError({ kind: "problem", status, problem: await response.json() });
  }
  // The server never sends HTML, and all of its errors are problem documents.
  if (!response.ok || hasContentType(response, "text/html")) {
    throw new ApiError({ kind: "network", status });
  }
}

// On Android, Expo's fetch resolves with the bytes received so far when a connection drops or is
// aborted mid-body. The two functions below buffer the body and reject a truncated one.

async function bufferJson(response: Response): Promise<Response> {
  const text = await response.text();
  JSON.parse(text);
  return new Response(text, {
    status: response.status,
    headers: { "Content-Type": "application/json" },
  });
}

async function bufferFile(response: Response): Promise<Response> {
  const { status, headers } = response;
  const bytes = await response.arrayBuffer();
  const contentLength = Number(headers.get("Content-Length"));
  if (bytes.byteLength < contentLength) {
    throw new Error(`Received ${bytes.byteLength} bytes, but Content-Length is ${contentLength}.`);
  }
  return new Response(bytes, { status, headers });
}

/** Resolves with a successful response. Rejects with an `ApiError` unless the caller aborted. */
export async function sendRequest(fetch: Fetch, request: Request): Promise<Response> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  const signal = AbortSignal.any([timeout.signal, request.signal]);
  try {
    const response = await fetch(request, { signal });
    await assertSuccess(response);
    if (response.status === NO_CONTENT_STATUS) return response;
    if (hasContentType(response, "application/json")) return await bufferJson(response);
    // A file may take longer than `REQUEST_TIMEOUT_MS` to download.
    clearTimeout(timer);
    return await bufferFile(response);
  } catch (error) {
    if (timeout.signal.aborted) throw new ApiError({ kind: "timeout" });
    if (error instanceof ApiError || signal.aborted) throw error;
    throw new ApiError({ kind: "network", cause: error });
  } finally {
    clearTimeout(timer);
  }
}
