import type { QueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useAccount } from "@/api/account";
import { useForegroundPrefetch } from "@/sync/useForegroundPrefetch";

import { prefetchAssignments } from "../hooks/assignmentQueries";

/** Keeps the assignments of the user's current courses available offline. */
export function AssignmentPrefetcher(): null {
  const { api, user } = useAccount();
  const prefetch = useCallback(
    async (queryClient: QueryClient) => {
      if (user.role !== "admin") await prefetchAssignments(queryClient, api);
    },
    [api, user.role],
  );
  useForegroundPrefetch(prefetch);
  return null;
}
