import type { Holiday } from "@/api/schema";

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Groups the holidays that fall from `from` through `to`. */
export function groupHolidaysByDate(
  holidays: readonly Holiday[],
  from: string,
  to: string,
): Map<string, Holiday[]> {
  const holidaysByDate = new Map<string, Holiday[]>();
  for (const holiday of holidays.filter(({ date }) => date >= from && date <= to)) {
    holidaysByDate.set(holiday.date, [...(holidaysByDate.get(holiday.date) ?? []), holiday]);
  }
  return holidaysByDate;
}
