import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { useCurrentTenant } from "@/api/account";
import type { AttendanceGroup } from "@/api/schema";
import { EmptyState } from "@/components/EmptyState";
import { joinDetails } from "@/components/joinText";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SkeletonCards, SkeletonRows } from "@/components/Skeleton";
import { StatTiles } from "@/components/Stats";
import { AttendanceBarRow } from "@/modules/attendance/components/AttendanceBarRow";
import { TotalsCard } from "@/modules/attendance/components/TotalsCard";

import { useReport, useReportCounts } from "../hooks/reportQueries";
import { useReportFilter } from "../hooks/useReportFilter";
import { getCourseHref, getReportHref } from "../model/reportFilter";
import { describeReportTotals, formatSheetCount } from "../model/reportLabels";
import { ReportList } from "./ReportList";
import { ReportShortcuts } from "./ReportShortcuts";
import { TrendCard } from "./TrendCard";

type Grouping = "sections" | "courses";

const GROUPINGS = [
  { value: "sections", label: "By section" },
  { value: "courses", label: "By course" },
] as const;

export function Overview({ variant }: { variant: "tab" | "stack" }): ReactElement {
  const state = useReportFilter();
  const { filter } = state;
  const minimum = useCurrentTenant().attendanceMinimum;
  const query = useReport("/reports/attendance", filter);
  const shortageQuery = useReportCounts("/reports/shortage", filter);
  const unmarkedQuery = useReportCounts("/reports/unmarked", filter);
  const [chosenGrouping, setChosenGrouping] = useState<Grouping>();
  const grouping = chosenGrouping ?? (filter.sectionId ? "courses" : "sections");
  const report = query.data;
  const hasAttendance = Boolean(report?.overall.totalCount);
  const shortageCount = shortageQuery.data?.studentCount;
  const unmarkedCount = unmarkedQuery.data?.classCount;

  function openGroup({ id }: AttendanceGroup): void {
    const { courseId, ...rest } = {
      ...filter,
      [grouping === "courses" ? "courseId" : "sectionId"]: id,
    };
    router.push(courseId ? getCourseHref({ ...rest, courseId }) : getReportHref("overview", rest));
  }

  return (
    <ReportList
      {...state}
      variant={variant}
      title="Reports"
      exportPath="/reports/attendance/export"
      exportTitle="Attendance"
      query={query}
      onRefresh={() =>
        Promise.all([query, shortageQuery, unmarkedQuery].map((each) => each.refetch()))
      }
      skeleton={
        <>
          <SkeletonCards count={2} height={136} />
          <SkeletonRows />
        </>
      }
      listHeader={
        report && (
          <>
            {hasAttendance && (
              <TotalsCard
                totals={report.overall}
                title={`${formatSheetCount(report.overall)} marked`}
                caption={describeReportTotals(report.overall)}
              />
            )}
            <StatTiles
              stats={[
                {
                  label: `${shortageCount === 1 ? "Student" : "Students"} below ${minimum}%`,
                  value: shortageCount ?? "—",
                  tone: shortageCount ? "warning" : "neutral",
                  onPress: () => router.push(getReportHref("shortage", filter)),
                },
                {
                  label: `${unmarkedCount === 1 ? "Class" : "Classes"} not marked`,
                  value: unmarkedCount ?? "—",
                  tone: unmarkedCount ? "danger" : "neutral",
                  onPress: () => router.push(getReportHref("unmarked", filter)),
                },
              ]}
            />
            <TrendCard report={report} minimum={minimum} />
            <ReportShortcuts filter={filter} />
            {hasAttendance && (
              <SegmentedControl
                label="Group attendance"
                options={GROUPINGS}
                value={grouping}
                onChange={setChosenGrouping}
              />
            )}
          </>
        )
      }
      items={report?.[grouping]}
      getKey={(group) => group.id}
      renderItem={(group) => (
        <AttendanceBarRow
          title={group.name}
          caption={joinDetails(group.code, formatSheetCount(group), describeReportTotals(group))}
          totals={group}
          minimum={minimum}
          onPress={() => openGroup(group)}
        />
      )}
      empty={
        <EmptyState
          icon="bar-chart-outline"
          title="No attendance to show"
          message="It shows here once a class is marked. You can also try other filters."
        />
      }
    />
  );
}
