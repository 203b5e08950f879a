import type { AttendanceSheet, AttendanceStatus, SheetRecord } from "@/api/schema";
import { matchesSearch } from "@/components/search";
import { formatDate } from "@/time/format";

export type Mark = Pick<SheetRecord, "status" | "note">;

/** Values that replace those of a sheet's records, by student id. */
export type MarkEdits = Record<string, Partial<Mark>>;

export function applyEdits(records: SheetRecord[], edits: MarkEdits): SheetRecord[] {
  return records.map((record) => ({ ...record, ...edits[record.studentId] }));
}

/** Returns the edits that change one of `records`. */
export function selectChanges(records: SheetRecord[], edits: MarkEdits): MarkEdits {
  const changes: MarkEdits = {};
  for (const { studentId, status, note } of records) {
    const edit = edits[studentId];
    const mark = { status, note, ...edit };
    if (edit && (mark.status !== status || mark.note !== note)) changes[studentId] = edit;
  }
  return changes;
}

export function countStatus(records: SheetRecord[], status: AttendanceStatus): number {
  return records.filter((record) => record.status === status).length;
}

/** Matches part of a name or roll number, ignoring case and accents. */
export function filterStudents<Student extends Pick<SheetRecord, "name" | "rollNumber">>(
  students: Student[],
  search: string,
): Student[] {
  return students.filter(({ name, rollNumber }) => matchesSearch(search, [name, rollNumber]));
}

/** Says why the sheet of `date` cannot be saved today, or returns null when it can. */
export function getReadOnlyReason(
  { editableUntil }: AttendanceSheet,
  date: string,
  today: string,
): string | null {
  if (date > today) return `This class can be marked from ${formatDate(date)}.`;
  if (editableUntil === null || today <= editableUntil) return null;
  return `This class could be changed until ${formatDate(editableUntil)}. Ask an admin to change it now.`;
}
