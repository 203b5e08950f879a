import dayjs, { type Dayjs } from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE_FORMAT = "YYYY-MM-DD";

/** Dates relative to today in a tenant's time zone. A `dayOffset` of -1 is yesterday. */
export interface Calendar {
  /** Returns `YYYY-MM-DD`. */
  getDate: (dayOffset?: number) => string;
  /** Returns 1 for Monday to 7 for Sunday. */
  getWeekday: (dayOffset?: number) => number;
  /** Returns the RFC 3339 instant of the local `time` (`HH:mm`) on that day. */
  getInstant: (dayOffset: number, time: string) => string;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, "day").format(DATE_FORMAT);
}

export function createCalendar(timeZone: string): Calendar {
  const today = dayjs.utc(dayjs().tz(timeZone).format(DATE_FORMAT));
  const getDay = (dayOffset = 0): Dayjs => today.add(dayOffset, "day");
  const getDate = (dayOffset?: number): string => getDay(dayOffset).format(DATE_FORMAT);
  return {
    getDate,
    getWeekday: (dayOffset) => getDay(dayOffset).day() || 7,
    getInstant: (dayOffset, time) =>
      dayjs.tz(`${getDate(dayOffset)} ${time}`, timeZone).toISOString(),
  };
}
