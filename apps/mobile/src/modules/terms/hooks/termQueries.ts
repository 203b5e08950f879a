import type { UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import { useApiQuery } from "@/api/queries";
import type { Term } from "@/api/schema";
import type { Synced } from "@/sync/applyPreviews";
import { useSyncedList } from "@/sync/usePendingWrites";

interface Terms {
  query: UseQueryResult<unknown, ApiError>;
  /** The latest first, with queued changes applied. */
  terms: Synced<Term>[] | undefined;
}

export function useTerms(): Terms {
  const query = useApiQuery("/terms", {});
  const terms = useSyncedList("term", query.data?.items);
  return {
    query,
    terms: terms && [...terms].sort((left, right) => right.startsOn.localeCompare(left.startsOn)),
  };
}
