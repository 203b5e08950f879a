import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { useCurrentUser } from "@/api/account";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { RowGroup } from "@/components/RowGroup";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { formatMonth } from "@/time/format";
import { useToday } from "@/time/hooks";

import { CalendarEntryRow } from "../components/CalendarEntryRow";
import { ClosureSheet } from "../components/ClosureSheet";
import { HolidaySheet } from "../components/HolidaySheet";
import { useHolidayCalendar } from "../hooks/holidayQueries";
import { useCalendarEntries } from "../hooks/useCalendarEntries";
import { isRemoved, type CalendarEntry } from "../model/calendarEntries";
import { getYear } from "../model/holidayDates";

type OpenSheet = CalendarEntry | { type: "closure"; record?: undefined };

/** Everyone reads the holidays here; admins also change them. */
export function HolidaysScreen(): ReactElement {
  const isAdmin = useCurrentUser().role === "admin";
  const currentYear = getYear(useToday());
  const [year, setYear] = useState(currentYear);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const query = useHolidayCalendar(year);
  const entries = useCalendarEntries(query.data, year).filter(
    (entry) => isAdmin || !isRemoved(entry),
  );

  const yearOptions = [currentYear - 1, currentYear, currentYear + 1].map((value) => ({
    value,
    label: String(value),
  }));
  const addClosure = (): void => setSheet({ type: "closure" });
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <ListScreen
        title="Holidays"
        actions={
          isAdmin && (
            <IconButton icon="add" label="Add closure" variant="primary" onPress={addClosure} />
          )
        }
        toolbar={
          <SegmentedControl label="Year" options={yearOptions} value={year} onChange={setYear} />
        }
        query={query}
        items={entries}
        getKey={(entry) => entry.key}
        getSectionTitle={(entry) => formatMonth(entry.date)}
        renderItem={(entry) => (
          <CalendarEntryRow entry={entry} onPress={isAdmin ? () => setSheet(entry) : undefined} />
        )}
        empty={
          <EmptyState
            icon="sunny-outline"
            title={`No holidays in ${year}`}
            message="Public holidays and the days the institution is closed appear here."
            action={
              isAdmin ? { label: "Add a closure", icon: "add", onPress: addClosure } : undefined
            }
          />
        }
        listFooter={
          query.data && (
            <>
              {isAdmin && (
                <RowGroup>
                  <ListRow
                    icon="location"
                    title="Holiday region"
                    subtitle="Choose your state or region to include its holidays"
                    onPress={() => router.push("/settings")}
                  />
                </RowGroup>
              )}
              <Text variant="caption" color="secondary" align="center">
                Public holidays come from the open-source Vacanza holidays project.
              </Text>
            </>
          )
        }
      />
      {sheet?.type === "closure" && <ClosureSheet closure={sheet.record} onClose={closeSheet} />}
      {sheet?.type === "public" && <HolidaySheet holiday={sheet.record} onClose={closeSheet} />}
    </>
  );
}
