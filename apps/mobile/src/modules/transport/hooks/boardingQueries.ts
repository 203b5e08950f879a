import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import { useApiInfiniteQuery, useApiQuery } from "@/api/queries";
import type { Boarding, StudentTransport } from "@/api/schema";
import { useToday } from "@/time/hooks";

export function useStudentTransport(): UseQueryResult<StudentTransport, ApiError> {
  return useApiQuery("/transport", {});
}

/** The signed-in student's boardings, latest first. */
export function useBoardings(): UseInfiniteQueryResult<Boarding[], ApiError> {
  return useApiInfiniteQuery("/boardings", {});
}

/** The signed-in student's latest boarding today: null for none, undefined until it is known. */
export function useTodaysBoarding(): Boarding | null | undefined {
  const today = useToday();
  const boardings = useBoardings().data;
  return boardings && (boardings.find((boarding) => boarding.date === today) ?? null);
}
