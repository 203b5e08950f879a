import { fromMinutes, toMinutes } from "@/time/calendar";

const LAST_TIME = "23:59";

export interface TimeRange {
  start: string;
  end: string;
}

/** The end time that keeps the length of `range` when it starts at `start`, within the same day. */
export function shiftEndTime(range: TimeRange, start: string): string {
  if (range.end <= range.start) return range.end;
  const endMinutes = toMinutes(start) + toMinutes(range.end) - toMinutes(range.start);
  return fromMinutes(Math.min(endMinutes, toMinutes(LAST_TIME)));
}
