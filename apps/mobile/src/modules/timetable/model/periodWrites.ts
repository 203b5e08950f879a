import type { Period, PeriodChange, PeriodOverrides } from "@/api/schema";
import { defineWrite, UNSAVED_VERSION, type Write } from "@/sync/write";
import { formatDate, formatDateWithYear } from "@/time/format";

import { getClassId } from "./periods";
import { SLOT_RECORD_TYPE, TIMETABLE_QUERY_KEYS } from "./slotWrites";
import type { PeriodChangeValues } from "./timetableForms";

export const PERIOD_RECORD_TYPE = "period";

const PATH = "/timetable/{id}/periods/{date}";
const STATUS_LABELS: Record<Period["status"], string> = {
  scheduled: "As scheduled",
  changed: "Changed",
  cancelled: "Cancelled",
  moved: "Moved",
};

type PeriodWrite = Write<"put", typeof PATH>;

/** The class as its slot schedules it. */
export function removeChange(period: Period): Period {
  const { change } = period;
  if (!change) return period;
  return {
    ...period,
    date: period.originalDate,
    start: change.originalStart,
    end: change.originalEnd,
    room: change.originalRoom,
    facultyId: change.originalFacultyId,
    facultyName: change.originalFacultyName,
    status: "scheduled",
    change: null,
  };
}

export function isAsScheduled(period: Period, values: PeriodChangeValues): boolean {
  const original = removeChange(period);
  const names = ["date", "start", "end", "room", "facultyId"] as const;
  return names.every((name) => values[name].toLowerCase() === original[name].toLowerCase());
}

function buildChange(original: Period, result: Period, note: string): PeriodChange {
  return {
    date: result.date,
    start: result.start,
    end: result.end,
    originalStart: original.start,
    originalEnd: original.end,
    originalRoom: original.room,
    originalFacultyId: original.facultyId,
    originalFacultyName: original.facultyName,
    note: note || null,
  };
}

function buildWrite(verb: string, result: Period, overrides: PeriodOverrides): PeriodWrite {
  const params = { path: { id: result.slotId, date: result.originalDate } };
  return defineWrite({
    method: "put",
    path: PATH,
    params,
    // A period of a queued slot has no version yet.
    body: {
      ...overrides,
      baseUpdatedAt: result.updatedAt === UNSAVED_VERSION ? undefined : result.updatedAt,
    },
    record: { type: PERIOD_RECORD_TYPE, id: getClassId(result) },
    dependsOn: [{ type: SLOT_RECORD_TYPE, id: result.slotId }],
    action: "update",
    title: `${verb} ${result.courseCode} on ${formatDate(result.originalDate)}`,
    fields: [
      {
        label: "Status",
        value: STATUS_LABELS[result.status],
        serverPath: ["status"],
        valueLabels: STATUS_LABELS,
      },
      {
        label: "Date",
        value: formatDateWithYear(result.date),
        serverPath: ["date"],
        format: "date",
      },
      { label: "Starts", value: result.start, serverPath: ["start"] },
      { label: "Ends", value: result.end, serverPath: ["end"] },
      { label: "Room", value: result.room, serverPath: ["room"] },
      { label: "Faculty member", value: result.facultyName, serverPath: ["facultyName"] },
      { label: "Reason", value: result.change?.note ?? "", serverPath: ["change", "note"] },
    ],
    review: { path: PATH, params },
    preview: result,
    replacesFailed: true,
    invalidates: TIMETABLE_QUERY_KEYS,
  });
}

export function buildChangePeriodWrite(
  period: Period,
  values: PeriodChangeValues,
  facultyName: string,
): PeriodWrite {
  if (isAsScheduled(period, values)) return buildRestorePeriodWrite(period);
  const { note, ...fields } = values;
  const result: Period = { ...period, ...fields, facultyName, status: "changed" };
  const change = buildChange(removeChange(period), result, note);
  return buildWrite("Change", { ...result, change }, values);
}

export function buildCancelPeriodWrite(period: Period, note: string): PeriodWrite {
  const original = removeChange(period);
  const change = buildChange(original, original, note);
  return buildWrite(
    "Cancel",
    { ...original, status: "cancelled", change },
    { cancelled: true, note },
  );
}

export function buildRestorePeriodWrite(period: Period): PeriodWrite {
  return buildWrite("Restore", removeChange(period), {});
}
