import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Course } from "@/api/schema";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useCourseColors } from "@/theme/courseColors";
import type { ColorPair } from "@/theme/palette";
import { spacing } from "@/theme/tokens";

import { formatLinkNames } from "../model/courseLabels";

interface CourseDetailProps {
  icon: IconName;
  text: string;
  color: ColorPair;
}

function CourseDetail({ icon, text, color }: CourseDetailProps): ReactElement | null {
  if (!text) return null;
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} numberOfLines={1} style={styles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

export function CourseCard({ course }: { course: Course }): ReactElement {
  const color = useCourseColors()(course.id);
  return (
    <Card tint={color} onPress={() => router.push(`/courses/${course.id}`)}>
      <Row gap="md">
        <Column flex gap="sm">
          <Badge label={course.code} tint={color} variant="solid" />
          <Text variant="section" color={color} numberOfLines={3}>
            {course.title}
          </Text>
          <Row wrap style={styles.details}>
            <CourseDetail
              icon="person-outline"
              text={formatLinkNames(course.faculty)}
              color={color}
            />
            <CourseDetail
              icon="people-outline"
              text={formatLinkNames(course.sections)}
              color={color}
            />
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} color={color} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: spacing.md, rowGap: spacing.xs },
  shrink: { flexShrink: 1 },
});
