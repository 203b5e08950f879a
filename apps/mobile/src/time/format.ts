import { countDaysBetween, parseDate } from "./calendar";
import { toLocalDateTime } from "./zone";

const REFERENCE_SUNDAY = "2023-12-31";
const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: "Yesterday",
  0: "Today",
  1: "Tomorrow",
};

/** "Mon 11 Jan" */
export function formatDate(date: string): string {
  return parseDate(date).format("ddd D MMM");
}

/** "Monday, 11 January" */
export function formatLongDate(date: string): string {
  return parseDate(date).format("dddd, D MMMM");
}

/** "11 Jan 2027" */
export function formatDateWithYear(date: string): string {
  return parseDate(date).format("D MMM YYYY");
}

/** "January 2027" */
export function formatMonth(date: string): string {
  return parseDate(date).format("MMMM YYYY");
}

/** "Monday" for `day` 1. */
export function formatWeekday(day: number): string {
  return parseDate(REFERENCE_SUNDAY).add(day, "day").format("dddd");
}

/** "Mon" for `day` 1. */
export function formatShortWeekday(day: number): string {
  return parseDate(REFERENCE_SUNDAY).add(day, "day").format("ddd");
}

/** "11–17 Jan", "25 Jan – 7 Feb" or "28 Dec 2026 – 3 Jan 2027" */
export function formatDateRange(from: string, to: string): string {
  const start = parseDate(from);
  const end = parseDate(to);
  if (from === to) return end.format("D MMM");
  if (start.isSame(end, "month")) return `${start.format("D")}–${end.format("D MMM")}`;
  if (start.isSame(end, "year")) return `${start.format("D MMM")} – ${end.format("D MMM")}`;
  return `${formatDateWithYear(from)} – ${formatDateWithYear(to)}`;
}

/** "Today", "Tomorrow", "Yesterday", "Mon 11 Jan", or "11 Jan 2026" in another year. */
export function formatRelativeDate(date: string, today: string): string {
  const relativeName = RELATIVE_DAY_NAMES[countDaysBetween(today, date)];
  if (relativeName) return relativeName;
  const isCurrentYear = parseDate(date).isSame(parseDate(today), "year");
  return isCurrentYear ? formatDate(date) : formatDateWithYear(date);
}

/** "Today, 23:59" or "Thu 14 Jan, 17:00" */
export function formatInstant(
  instant: Date | string,
  now: { date: string; timeZone: string },
): string {
  const { date, time } = toLocalDateTime(instant, now.timeZone);
  return `${formatRelativeDate(date, now.date)}, ${time}`;
}

/** "07:42" */
export function formatTime(instant: Date | string, timeZone: string): string {
  return toLocalDateTime(instant, timeZone).time;
}

/** "09:00–10:00" */
export function formatTimeRange(start: string, end: string): string {
  return `${start}–${end}`;
}

/** "America/New York" */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll("_", " ");
}
