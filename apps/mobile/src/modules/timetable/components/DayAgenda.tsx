import { Fragment, type ReactElement } from "react";

import type { Holiday } from "@/api/schema";
import type { Action } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { joinNames } from "@/components/joinText";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { spacing } from "@/theme/tokens";
import { getWeekday } from "@/time/calendar";
import { formatDate, formatWeekday } from "@/time/format";
import { useNow } from "@/time/hooks";

import type { SyncedPeriod } from "../model/pendingPeriods";
import { getPeriodKey, hasGapBefore, isHeld, isInProgress } from "../model/periods";
import { PeriodCard, useTimeColumnWidth } from "./PeriodCard";

interface DayAgendaProps {
  date: string;
  weekPeriods: SyncedPeriod[];
  /** The holidays of the same week. */
  holidays: Map<string, Holiday[]>;
  emptyAction?: Action;
  onOpenPeriod: (period: SyncedPeriod) => void;
}

export function DayAgenda({
  date,
  weekPeriods,
  holidays,
  emptyAction,
  onOpenPeriod,
}: DayAgendaProps): ReactElement {
  const now = useNow();
  const gapInset = useTimeColumnWidth() + spacing.lg + spacing.xxs;
  const periods = weekPeriods.filter((period) => period.date === date);
  const nextPeriod = weekPeriods.find((period) => period.date > date && isHeld(period));
  const holidayEntries = [...holidays].sort(([a], [b]) => a.localeCompare(b));

  return (
    <Column gap="md">
      <HolidayRows entries={holidayEntries.filter(([holidayDate]) => holidayDate === date)} />
      {holidays.has(date) && periods.length > 0 && <SectionHeader title="Usually on this day" />}
      {periods.length === 0 && (
        <EmptyState
          icon="calendar-clear-outline"
          title={
            date === now.date
              ? "No classes today"
              : `No classes on ${formatWeekday(getWeekday(date))}`
          }
          message={
            nextPeriod
              ? `Next: ${nextPeriod.courseTitle} on ${formatDate(nextPeriod.date)} at ${nextPeriod.start}.`
              : "Swipe to see other days."
          }
          action={emptyAction}
        />
      )}
      {periods.map((period) => (
        <Fragment key={getPeriodKey(period)}>
          {hasGapBefore(period, periods) && (
            <Text variant="caption" color="secondary" style={{ paddingLeft: gapInset }}>
              Free until {period.start}
            </Text>
          )}
          <PeriodCard
            period={period}
            isNow={isInProgress(period, now)}
            onPress={() => onOpenPeriod(period)}
          />
        </Fragment>
      ))}
      <HolidayRows entries={holidayEntries.filter(([holidayDate]) => holidayDate > date)} />
    </Column>
  );
}

function HolidayRows({ entries }: { entries: [string, Holiday[]][] }): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <RowGroup>
      {entries.map(([date, holidays]) => {
        const weekday = formatWeekday(getWeekday(date));
        const isClosure = holidays.every((holiday) => holiday.type === "closure");
        return (
          <ListRow
            key={date}
            icon="sunny"
            tint="warning"
            title={isClosure ? `Closed on ${weekday}` : `${weekday} is a holiday`}
            subtitle={joinNames(holidays)}
          />
        );
      })}
    </RowGroup>
  );
}
