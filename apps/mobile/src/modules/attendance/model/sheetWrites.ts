import { getQueryKey } from "@/api/queries";
import type { SheetRecord } from "@/api/schema";
import { defineWrite, type Write, type WriteField } from "@/sync/write";
import { formatDate } from "@/time/format";

import { applyEdits, countStatus, type MarkEdits } from "./marks";
import type { QueuedSheet } from "./queuedSheet";
import {
  getSheetId,
  getSheetParams,
  SHEET_RECORD_TYPE,
  type SheetKey,
  splitSectionIds,
} from "./sheetKey";
import { STATUS_LABELS } from "./status";

const ATTENDANCE_QUERY_KEYS = [
  ["/attendance/sheet"],
  ["/attendance/editable"],
  ["/attendance/summary"],
  ["/attendance/records"],
  ["/courses/{id}/attendance"],
  ["/courses/{id}/attendance/students"],
  ["/courses/{id}/attendance/dates"],
  ["/home"],
  ["/reports/attendance"],
  ["/reports/changes"],
  ["/reports/register"],
  ["/reports/shortage"],
  ["/reports/unmarked"],
];

function buildRecordFields({ studentId, name, status, note }: SheetRecord): WriteField[] {
  return [
    {
      label: name,
      value: STATUS_LABELS[status],
      serverPath: ["records", { studentId }, "status"],
      valueLabels: STATUS_LABELS,
      isDefault: status === "present",
    },
    {
      label: `Note for ${name}`,
      value: note ?? "",
      serverPath: ["records", { studentId }, "note"],
      isDefault: note === null,
    },
  ];
}

export function buildSaveSheetWrite(
  key: SheetKey,
  sheet: QueuedSheet,
  edits: MarkEdits,
): Write<"put", "/attendance/sheet"> {
  const records = applyEdits(sheet.records, edits);
  const params = getSheetParams(key);
  return defineWrite({
    method: "put",
    path: "/attendance/sheet",
    body: {
      courseId: key.courseId,
      ...splitSectionIds(key),
      date: key.date,
      baseUpdatedAt: sheet.updatedAt,
      records: records.map(({ studentId, status, note }) => ({
        studentId,
        status,
        note,
        base: sheet.queuedMarks[studentId],
      })),
    },
    record: { type: SHEET_RECORD_TYPE, id: getSheetId(key) },
    dependsOn: sheet.queuedSheetIds.map((id) => ({ type: SHEET_RECORD_TYPE, id })),
    action: "update",
    title: `Attendance for ${sheet.courseTitle} (${sheet.sectionNames.join(", ")}), ${formatDate(key.date)}`,
    fields: [
      { label: "Marked present", value: `${countStatus(records, "present")} of ${records.length}` },
      ...records.flatMap(buildRecordFields),
    ],
    review: { path: "/attendance/sheet", params },
    resultQueryKey: getQueryKey("/attendance/sheet", params),
    replacesFailed: true,
    invalidates: ATTENDANCE_QUERY_KEYS,
  });
}
