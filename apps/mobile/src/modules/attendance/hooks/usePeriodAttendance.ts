import { buildEditableSheet } from "../model/editableSheets";
import type { SheetKey } from "../model/sheetKey";
import { useEditableAttendance, useQueuedSheet } from "./sheetQueries";

interface PeriodAttendance {
  state: "unmarked" | "marked" | "waiting" | "failed";
  /** Present or late. */
  attendedCount: number;
  studentCount: number;
}

/** Whether a faculty member's class is marked. Undefined when the prefetched rosters lack it. */
export function usePeriodAttendance(key: SheetKey): PeriodAttendance | undefined {
  const { data: editable } = useEditableAttendance();
  const sheet = useQueuedSheet(editable && buildEditableSheet(editable, key), key);
  if (!sheet) return undefined;
  return {
    state: sheet.syncState ?? (sheet.isMarked ? "marked" : "unmarked"),
    attendedCount: sheet.records.filter(({ isSaved, status }) => isSaved && status !== "absent")
      .length,
    studentCount: sheet.records.length,
  };
}
