import type { Closure, PublicHoliday } from "@/api/schema";
import { formatCount } from "@/components/formatCount";
import type { Synced } from "@/sync/applyPreviews";
import { countDaysBetween, getWeekday } from "@/time/calendar";
import { formatDate, formatDateRange, formatWeekday } from "@/time/format";

/** A row of the Holidays screen. */
export type CalendarEntry = { key: string; date: string } & (
  | { type: "public"; record: Synced<PublicHoliday> }
  | { type: "closure"; record: Synced<Closure> }
);

/** Merges both lists in date order. A removed holiday keeps its original date. */
export function buildCalendarEntries(
  holidays: readonly Synced<PublicHoliday>[],
  closures: readonly Synced<Closure>[],
): CalendarEntry[] {
  const entries: CalendarEntry[] = [
    ...holidays.map((record) => ({
      type: "public" as const,
      key: record.originalDate,
      date: record.date ?? record.originalDate,
      record,
    })),
    ...closures.map((record) => ({
      type: "closure" as const,
      key: record.id,
      date: record.startsOn,
      record,
    })),
  ];
  return entries.sort((left, right) => left.date.localeCompare(right.date));
}

export function isRemoved(entry: CalendarEntry): boolean {
  return entry.type === "public" && entry.record.date === null;
}

export function describeEntry({ type, date, record }: CalendarEntry): string {
  const weekday = formatWeekday(getWeekday(date));
  if (type === "closure") {
    const dayCount = countDaysBetween(record.startsOn, record.endsOn) + 1;
    if (dayCount === 1) return weekday;
    return `${formatDateRange(record.startsOn, record.endsOn)} · ${formatCount(dayCount, "day")}`;
  }
  return date === record.originalDate
    ? weekday
    : `${weekday} · Moved from ${formatDate(record.originalDate)}`;
}
