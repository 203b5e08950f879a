import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { useApi } from "@/api/account";
import type { ApiError } from "@/api/ApiError";
import { createQueryOptions, getQueryKey, useApiQuery } from "@/api/queries";
import type { Holiday, HolidayCalendar } from "@/api/schema";

import { getYear, groupHolidaysByDate } from "../model/holidayDates";

const HOLIDAY_CACHE_MS = 30 * 24 * 60 * 60 * 1000;

/** The version is part of the key, so an admin's change replaces the list before its cache expires. */
function useYearHolidays(year: number): Holiday[] | undefined {
  const versionQuery = useApiQuery("/holidays/version", {});
  const params = { query: { year } };
  const { data } = useQuery({
    ...createQueryOptions(useApi(), "/holidays", params),
    queryKey: [...getQueryKey("/holidays", params), versionQuery.data?.version],
    enabled: !versionQuery.isPending,
    staleTime: HOLIDAY_CACHE_MS,
    placeholderData: keepPreviousData,
  });
  return data?.items;
}

/**
 * The holidays from `from` through `to`, which are at most a year apart, by date. The map is empty
 * while they load and after a failure.
 */
export function useHolidays(from: string, to: string): Map<string, Holiday[]> {
  const firstYearHolidays = useYearHolidays(getYear(from));
  const lastYearHolidays = useYearHolidays(getYear(to));
  return useMemo(
    () =>
      new Map([
        ...groupHolidaysByDate(firstYearHolidays ?? [], from, to),
        ...groupHolidaysByDate(lastYearHolidays ?? [], from, to),
      ]),
    [firstYearHolidays, lastYearHolidays, from, to],
  );
}

export function useHolidayCalendar(year: number): UseQueryResult<HolidayCalendar, ApiError> {
  return useApiQuery("/holidays/calendar", { query: { year } });
}
