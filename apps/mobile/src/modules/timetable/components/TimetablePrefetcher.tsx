import type { QueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useAccount } from "@/api/account";
import { useForegroundPrefetch } from "@/sync/useForegroundPrefetch";
import { addDays } from "@/time/calendar";
import { useToday } from "@/time/hooks";

import { prefetchWeek } from "../hooks/periodQueries";

/** Keeps the user's own timetable for this week and the next available offline. */
export function TimetablePrefetcher(): null {
  const { api, user } = useAccount();
  const today = useToday();
  const prefetch = useCallback(
    async (queryClient: QueryClient) => {
      if (user.role === "admin") return;
      await Promise.all(
        [today, addDays(today, 7)].map((date) => prefetchWeek(queryClient, api, date)),
      );
    },
    [api, today, user.role],
  );
  useForegroundPrefetch(prefetch);
  return null;
}
