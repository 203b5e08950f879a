import { router } from "expo-router";
import type { ReactElement } from "react";

import { useCurrentTenant } from "@/api/account";
import { EmptyState } from "@/components/EmptyState";
import { formatCount } from "@/components/formatCount";
import { joinDetails } from "@/components/joinText";
import { AttendanceBarRow } from "@/modules/attendance/components/AttendanceBarRow";

import { ReportList } from "../components/ReportList";
import { usePagedReport, useReportCounts } from "../hooks/reportQueries";
import { useReportFilter } from "../hooks/useReportFilter";

export function ShortageScreen(): ReactElement {
  const state = useReportFilter();
  const minimum = useCurrentTenant().attendanceMinimum;
  const query = usePagedReport("/reports/shortage", state.filter);
  const countsQuery = useReportCounts("/reports/shortage", state.filter);
  const counts = countsQuery.data;
  return (
    <ReportList
      {...state}
      title={`Below ${minimum}%`}
      eyebrow={
        counts?.studentCount
          ? `${formatCount(counts.studentCount, "student")} in ${formatCount(counts.courseCount, "course")}`
          : undefined
      }
      exportPath="/reports/shortage/export"
      exportTitle="Attendance shortage"
      query={query}
      onRefresh={() => Promise.all([query.refetch(), countsQuery.refetch()])}
      items={query.data}
      getKey={(row) => `${row.studentId}/${row.courseId}`}
      renderItem={(row) => (
        <AttendanceBarRow
          title={row.name}
          caption={joinDetails(
            row.sectionName,
            row.courseTitle,
            `${row.attendedCount} of ${row.totalCount}`,
          )}
          totals={{ percentage: row.percentage, isBelowMinimum: true }}
          minimum={minimum}
          onPress={() =>
            router.push(`/students/${row.studentId}/attendance?courseId=${row.courseId}`)
          }
        />
      )}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={`Nobody is below ${minimum}%`}
          message="Students show here when they fall below the minimum in a course."
        />
      }
    />
  );
}
