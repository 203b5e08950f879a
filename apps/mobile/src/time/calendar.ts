import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

const DATE_FORMAT = "YYYY-MM-DD";
const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;

/** Parses `YYYY-MM-DD` in UTC, so that the device's zone cannot affect calendar arithmetic. */
export function parseDate(date: string): Dayjs {
  return dayjs.utc(date);
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, "day").format(DATE_FORMAT);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return parseDate(to).diff(parseDate(from), "day");
}

/** 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return parseDate(date).day() || DAYS_PER_WEEK;
}

/** The Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, 1 - getWeekday(date));
}

/** Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: string): string[] {
  const monday = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(monday, index));
}

/** Converts `HH:mm` to minutes since midnight. */
export function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

/** Converts minutes since midnight to `HH:mm`, wrapping at 24 hours. */
export function fromMinutes(minutes: number): string {
  return dayjs.utc(0).add(minutes, "minute").format("HH:mm");
}
