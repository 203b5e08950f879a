import { UNSAVED_VERSION, type WriteRequest } from "@/sync/write";

/** Returns the request's `baseUpdatedAt`: a query parameter on DELETE, otherwise a body field. */
export function getBaseVersion({ method, params, body }: WriteRequest): string {
  const values: { baseUpdatedAt?: string | null } =
    (method === "delete" ? params?.query : body) ?? {};
  return values.baseUpdatedAt ?? UNSAVED_VERSION;
}

/** Replaces the request's `baseUpdatedAt`. A request without one is returned unchanged. */
export function withBaseVersion(request: WriteRequest, baseUpdatedAt: string): WriteRequest {
  const { method, params, body } = request;
  if (method === "delete" && params?.query && "baseUpdatedAt" in params.query) {
    return { ...request, params: { ...params, query: { ...params.query, baseUpdatedAt } } };
  }
  if (body && "baseUpdatedAt" in body) return { ...request, body: { ...body, baseUpdatedAt } };
  return request;
}

/** Returns the `updatedAt` of a record that the server sent, or null when it has none. */
export function getRecordVersion(record: unknown): string | null {
  const { updatedAt } = (record ?? {}) as { updatedAt?: string | null };
  return updatedAt ?? null;
}
