import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { HistoryButton } from "@/modules/reports/components/HistoryButton";
import { formatDate, formatMonth } from "@/time/format";

import { useAttendanceRecords, useAttendanceSummary } from "../hooks/summaryQueries";
import { describeMargin, describeTotals, getAttendanceTone } from "../model/percentage";
import { getSheetHref } from "../model/sheetKey";
import { StatusBadge } from "./StatusBadge";
import { TotalsCard } from "./TotalsCard";

interface StudentCourseAttendanceProps {
  courseId: string;
  /** Given by staff, who can open each date's sheet. Omitted for the signed-in student. */
  studentId?: string;
}

/** One student's dates and statuses in one course. */
export function StudentCourseAttendance({
  courseId,
  studentId,
}: StudentCourseAttendanceProps): ReactElement {
  const summaryQuery = useAttendanceSummary(studentId);
  const recordsQuery = useAttendanceRecords({ studentId, courseId });
  const summary = summaryQuery.data;
  const course = summary?.items.find((item) => item.courseId === courseId);
  const margin = summary && course?.totalCount ? describeMargin(course, summary.minimum) : null;

  return (
    <ListScreen
      title={studentId && summary ? summary.studentName : "Attendance"}
      eyebrow={course?.courseTitle}
      actions={studentId && <HistoryButton studentId={studentId} courseId={courseId} />}
      query={recordsQuery}
      onRefresh={() => Promise.all([summaryQuery.refetch(), recordsQuery.refetch()])}
      listHeader={
        summary &&
        course && (
          <TotalsCard
            totals={course}
            title={describeTotals(course)}
            caption={`Your college asks for ${summary.minimum}%`}
            badge={margin ? { label: margin, tone: getAttendanceTone(course) } : undefined}
          />
        )
      }
      items={recordsQuery.data}
      getKey={(record) => record.id}
      getSectionTitle={(record) => formatMonth(record.date)}
      renderItem={({ date, note, status, sectionId }) => (
        <ListRow
          title={formatDate(date)}
          subtitle={note}
          trailing={<StatusBadge status={status} />}
          showChevron={studentId !== undefined}
          onPress={
            studentId
              ? () => router.push(getSheetHref({ courseId, sectionIds: [sectionId], date }))
              : undefined
          }
        />
      )}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title="No attendance yet"
          message="Dates show here once a class is marked."
        />
      }
    />
  );
}
