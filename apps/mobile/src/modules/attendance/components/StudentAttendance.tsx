import { type Href, router } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import type { AttendanceSummary, CourseAttendance } from "@/api/schema";
import { EmptyState } from "@/components/EmptyState";
import { joinDetails } from "@/components/joinText";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { SkeletonCards, SkeletonRows } from "@/components/Skeleton";
import { HistoryButton } from "@/modules/reports/components/HistoryButton";
import { formatRelativeDate } from "@/time/format";
import { useToday } from "@/time/hooks";

import { useAttendanceRecords, useAttendanceSummary } from "../hooks/summaryQueries";
import { describeCourseAttendance, describeStanding, describeTotals } from "../model/percentage";
import { AttendanceBarRow } from "./AttendanceBarRow";
import { StatusBadge } from "./StatusBadge";
import { TotalsCard } from "./TotalsCard";

interface StudentAttendanceProps {
  /** Omitted for the signed-in student. */
  studentId?: string;
  getCourseHref: (courseId: string) => Href;
  /** Shown between the courses and the recent classes. */
  extraContent?: ReactNode;
}

interface CourseListProps extends Pick<StudentAttendanceProps, "getCourseHref"> {
  summary: AttendanceSummary;
}

function CourseList({ summary: { items, minimum }, getCourseHref }: CourseListProps): ReactElement {
  const currentCourses = items
    .filter((course) => course.isCurrent)
    .sort(
      (left, right) =>
        (left.percentage ?? Number.MAX_VALUE) - (right.percentage ?? Number.MAX_VALUE),
    );
  const pastCourses = items.filter((course) => !course.isCurrent);
  const renderCourse = (course: CourseAttendance): ReactElement => (
    <AttendanceBarRow
      key={course.courseId}
      title={course.courseTitle}
      caption={describeCourseAttendance(course, minimum)}
      totals={course}
      minimum={minimum}
      onPress={() => router.push(getCourseHref(course.courseId))}
    />
  );
  return (
    <>
      {currentCourses.length > 0 && <RowGroup>{currentCourses.map(renderCourse)}</RowGroup>}
      {pastCourses.length > 0 && (
        <>
          <SectionHeader title="Past courses" />
          <RowGroup>{pastCourses.map(renderCourse)}</RowGroup>
        </>
      )}
    </>
  );
}

export function StudentAttendance({
  studentId,
  getCourseHref,
  extraContent,
}: StudentAttendanceProps): ReactElement {
  const today = useToday();
  const summaryQuery = useAttendanceSummary(studentId);
  const recordsQuery = useAttendanceRecords({ studentId });
  const summary = summaryQuery.data;

  return (
    <ListScreen
      title={studentId && summary ? summary.studentName : "Attendance"}
      eyebrow={(studentId && summary?.rollNumber) || undefined}
      actions={studentId && <HistoryButton studentId={studentId} />}
      query={summary ? recordsQuery : summaryQuery}
      onRefresh={() => Promise.all([summaryQuery.refetch(), recordsQuery.refetch()])}
      skeleton={
        <>
          {!summary && <SkeletonCards count={1} height={136} />}
          <SkeletonRows />
        </>
      }
      listHeader={
        summary && (
          <>
            {summary.items.some((course) => course.isCurrent) && (
              <TotalsCard
                totals={summary.overall}
                title={describeTotals(summary.overall)}
                caption={`Your college asks for ${summary.minimum}%`}
                badge={describeStanding(summary)}
              />
            )}
            <CourseList summary={summary} getCourseHref={getCourseHref} />
            {extraContent}
          </>
        )
      }
      items={summary && recordsQuery.data}
      getKey={(record) => record.id}
      getSectionTitle={() => "Recent"}
      renderItem={({ courseTitle, date, note, status }) => (
        <ListRow
          title={courseTitle}
          subtitle={joinDetails(formatRelativeDate(date, today), note)}
          trailing={<StatusBadge status={status} />}
        />
      )}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title="No attendance yet"
          message="It shows here once a class is marked."
        />
      }
    />
  );
}
