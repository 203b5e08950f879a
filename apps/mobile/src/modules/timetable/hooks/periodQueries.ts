import type { QueryClient, UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";

import type { ApiError } from "@/api/ApiError";
import type { ApiClient } from "@/api/client";
import { createQueryOptions, useApiQuery, type GetParams } from "@/api/queries";
import type { Period } from "@/api/schema";
import { usePendingWrites } from "@/sync/usePendingWrites";
import { addDays, getWeekStart } from "@/time/calendar";
import { useToday } from "@/time/hooks";

import { applyPendingWrites, type SyncedPeriod } from "../model/pendingPeriods";
import type { TimetableScope } from "../model/scope";

type PeriodsQuery = UseQueryResult<SyncedPeriod[], ApiError>;

const OWN_SCOPE: TimetableScope = {};

/** Periods are fetched and cached by whole weeks, so that every screen shares them. */
function getWeekParams(date: string, scope: TimetableScope): GetParams<"/timetable/periods"> {
  const from = getWeekStart(date);
  return { query: { from, to: addDays(from, 6), ...scope } };
}

export function prefetchWeek(
  queryClient: QueryClient,
  api: ApiClient,
  date: string,
  scope = OWN_SCOPE,
): Promise<void> {
  const params = getWeekParams(date, scope);
  return queryClient.prefetchQuery(createQueryOptions(api, "/timetable/periods", params));
}

function usePeriods(date: string, scope: TimetableScope, span: "day" | "week"): PeriodsQuery {
  const writes = usePendingWrites();
  const select = useCallback(
    ({ items }: { items: Period[] }) =>
      applyPendingWrites(items, writes, { weekStart: getWeekStart(date), scope }).filter(
        (period) => span === "week" || period.date === date,
      ),
    [date, scope, span, writes],
  );
  return useApiQuery("/timetable/periods", getWeekParams(date, scope), { select });
}

/** The periods of the week that contains `date`, with queued writes applied. */
export function useWeekPeriods(date: string, scope = OWN_SCOPE): PeriodsQuery {
  return usePeriods(date, scope, "week");
}

/** The signed-in user's periods on `date`, with queued writes applied. */
export function useDayPeriods(date: string): PeriodsQuery {
  return usePeriods(date, OWN_SCOPE, "day");
}

/** Moves on at the tenant's midnight, offline too, because this week and the next are prefetched. */
export function useTodayPeriods(): PeriodsQuery {
  return useDayPeriods(useToday());
}
