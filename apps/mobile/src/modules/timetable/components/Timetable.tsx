import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useApi } from "@/api/account";
import { IconButton } from "@/components/IconButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SkeletonCards } from "@/components/Skeleton";
import { Row } from "@/components/Stack";
import { useHolidays } from "@/modules/holidays/hooks/holidayQueries";
import { CourseColorProvider } from "@/theme/courseColors";
import { spacing } from "@/theme/tokens";
import { addDays, getWeekDates, getWeekStart } from "@/time/calendar";
import { formatDateRange } from "@/time/format";
import { useToday } from "@/time/hooks";

import { prefetchWeek, useWeekPeriods } from "../hooks/periodQueries";
import { useDateParam } from "../hooks/useDateParam";
import type { SyncedPeriod } from "../model/pendingPeriods";
import type { TimetableScope } from "../model/scope";
import { listGridDates } from "../model/weekLayout";
import { DateStrip } from "./DateStrip";
import { DayAgenda } from "./DayAgenda";
import { PeriodSheets } from "./PeriodSheets";
import { SwipeArea } from "./SwipeArea";
import { TodayButton } from "./TodayButton";
import { WeekNavigation } from "./WeekNavigation";
import { HOUR_LABEL_WIDTH, WeekView } from "./WeekView";

const VIEW_OPTIONS = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
] as const;

interface TimetableProps {
  /** An admin's choice of timetable. Without it, the signed-in user's own. */
  scope?: TimetableScope;
  scopePicker?: ReactNode;
}

export function Timetable({ scope, scopePicker }: TimetableProps): ReactElement {
  const api = useApi();
  const queryClient = useQueryClient();
  const today = useToday();
  const date = useDateParam();
  const [view, setView] = useState<"day" | "week">("day");
  const [openPeriod, setOpenPeriod] = useState<SyncedPeriod>();

  const weekStart = getWeekStart(date);
  const weekEnd = addDays(weekStart, 6);
  const isCurrentWeek = weekStart === getWeekStart(today);
  const query = useWeekPeriods(weekStart, scope);
  const holidays = useHolidays(weekStart, weekEnd);
  const periods = useMemo(() => query.data ?? [], [query.data]);
  const courseIds = useMemo(() => [...new Set(periods.map(({ courseId }) => courseId))], [periods]);
  const gridDates = listGridDates(weekStart, periods, [...holidays.keys()]);

  useEffect(() => {
    for (const dayCount of [-7, 7])
      void prefetchWeek(queryClient, api, addDays(weekStart, dayCount), scope);
  }, [api, queryClient, scope, weekStart]);

  // Today is stored as no date, so that the screen moves on at midnight.
  const setDate = (value: string): void =>
    router.setParams({ date: value === today ? undefined : value });
  const addSlot = (): void => router.push({ pathname: "/slots/new", params: { ...scope, date } });

  function showDay(value: string): void {
    setDate(value);
    setView("day");
  }

  const content =
    view === "day" ? (
      <DayAgenda
        date={date}
        weekPeriods={periods}
        holidays={holidays}
        emptyAction={scope && { label: "Add a slot", icon: "add", onPress: addSlot }}
        onOpenPeriod={setOpenPeriod}
      />
    ) : (
      <WeekView
        dates={gridDates}
        periods={periods}
        holidays={holidays}
        onOpenPeriod={setOpenPeriod}
        onOpenDate={showDay}
      />
    );

  return (
    <View style={styles.container}>
      <Screen
        variant="tab"
        title="Timetable"
        eyebrow={formatDateRange(weekStart, weekEnd)}
        actions={
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={setView}
            style={styles.viewControl}
          />
        }
        toolbar={
          <>
            {scope && (
              <Row>
                {scopePicker}
                <IconButton variant="primary" icon="add" label="Add slot" onPress={addSlot} />
              </Row>
            )}
            <SwipeArea onSwipe={(direction) => setDate(addDays(date, 7 * direction))}>
              {view === "day" ? (
                <DateStrip
                  dates={getWeekDates(date)}
                  selectedDate={date}
                  onSelect={setDate}
                  holidays={holidays}
                  periods={periods}
                />
              ) : (
                <DateStrip
                  dates={gridDates}
                  selectedDate={today}
                  onSelect={showDay}
                  holidays={holidays}
                  style={styles.gridHeader}
                />
              )}
            </SwipeArea>
          </>
        }
        onRefresh={query.refetch}
      >
        <SwipeArea
          style={styles.content}
          onSwipe={(direction) =>
            setDate(addDays(date, view === "day" ? direction : 7 * direction))
          }
        >
          <QueryView
            query={query}
            skeleton={
              view === "day" ? (
                <SkeletonCards count={4} height={90} />
              ) : (
                <SkeletonCards count={1} height={476} />
              )
            }
          >
            {() =>
              scope ? (
                <CourseColorProvider courseIds={courseIds}>{content}</CourseColorProvider>
              ) : (
                content
              )
            }
          </QueryView>
        </SwipeArea>
        <WeekNavigation date={date} onChange={setDate} />
        {!isCurrentWeek && <View style={styles.todayClearance} />}
      </Screen>
      {!isCurrentWeek && <TodayButton onPress={() => setDate(today)} />}
      {openPeriod && (
        <PeriodSheets
          period={openPeriod}
          onShowDate={setDate}
          onClose={() => setOpenPeriod(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  viewControl: { width: 140 },
  gridHeader: { paddingLeft: HOUR_LABEL_WIDTH },
  content: { flexGrow: 1 },
  todayClearance: { height: spacing.xxl },
});
