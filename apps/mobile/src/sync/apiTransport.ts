import type { ApiClient } from "@/api/client";
import type { RequestParams, ReviewSource, WriteRequest } from "@/sync/write";

type UntypedRequest = (
  method: string,
  path: string,
  init: { params?: RequestParams; body?: object; headers?: Record<string, string> },
) => Promise<{ data?: unknown }>;

/** Stored requests were checked against the schema by `defineWrite`, and JSON keeps no types. */
function getUntypedRequest(api: ApiClient): UntypedRequest {
  return api.request as unknown as UntypedRequest;
}

export async function sendWriteRequest(
  api: ApiClient,
  { method, path, params, body }: WriteRequest,
  idempotencyKey: string,
): Promise<unknown> {
  const headers = { "Idempotency-Key": idempotencyKey };
  const { data } = await getUntypedRequest(api)(method, path, { params, body, headers });
  return data;
}

export async function fetchReviewSource(
  api: ApiClient,
  { path, params }: ReviewSource,
): Promise<unknown> {
  const { data } = await getUntypedRequest(api)("get", path, { params });
  return data;
}
