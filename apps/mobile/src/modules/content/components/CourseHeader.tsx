import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Course } from "@/api/schema";
import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { IconBox } from "@/components/IconBox";
import { joinDetails, joinNames } from "@/components/joinText";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useCourseColors } from "@/theme/courseColors";
import { spacing } from "@/theme/tokens";

const DESTINATIONS = [
  { label: "Assignments", icon: "document-text", segment: "assignments" },
  { label: "Marks", icon: "ribbon", segment: "marks" },
  { label: "Attendance", icon: "checkmark-done", segment: "attendance" },
] as const;

export function CourseHeader({ course }: { course: Course }): ReactElement {
  const getCourseColor = useCourseColors();
  const color = getCourseColor(course.id);
  const details: { icon: IconName; text: string }[] = [
    { icon: "person-outline", text: joinNames(course.faculty) || "No faculty yet" },
    { icon: "people-outline", text: joinNames(course.sections) || "No sections yet" },
  ];

  return (
    <>
      <Card tint={color}>
        <Column gap="xxs">
          <Text variant="captionStrong" color={color}>
            {joinDetails(course.code, course.termName)}
          </Text>
          <Text role="heading" aria-level={2} variant="title" color={color}>
            {course.title}
          </Text>
        </Column>
        {details.map(({ icon, text }) => (
          <Row key={icon}>
            <Icon name={icon} size={16} color={color} />
            <Text variant="caption" color={color}>
              {text}
            </Text>
          </Row>
        ))}
      </Card>
      <Row wrap align="stretch">
        {DESTINATIONS.map(({ label, icon, segment }) => (
          <Card
            key={segment}
            padded={false}
            accessibilityLabel={label}
            onPress={() => router.push(`/courses/${course.id}/${segment}`)}
            style={styles.destination}
          >
            <IconBox icon={icon} tint={color} />
            <Text variant="badge" align="center">
              {label}
            </Text>
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  destination: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
