import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";

import { useCurrentUser } from "@/api/account";
import type { ApiError } from "@/api/ApiError";
import { useApiQuery } from "@/api/queries";
import type { AttendanceSheet, EditableAttendance } from "@/api/schema";
import type { QueryState } from "@/components/queryState";
import { useWriteQueue } from "@/sync/usePendingWrites";

import { buildEditableSheet } from "../model/editableSheets";
import { applyQueuedSaves, type QueuedSheet } from "../model/queuedSheet";
import { getSheetParams, type SheetKey } from "../model/sheetKey";

/** A faculty member's rosters and still-editable records. Other roles get no data. */
export function useEditableAttendance(): UseQueryResult<EditableAttendance, ApiError> {
  const enabled = useCurrentUser().role === "faculty";
  return useApiQuery("/attendance/editable", {}, { enabled });
}

export function useQueuedSheet(
  sheet: AttendanceSheet | undefined,
  key: SheetKey,
): QueuedSheet | undefined {
  const queueState = useStore(useWriteQueue().state);
  return useMemo(() => sheet && applyQueuedSaves(sheet, key, queueState), [sheet, key, queueState]);
}

/** The sheet from its own request or from the prefetched rosters, whichever arrived last. */
export function useSheet(key: SheetKey): QueryState<QueuedSheet> {
  const query = useApiQuery("/attendance/sheet", getSheetParams(key), { staleTime: 0 });
  const { data: editable, dataUpdatedAt: editableFetchedAt } = useEditableAttendance();
  const prefetchedSheet = useMemo(
    () => editable && buildEditableSheet(editable, key),
    [editable, key],
  );
  const sheet =
    prefetchedSheet && editableFetchedAt > query.dataUpdatedAt ? prefetchedSheet : query.data;
  const data = useQueuedSheet(sheet, key);
  return { data, error: query.error, fetchStatus: query.fetchStatus, refetch: query.refetch };
}
