import type { Period } from "@/api/schema";
import { isHeld } from "@/modules/timetable/model/periods";
import { toMinutes } from "@/time/calendar";

const MINUTES_PER_HOUR = 60;

/** The class in progress at `time`, or else the next one of the day. */
export function findFeaturedPeriod(periods: readonly Period[], time: string): Period | undefined {
  return periods.find((period) => isHeld(period) && time < period.end);
}

/** "Now · ends in 19 min", "Next · in 40 min", or "Next" for a class over an hour away. */
export function formatCountdown(
  { start, end }: Pick<Period, "start" | "end">,
  time: string,
): string {
  const hasStarted = start <= time;
  const remainingMinutes = toMinutes(hasStarted ? end : start) - toMinutes(time);
  if (remainingMinutes > MINUTES_PER_HOUR) return hasStarted ? "Now" : "Next";
  return hasStarted ? `Now · ends in ${remainingMinutes} min` : `Next · in ${remainingMinutes} min`;
}

/** From 0 at the start of the class to 1 at its end. */
export function getElapsedFraction(
  { start, end }: Pick<Period, "start" | "end">,
  time: string,
): number {
  return (toMinutes(time) - toMinutes(start)) / (toMinutes(end) - toMinutes(start));
}
