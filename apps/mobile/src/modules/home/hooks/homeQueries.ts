import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import { useApiQuery } from "@/api/queries";
import type { Home, Period } from "@/api/schema";
import { useTodayPeriods } from "@/modules/timetable/hooks/periodQueries";
import { useToday } from "@/time/hooks";

export function useHome(): UseQueryResult<Home, ApiError> {
  return useApiQuery("/home", {});
}

/** Refetches the home and the cached timetable and rosters that it draws on. */
export function useRefreshHome(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: "active" });
}

/** The cached week is preferred: it includes queued changes and outlasts midnight. */
export function useHomePeriods(homePeriods: readonly Period[]): readonly Period[] {
  const today = useToday();
  return useTodayPeriods().data ?? homePeriods.filter(({ date }) => date === today);
}
