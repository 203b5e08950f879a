import type { Assignment, GradingProgress } from "@/api/schema";

export const STUDENT_STATUSES = ["open", "submitted", "graded", "overdue"] as const;
export type StudentStatus = (typeof STUDENT_STATUSES)[number];

const STAFF_GROUPS = ["To grade", "Open", "Past due"] as const;
type StaffGroup = (typeof STAFF_GROUPS)[number];

export function isPastDue(dueAt: string, now: Date): boolean {
  return now.getTime() > Date.parse(dueAt);
}

/** A draft or a queued submission does not change the status: only the server's record does. */
export function getStudentStatus({ submission, dueAt }: Assignment, now: Date): StudentStatus {
  if (submission) return submission.status;
  return isPastDue(dueAt, now) ? "overdue" : "open";
}

function compareDueTimes(left: Assignment, right: Assignment): number {
  return Date.parse(left.dueAt) - Date.parse(right.dueAt);
}

/** Open work is sorted by earliest due time, all other work by latest. */
export function groupByStudentStatus(
  assignments: Assignment[],
  now: Date,
): Record<StudentStatus, Assignment[]> {
  const sorted = [...assignments].sort(compareDueTimes);
  const selectStatus = (status: StudentStatus): Assignment[] =>
    sorted.filter((assignment) => getStudentStatus(assignment, now) === status);
  return {
    open: selectStatus("open"),
    submitted: selectStatus("submitted").reverse(),
    graded: selectStatus("graded").reverse(),
    overdue: selectStatus("overdue").reverse(),
  };
}

export function countUngraded(
  progress: Pick<GradingProgress, "submittedCount" | "gradedCount"> | null,
): number {
  return progress ? progress.submittedCount - progress.gradedCount : 0;
}

export function getStaffGroup({ progress, dueAt }: Assignment, now: Date): StaffGroup {
  if (countUngraded(progress) > 0) return "To grade";
  return isPastDue(dueAt, now) ? "Past due" : "Open";
}

/** Sorts by group, then by earliest due time; "Past due" is sorted by latest. */
export function sortForStaff<Item extends Assignment>(assignments: Item[], now: Date): Item[] {
  const sorted = [...assignments].sort(compareDueTimes);
  return STAFF_GROUPS.flatMap((group) => {
    const members = sorted.filter((assignment) => getStaffGroup(assignment, now) === group);
    return group === "Past due" ? members.reverse() : members;
  });
}
