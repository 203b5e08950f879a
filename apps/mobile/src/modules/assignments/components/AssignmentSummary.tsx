import { type ReactElement, type ReactNode } from "react";

import type { Assignment } from "@/api/schema";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { LinkedText } from "@/modules/content/components/LinkedText";
import { useNow } from "@/time/hooks";

import { formatDue, formatMaxMarks } from "../model/assignmentLabels";
import { isPastDue } from "../model/status";

interface AssignmentSummaryProps {
  assignment: Assignment;
  badges?: ReactNode;
}

export function AssignmentSummary({ assignment, badges }: AssignmentSummaryProps): ReactElement {
  const { title, instructions, dueAt, maxMarks } = assignment;
  const now = useNow();
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <Row gap="xs" wrap>
        <Badge
          label={formatDue(dueAt, now)}
          icon="time-outline"
          tint={isPastDue(dueAt, now.instant) ? "neutral" : "primary"}
        />
        <Badge label={formatMaxMarks(maxMarks)} icon="ribbon-outline" />
        {badges}
      </Row>
      {instructions ? <LinkedText text={instructions} /> : null}
    </Card>
  );
}
