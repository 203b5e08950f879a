import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/api/account";
import { ApiError } from "@/api/ApiError";
import { fetchReviewSource } from "@/sync/apiTransport";
import { NOT_PERSISTED } from "@/sync/queryPersistence";
import type { ReviewSource } from "@/sync/write";

import { getValueAtPath } from "../model/review";

/** The server's current version of a record, or null when it has been deleted. */
export function useServerRecord(source: ReviewSource): UseQueryResult<unknown, ApiError> {
  const api = useApi();
  return useQuery({
    ...NOT_PERSISTED,
    queryKey: ["review", source],
    staleTime: 0,
    queryFn: async () => {
      try {
        const response = await fetchReviewSource(api, source);
        return getValueAtPath(response, source.recordPath ?? []) ?? null;
      } catch (error) {
        if (error instanceof ApiError && error.status === 404) return null;
        throw error;
      }
    },
  });
}
