import type { UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import { useApiQuery } from "@/api/queries";
import type { Bus, BusDisplay, Rider } from "@/api/schema";

export function useBus(id: string): UseQueryResult<Bus, ApiError> {
  return useApiQuery("/buses/{id}", { path: { id } });
}

export function useRiders(id: string, date: string): UseQueryResult<Rider[], ApiError> {
  return useApiQuery(
    "/buses/{id}/riders",
    { path: { id }, query: { date } },
    { select: (page) => page.items, staleTime: 0 },
  );
}

export function useDisplays(id: string): UseQueryResult<BusDisplay[], ApiError> {
  return useApiQuery(
    "/buses/{id}/displays",
    { path: { id } },
    { select: (page) => page.items, staleTime: 0 },
  );
}
