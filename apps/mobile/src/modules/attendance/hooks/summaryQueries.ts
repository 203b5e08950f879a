import type { QueryClient, UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import type { ApiClient } from "@/api/client";
import {
  createInfiniteQueryOptions,
  createQueryOptions,
  useApiInfiniteQuery,
  useApiQuery,
} from "@/api/queries";
import type { AttendanceRecord, AttendanceSummary } from "@/api/schema";

const RECORD_PAGE_SIZE = 40;

/** Without `studentId`, the signed-in student's own. */
export function useAttendanceSummary(
  studentId?: string,
): UseQueryResult<AttendanceSummary, ApiError> {
  return useApiQuery("/attendance/summary", { query: { studentId } }, { staleTime: 0 });
}

export function useAttendanceRecords(filter: {
  studentId?: string;
  courseId?: string;
}): UseInfiniteQueryResult<AttendanceRecord[], ApiError> {
  return useApiInfiniteQuery(
    "/attendance/records",
    { query: { ...filter, limit: RECORD_PAGE_SIZE } },
    { staleTime: 0 },
  );
}

/** Caches what the signed-in student's Attendance screen shows. */
export async function prefetchOwnAttendance(
  queryClient: QueryClient,
  api: ApiClient,
): Promise<void> {
  await Promise.all([
    queryClient.prefetchQuery(createQueryOptions(api, "/attendance/summary", { query: {} })),
    queryClient.prefetchInfiniteQuery(
      createInfiniteQueryOptions(api, "/attendance/records", {
        query: { limit: RECORD_PAGE_SIZE },
      }),
    ),
  ]);
}
