import type { AttendanceSheet, SheetInput } from "@/api/schema";
import type { SyncState } from "@/sync/applyPreviews";
import type { PendingWrite } from "@/sync/pendingWrite";
import type { WriteQueueState } from "@/sync/WriteQueue";

import type { Mark } from "./marks";
import { getSheetId, getSheetIdPrefix, SHEET_RECORD_TYPE, type SheetKey } from "./sheetKey";

/** A sheet as the user's queued saves will leave it. */
export interface QueuedSheet extends AttendanceSheet {
  syncState: SyncState;
  /** The sheet's own save that the server did not accept. */
  failedWrite: PendingWrite | undefined;
  /** The marks in `records` that come from the queue, by student id. */
  queuedMarks: Record<string, Mark>;
  /** The ids of the sheets whose saves supply `queuedMarks`. */
  queuedSheetIds: string[];
}

export function getWriteMarks({ description }: PendingWrite): Record<string, Mark> {
  const { records } = description.body as SheetInput;
  return Object.fromEntries(
    records.map(({ studentId, status, note }) => [studentId, { status, note: note ?? null }]),
  );
}

function getWriteSheetId(write: PendingWrite): string {
  return write.description.record.id;
}

/** Applies the queued saves of this sheet, and of other sheets that share students with it. */
export function applyQueuedSaves(
  sheet: AttendanceSheet,
  key: SheetKey,
  { writes, savedWrites }: WriteQueueState,
): QueuedSheet {
  const sharesRecords = (write: PendingWrite): boolean => {
    const { type, id } = write.description.record;
    if (type !== SHEET_RECORD_TYPE || !id.startsWith(getSheetIdPrefix(key))) return false;
    const marks = getWriteMarks(write);
    return sheet.records.some(({ studentId }) => studentId in marks);
  };
  const isOwn = (write: PendingWrite): boolean => getWriteSheetId(write) === getSheetId(key);

  const pendingWrites = writes.filter(sharesRecords);
  const failedWrites = pendingWrites.filter((write) => write.status === "failed");
  // The server's values win over a failed save and over the saves that are held behind it.
  const failedSheetIds = new Set(failedWrites.map(getWriteSheetId));
  const waitingWrites = pendingWrites.filter(
    (write) => !failedSheetIds.has(getWriteSheetId(write)),
  );
  const appliedWrites = [...savedWrites.filter(sharesRecords), ...waitingWrites];
  const queuedMarks: Record<string, Mark> = Object.assign({}, ...appliedWrites.map(getWriteMarks));
  const failedWrite = failedWrites.find(isOwn);
  const waitingState = waitingWrites.some(isOwn) ? "waiting" : null;

  return {
    ...sheet,
    isMarked: sheet.isMarked || appliedWrites.some(isOwn),
    records: sheet.records.map((record) => {
      const mark = queuedMarks[record.studentId];
      return mark ? { ...record, ...mark, isSaved: true } : record;
    }),
    syncState: failedWrite ? "failed" : waitingState,
    failedWrite,
    queuedMarks,
    queuedSheetIds: [...new Set(appliedWrites.map(getWriteSheetId))],
  };
}
