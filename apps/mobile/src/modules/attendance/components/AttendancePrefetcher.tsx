import type { QueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useApi, useCurrentUser } from "@/api/account";
import { useForegroundPrefetch } from "@/sync/useForegroundPrefetch";

import { useEditableAttendance } from "../hooks/sheetQueries";
import { prefetchOwnAttendance } from "../hooks/summaryQueries";

/** Keeps a faculty member's rosters and a student's attendance on the device. */
export function AttendancePrefetcher(): null {
  const api = useApi();
  const { role } = useCurrentUser();

  // An observed query also refetches after each save, on reconnecting and in the foreground.
  useEditableAttendance();
  useForegroundPrefetch(
    useCallback(
      async (queryClient: QueryClient) => {
        if (role === "student") await prefetchOwnAttendance(queryClient, api);
      },
      [api, role],
    ),
  );
  return null;
}
