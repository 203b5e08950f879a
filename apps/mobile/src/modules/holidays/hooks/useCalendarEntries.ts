import type { HolidayCalendar } from "@/api/schema";
import { useSyncedList } from "@/sync/usePendingWrites";

import { buildCalendarEntries, type CalendarEntry } from "../model/calendarEntries";
import { getYear } from "../model/holidayDates";

/** The entries of `calendar`, which covers `year`, with queued changes applied. */
export function useCalendarEntries(
  calendar: HolidayCalendar | undefined,
  year: number,
): CalendarEntry[] {
  const holidays = useSyncedList(
    "holiday",
    calendar?.publicHolidays.map((holiday) => ({ ...holiday, id: holiday.originalDate })),
  );
  const closures = useSyncedList(
    "closure",
    calendar?.closures,
    ({ startsOn, endsOn }) => getYear(startsOn) <= year && year <= getYear(endsOn),
  );
  return buildCalendarEntries(holidays ?? [], closures ?? []);
}
