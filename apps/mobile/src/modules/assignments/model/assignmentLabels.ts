import { formatCount } from "@/components/formatCount";
import { formatInstant } from "@/time/format";

interface LocalNow {
  date: string;
  timeZone: string;
}

/** "10 marks" */
export function formatMaxMarks(maxMarks: number): string {
  return formatCount(maxMarks, "mark");
}

/** "7.5 / 10" */
export function formatScore(marks: number, maxMarks: number): string {
  return `${marks} / ${maxMarks}`;
}

/** `formatInstant` for use inside a sentence: "today, 23:59" or "Thu 14 Jan, 17:00". */
export function formatInlineInstant(instant: string, now: LocalNow): string {
  return formatInstant(instant, now).replace(/^(Yesterday|Today|Tomorrow)/, (day) =>
    day.toLowerCase(),
  );
}

/** "Due today, 23:59" */
export function formatDue(dueAt: string, now: LocalNow): string {
  return `Due ${formatInlineInstant(dueAt, now)}`;
}
