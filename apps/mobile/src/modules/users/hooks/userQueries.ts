import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import { useApiInfiniteQuery, useApiQuery } from "@/api/queries";
import type { User, UserDetail } from "@/api/schema";
import type { Synced } from "@/sync/applyPreviews";
import { NOT_PERSISTED } from "@/sync/queryPersistence";
import { useSyncedList } from "@/sync/usePendingWrites";

import { matchesFilter, type UserFilter } from "../model/userFilter";

function useUsers(filter: UserFilter): UseInfiniteQueryResult<User[], ApiError> {
  const search = filter.search?.trim() || undefined;
  return useApiInfiniteQuery(
    "/users",
    { query: { ...filter, search } },
    search ? NOT_PERSISTED : undefined,
  );
}

interface SyncedUsers {
  query: UseInfiniteQueryResult<User[], ApiError>;
  /** The loaded pages with the queued changes applied. */
  users: Synced<User>[] | undefined;
}

export function useSyncedUsers(filter: UserFilter): SyncedUsers {
  const query = useUsers(filter);
  return { query, users: useSyncedList("user", query.data, (user) => matchesFilter(user, filter)) };
}

/** Disabled without an `id`. */
export function useUser(id: string | null | undefined): UseQueryResult<UserDetail, ApiError> {
  return useApiQuery("/users/{id}", { path: { id: id ?? "" } }, { enabled: Boolean(id) });
}
