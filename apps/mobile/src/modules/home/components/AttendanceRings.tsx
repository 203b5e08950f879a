import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import type { CourseAttendance } from "@/api/schema";
import { Card } from "@/components/Card";
import { ProgressRing } from "@/components/ProgressRing";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { formatPercentage, getAttendanceTone } from "@/modules/attendance/model/percentage";
import { spacing } from "@/theme/tokens";

const MIN_FOUR_COLUMN_WIDTH = 360;

export function AttendanceRings({
  courses,
}: {
  courses: readonly CourseAttendance[];
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fitsFourColumns = width / fontScale >= MIN_FOUR_COLUMN_WIDTH;
  // Three columns also avoid a mostly empty last row for 5, 6 or 9 courses.
  const columnCount =
    fitsFourColumns && [0, 3].includes(courses.length % 4) && courses.length > 3 ? 4 : 3;

  return (
    <Card padded={false}>
      <Row wrap gap="none" style={styles.grid}>
        {courses.map((course) => {
          const percentage = formatPercentage(course.percentage);
          const label = `${course.courseTitle}, ${percentage}${course.isBelowMinimum ? ", below the minimum" : ""}`;
          return (
            <Touchable
              key={course.courseId}
              role="button"
              aria-label={label}
              feedback="scale"
              onPress={() => router.push(`/courses/${course.courseId}/attendance`)}
              style={[styles.cell, { width: `${100 / columnCount}%` }]}
            >
              <ProgressRing
                label={label}
                text={percentage}
                value={course.percentage === null ? null : course.percentage / 100}
                tone={getAttendanceTone(course)}
              />
              <Text
                variant="caption"
                color={course.isBelowMinimum ? "warning" : "secondary"}
                numberOfLines={1}
              >
                {course.isBelowMinimum ? `↓ ${course.courseCode}` : course.courseCode}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacing.sm },
  cell: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.sm },
});
