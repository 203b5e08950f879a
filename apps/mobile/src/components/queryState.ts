import type { FetchStatus } from "@tanstack/react-query";

/** The part of a plain or infinite React Query result that components read. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  /** `error.message` is shown to the user. */
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

/** Requests the next page, unless there is none or a request is in progress. */
export function loadNextPage(query: QueryState | undefined): void {
  if (query?.hasNextPage && query.fetchStatus === "idle") void query.fetchNextPage?.();
}
