import type { Period, Slot } from "@/api/schema";
import type { Synced } from "@/sync/applyPreviews";
import type { PendingWrite } from "@/sync/pendingWrite";
import { getWeekStart } from "@/time/calendar";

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

function applyWrite(rows: SyncedPeriod[], write: PendingWrite, week: Week): SyncedPeriod[] {
  const { record, action, preview } = write.description;
  const isSlotWrite = record.type === SLOT_RECORD_TYPE;
  const isAffected = (row: Period): boolean =>
    record.id === (isSlotWrite ? row.slotId : getClassId(row));

  if (write.status === "failed") {
    return rows.map((row) => (isAffected(row) ? { ...row, syncState: "failed" } : row));
  }
  if (action === "delete") {
    return rows.map((row) =>
      isAffected(row) ? { ...row, syncState: "waiting", isDeleted: true } : row,
    );
  }
  const previews = isSlotWrite
    ? [toPeriod(preview as Slot, week.weekStart)]
    : listChangedPeriods(preview as Period);
  const isOwnTimetable = Object.keys(week.scope).length === 0;
  const isVisible =
    isOwnTimetable ||
    (!isSlotWrite && rows.some(isAffected)) ||
    previews.some((period) => isSlotInScope(period, week.scope));
  const addedRows = previews
    .filter((period) => isVisible && getWeekStart(period.date) === week.weekStart)
    .map((period): SyncedPeriod => ({ ...period, syncState: "waiting", isDeleted: false }));
  return [...rows.filter((row) => !isAffected(row)), ...addedRows];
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
