import type { UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import { useApiQuery } from "@/api/queries";
import type { Room, Slot, StudentClash } from "@/api/schema";

export function useSlot(id: string): UseQueryResult<Slot, ApiError> {
  return useApiQuery("/timetable/{id}", { path: { id } }, { staleTime: 0 });
}

export function useRooms(): UseQueryResult<Room[], ApiError> {
  return useApiQuery("/timetable/rooms", {}, { select: (page) => page.items });
}

export function useStudentClashes(id: string, enabled: boolean): StudentClash[] {
  const query = useApiQuery("/timetable/{id}/student-clashes", { path: { id } }, { enabled });
  return query.data?.items ?? [];
}
