import type { Period, Slot } from "@/api/schema";
import type { Synced } from "@/sync/applyPreviews";
import type { PendingWrite } from "@/sync/pendingWrite";
import { UNSAVED_VERSION } from "@/sync/write";
import { getWeekday, getWeekStart } from "@/time/calendar";

import { getClassId } from "./periods";
import { PERIOD_RECORD_TYPE, removeChange } from "./periodWrites";
import { isSlotInScope, type TimetableScope } from "./scope";
import { toPeriod } from "./slots";
import { SLOT_RECORD_TYPE } from "./slotWrites";

export type SyncedPeriod = Synced<Period>;

interface Week {
  weekStart: string;
  scope: TimetableScope;
}

/** A class that was moved to another date also stays on its original date, marked as moved. */
function listChangedPeriods(period: Period): Period[] {
  if (period.date === period.originalDate) return [period];
  return [period, { ...removeChange(period), status: "moved", change: period.change }];
}

function toWaitingRows(periods: Period[], weekStart: string): SyncedPeriod[] {
  return periods
    .filter((period) => getWeekStart(period.date) === weekStart)
    .map((period) => ({ ...period, syncState: "waiting", isDeleted: false }));
}

function applySlot(rows: SyncedPeriod[], slot: Slot, { weekStart, scope }: Week): SyncedPeriod[] {
  const period = { ...toPeriod(slot, weekStart), updatedAt: UNSAVED_VERSION };
  // One-date changes outlast an edit that keeps the slot's day and course.
  const keptRows = rows.filter(
    (row) =>
      row.slotId !== slot.id ||
      (row.change && getWeekday(row.originalDate) === slot.day && row.courseId === slot.courseId),
  );
  const isKept = keptRows.some((row) => getClassId(row) === getClassId(period));
  if (isKept || !isSlotInScope(slot, scope)) return keptRows;
  return [...keptRows, ...toWaitingRows([period], weekStart)];
}

function applyPeriod(
  rows: SyncedPeriod[],
  period: Period,
  { weekStart, scope }: Week,
): SyncedPeriod[] {
  const otherRows = rows.filter((row) => getClassId(row) !== getClassId(period));
  const isOwnTimetable = Object.keys(scope).length === 0;
  const isVisible =
    isOwnTimetable || isSlotInScope(period, scope) || isSlotInScope(removeChange(period), scope);
  return isVisible
    ? [...otherRows, ...toWaitingRows(listChangedPeriods(period), weekStart)]
    : otherRows;
}

function applyWrite(rows: SyncedPeriod[], write: PendingWrite, week: Week): SyncedPeriod[] {
  const { record, action, preview } = write.description;
  const isSlotWrite = record.type === SLOT_RECORD_TYPE;
  const markRows = (marks: Partial<SyncedPeriod>): SyncedPeriod[] =>
    rows.map((row) =>
      record.id === (isSlotWrite ? row.slotId : getClassId(row)) ? { ...row, ...marks } : row,
    );

  if (write.status === "failed") return markRows({ syncState: "failed" });
  if (action === "delete") return markRows({ syncState: "waiting", isDeleted: true });
  return isSlotWrite
    ? applySlot(rows, preview as Slot, week)
    : applyPeriod(rows, preview as Period, week);
}

/** One week's `periods` as the queued timetable writes will leave them, by date and time. */
export function applyPendingWrites(
  periods: readonly Period[],
  writes: readonly PendingWrite[],
  week: Week,
): SyncedPeriod[] {
  let rows = periods.map((period): SyncedPeriod => ({
    ...period,
    syncState: null,
    isDeleted: false,
  }));
  for (const write of writes) {
    const { type } = write.description.record;
    if (type === SLOT_RECORD_TYPE || type === PERIOD_RECORD_TYPE) {
      rows = applyWrite(rows, write, week);
    }
  }
  return rows.sort((a, b) => a.date.localeCompare(b.date) || a.start.localeCompare(b.start));
}
