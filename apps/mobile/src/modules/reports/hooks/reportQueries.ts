import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import {
  useApiInfiniteQuery,
  useApiQuery,
  type GetParams,
  type GetResponse,
  type ListItem,
} from "@/api/queries";

import type { ReportFilter } from "../model/reportFilter";

type PagedReportPath = "/reports/shortage" | "/reports/unmarked" | "/reports/changes";
type WholeReportPath = "/reports/attendance" | "/reports/marks" | "/reports/boardings";

/** Other users' writes change every report, so each is fetched again when its screen opens. */
const REPORT_OPTIONS = { staleTime: 0 };

export function useReport<Path extends WholeReportPath>(
  path: Path,
  filter: ReportFilter,
): UseQueryResult<GetResponse<Path>, ApiError> {
  return useApiQuery(path, { query: filter } as GetParams<Path>, REPORT_OPTIONS);
}

export function usePagedReport<Path extends PagedReportPath>(
  path: Path,
  query: GetParams<Path>["query"],
): UseInfiniteQueryResult<ListItem<Path>[], ApiError> {
  return useApiInfiniteQuery(path, { query } as GetParams<Path>, REPORT_OPTIONS);
}

/** The counts over all pages of a report. */
export function useReportCounts<Path extends "/reports/shortage" | "/reports/unmarked">(
  path: Path,
  filter: ReportFilter,
): UseQueryResult<GetResponse<Path>, ApiError> {
  return useApiQuery(path, { query: { ...filter, limit: 1 } } as GetParams<Path>, REPORT_OPTIONS);
}

/** Disabled without `filter.courseId`. */
export function useRegister(
  filter: ReportFilter,
): UseQueryResult<GetResponse<"/reports/register">, ApiError> {
  const options = { ...REPORT_OPTIONS, enabled: Boolean(filter.courseId) };
  return useApiQuery("/reports/register", { query: filter }, options);
}
