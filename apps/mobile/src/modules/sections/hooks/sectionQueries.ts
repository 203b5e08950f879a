import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import { useApiInfiniteQuery, useApiQuery } from "@/api/queries";
import type { Section } from "@/api/schema";
import { NOT_PERSISTED } from "@/sync/queryPersistence";

export function useSections(search = ""): UseInfiniteQueryResult<Section[], ApiError> {
  return useApiInfiniteQuery(
    "/sections",
    { query: { search: search || undefined } },
    search ? NOT_PERSISTED : undefined,
  );
}

/** Disabled without an `id`. */
export function useSection(id: string | null | undefined): UseQueryResult<Section, ApiError> {
  return useApiQuery("/sections/{id}", { path: { id: id ?? "" } }, { enabled: Boolean(id) });
}
