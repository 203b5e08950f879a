import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import type { Assignment } from "@/api/schema";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useCourseColors } from "@/theme/courseColors";

interface AssignmentCardProps {
  assignment: Assignment;
  caption: string;
  badges: ReactNode;
  children?: ReactNode;
}

export function AssignmentCard({
  assignment: { id, courseId, courseCode, title },
  caption,
  badges,
  children,
}: AssignmentCardProps): ReactElement {
  const getCourseColor = useCourseColors();
  return (
    <Card onPress={() => router.push(`/assignments/${id}`)}>
      <Row justify="space-between" wrap>
        <Badge label={courseCode} tint={getCourseColor(courseId)} />
        <Row gap="xs" wrap>
          {badges}
        </Row>
      </Row>
      <Column gap="xs">
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
