import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import { useApiInfiniteQuery, useApiQuery } from "@/api/queries";
import type { CourseAttendanceOverview, CourseStudentAttendance, MarkedDate } from "@/api/schema";

export function useCourseAttendance(
  id: string,
): UseQueryResult<CourseAttendanceOverview, ApiError> {
  return useApiQuery("/courses/{id}/attendance", { path: { id } });
}

export function useCourseStudents(
  id: string,
  sectionId: string,
): UseInfiniteQueryResult<CourseStudentAttendance[], ApiError> {
  return useApiInfiniteQuery("/courses/{id}/attendance/students", {
    path: { id },
    query: { sectionId },
  });
}

export function useMarkedDates(
  id: string,
  sectionId: string,
): UseInfiniteQueryResult<MarkedDate[], ApiError> {
  return useApiInfiniteQuery("/courses/{id}/attendance/dates", {
    path: { id },
    query: { sectionId },
  });
}
