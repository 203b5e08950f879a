import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import { useApiInfiniteQuery, useApiQuery } from "@/api/queries";
import type { User, UserDetail } from "@/api/schema";
import { NOT_PERSISTED } from "@/sync/queryPersistence";

import type { UserFilter } from "../model/userFilter";

export function useUsers(filter: UserFilter): UseInfiniteQueryResult<User[], ApiError> {
  const search = filter.search?.trim() || undefined;
  return useApiInfiniteQuery(
    "/users",
    { query: { ...filter, search } },
    search ? NOT_PERSISTED : undefined,
  );
}

/** Disabled without an `id`. */
export function useUser(id: string | null | undefined): UseQueryResult<UserDetail, ApiError> {
  return useApiQuery("/users/{id}", { path: { id: id ?? "" } }, { enabled: Boolean(id) });
}
