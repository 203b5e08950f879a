import type { CourseStudent, Submission, SubmissionRosterEntry } from "@/api/schema";

export type RosterFilter = "all" | "submitted" | "graded" | "missing";
export type SubmittedEntry = SubmissionRosterEntry & { submission: Submission };

export function filterRoster(
  entries: SubmissionRosterEntry[],
  filter: RosterFilter,
): SubmissionRosterEntry[] {
  if (filter === "all") return entries;
  return entries.filter((entry) => (entry.submission?.status ?? "missing") === filter);
}

export function getSectionTitle({ sectionName }: CourseStudent): string {
  return sectionName ?? "No longer in this course";
}

export function listSubmittedEntries(entries: SubmissionRosterEntry[]): SubmittedEntry[] {
  return entries.filter((entry): entry is SubmittedEntry => entry.submission !== null);
}

export function isUngraded({ submission }: SubmittedEntry): boolean {
  return submission.status === "submitted";
}

/** Searches after `index` and then from the start, so that skipped submissions come last. */
export function findNextUngraded(
  entries: SubmittedEntry[],
  index: number,
): SubmittedEntry | undefined {
  return [...entries.slice(index + 1), ...entries.slice(0, index)].find(isUngraded);
}
