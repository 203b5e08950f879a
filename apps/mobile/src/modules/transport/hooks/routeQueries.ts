import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import { useApiInfiniteQuery, useApiQuery } from "@/api/queries";
import type { Route } from "@/api/schema";
import { NOT_PERSISTED } from "@/sync/queryPersistence";

export function useRoutes(search = ""): UseInfiniteQueryResult<Route[], ApiError> {
  return useApiInfiniteQuery(
    "/routes",
    { query: { search: search || undefined } },
    search ? NOT_PERSISTED : undefined,
  );
}

/** Disabled without an `id`. */
export function useRoute(id: string | null | undefined): UseQueryResult<Route, ApiError> {
  return useApiQuery("/routes/{id}", { path: { id: id ?? "" } }, { enabled: Boolean(id) });
}
