import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { formatCount } from "@/components/formatCount";
import { joinDetails } from "@/components/joinText";
import { ListRow } from "@/components/ListRow";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { formatPercentage } from "@/modules/attendance/model/percentage";

import { ReportList } from "../components/ReportList";
import { useReport } from "../hooks/reportQueries";
import { useReportFilter } from "../hooks/useReportFilter";

export function MarksReportScreen(): ReactElement {
  const state = useReportFilter();
  const query = useReport("/reports/marks", state.filter);
  return (
    <ReportList
      {...state}
      title="Marks by course"
      eyebrow="Average of graded work"
      exportPath="/reports/marks/export"
      query={query}
      items={query.data?.items}
      getKey={(course) => course.courseId}
      renderItem={(course) => (
        <ListRow
          title={course.courseTitle}
          value={formatPercentage(course.percentage)}
          onPress={() => router.push(`/courses/${course.courseId}/marks`)}
        >
          <ProgressBar label={course.courseTitle} value={(course.percentage ?? 0) / 100} />
          <Text variant="caption" color="secondary">
            {joinDetails(
              course.courseCode,
              formatCount(course.assignmentCount, "assignment"),
              `${course.gradedCount} of ${course.submittedCount} graded`,
            )}
          </Text>
        </ListRow>
      )}
      empty={
        <EmptyState
          icon="ribbon-outline"
          title="No marks to show"
          message="A course shows here once it has an assignment. You can also try other filters."
        />
      }
    />
  );
}
