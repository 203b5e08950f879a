import type { Term } from "@/api/schema";
import { formatDateWithYear } from "@/time/format";

/** "4 Jan 2027 – 28 May 2027" */
export function formatTermDates({ startsOn, endsOn }: Pick<Term, "startsOn" | "endsOn">): string {
  return `${formatDateWithYear(startsOn)} – ${formatDateWithYear(endsOn)}`;
}
