import type { Term } from "@/api/schema";
import { countDaysBetween } from "@/time/calendar";
import { formatDateWithYear } from "@/time/format";

/** "4 Jan 2027 – 28 May 2027" */
export function formatTermDates({ startsOn, endsOn }: Pick<Term, "startsOn" | "endsOn">): string {
  return `${formatDateWithYear(startsOn)} – ${formatDateWithYear(endsOn)}`;
}

/** The week of the term that `today` is in, counted from its first day. */
export function getTermProgress(
  { startsOn, endsOn }: Pick<Term, "startsOn" | "endsOn">,
  today: string,
): { week: number; weekCount: number } {
  const getWeek = (date: string): number => Math.floor(countDaysBetween(startsOn, date) / 7) + 1;
  return { week: getWeek(today), weekCount: getWeek(endsOn) };
}
