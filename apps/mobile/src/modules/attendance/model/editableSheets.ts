import type { AttendanceSheet, EditableAttendance, RecordGroup } from "@/api/schema";
import { addDays } from "@/time/calendar";

import type { SheetKey } from "./sheetKey";

function findMemberIndexes(editable: EditableAttendance, { sectionIds, date }: SheetKey): number[] {
  return editable.memberGroups
    .filter(({ sectionId }) => sectionIds.includes(sectionId))
    .filter(({ startsOn, endsOn }) => (startsOn ?? date) <= date && date <= (endsOn ?? date))
    .flatMap((group) => group.studentIndexes);
}

/** Builds the sheet that the server would send for `key`, or undefined if `editable` lacks it. */
export function buildEditableSheet(
  editable: EditableAttendance,
  key: SheetKey,
): AttendanceSheet | undefined {
  const { courseId, sectionIds, date } = key;
  const classes = editable.classes.filter(
    (item) => item.courseId === courseId && sectionIds.includes(item.sectionId),
  );
  const [firstClass] = classes;
  if (!firstClass || classes.length < sectionIds.length || date < editable.startsOn)
    return undefined;

  const groups = editable.recordGroups.filter(
    (group) => group.courseId === courseId && group.date === date,
  );
  const groupsByStudentIndex = new Map<number, RecordGroup>(
    groups.flatMap((group) => group.studentIndexes.map((index) => [index, group] as const)),
  );
  const ownGroups = groups.filter((group) => sectionIds.includes(group.sectionId));
  const listedIndexes = new Set([
    ...findMemberIndexes(editable, key),
    ...ownGroups.flatMap((group) => group.studentIndexes),
  ]);
  const newestGroup = groups.findLast((group) =>
    group.studentIndexes.some((index) => listedIndexes.has(index)),
  );
  const records = editable.students.flatMap(({ id, name, rollNumber }, index) => {
    if (!listedIndexes.has(index)) return [];
    const group = groupsByStudentIndex.get(index);
    const mark = { status: group?.status ?? "present", note: group?.note ?? null };
    return [{ studentId: id, name, rollNumber, ...mark, isSaved: group !== undefined }];
  });

  return {
    courseCode: firstClass.courseCode,
    courseTitle: firstClass.courseTitle,
    sectionNames: classes.map((item) => item.sectionName),
    editableUntil: addDays(date, editable.editWindowDays),
    isMarked:
      ownGroups.length > 0 || (records.length > 0 && records.every(({ isSaved }) => isSaved)),
    updatedAt: newestGroup?.updatedAt ?? null,
    records,
  };
}
