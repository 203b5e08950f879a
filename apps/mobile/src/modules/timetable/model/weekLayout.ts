import type { Period } from "@/api/schema";
import { getWeekDates, getWeekday, toMinutes } from "@/time/calendar";

export const MINUTES_PER_HOUR = 60;
const FRIDAY = 5;
const DEFAULT_FIRST_HOUR = 9;
const DEFAULT_END_HOUR = 16;

interface PositionedPeriod<Item> {
  period: Item;
  columnIndex: number;
  columnCount: number;
}

/** Monday to Friday, and each weekend day that has a class or is in `markedDates`. */
export function listGridDates(
  weekStart: string,
  periods: readonly Period[],
  markedDates: readonly string[],
): string[] {
  return getWeekDates(weekStart).filter(
    (date) =>
      getWeekday(date) <= FRIDAY ||
      markedDates.includes(date) ||
      periods.some((period) => period.date === date),
  );
}

/** The whole hours that hold all `periods`, at least 09:00 to 16:00. */
export function getHourRange(periods: readonly Period[]): { firstHour: number; endHour: number } {
  const startHours = periods.map(({ start }) => Math.floor(toMinutes(start) / MINUTES_PER_HOUR));
  const endHours = periods.map(({ end }) => Math.ceil(toMinutes(end) / MINUTES_PER_HOUR));
  return {
    firstHour: Math.min(DEFAULT_FIRST_HOUR, ...startHours),
    endHour: Math.max(DEFAULT_END_HOUR, ...endHours),
  };
}

/** Puts simultaneous periods side by side. `dayPeriods` must be ordered by start time. */
export function positionPeriods<Item extends Period>(
  dayPeriods: readonly Item[],
): PositionedPeriod<Item>[] {
  const groups: Item[][] = [];
  for (const period of dayPeriods) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(({ end }) => period.start < end)) lastGroup.push(period);
    else groups.push([period]);
  }
  return groups.flatMap(assignColumns);
}

function assignColumns<Item extends Period>(group: Item[]): PositionedPeriod<Item>[] {
  const columnEnds: string[] = [];
  const entries = group.map((period) => {
    const freeIndex = columnEnds.findIndex((end) => end <= period.start);
    const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[columnIndex] = period.end;
    return { period, columnIndex };
  });
  return entries.map((entry) => ({ ...entry, columnCount: columnEnds.length }));
}
