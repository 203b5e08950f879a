import type { ReactElement } from "react";

import type { Assignment } from "@/api/schema";
import { Badge } from "@/components/Badge";
import { Text } from "@/components/Text";
import { useNow } from "@/time/hooks";

import {
  formatDue,
  formatInlineInstant,
  formatMaxMarks,
  formatScore,
} from "../model/assignmentLabels";
import { getStudentStatus } from "../model/status";
import { AssignmentCard } from "./AssignmentCard";
import { LateBadge } from "./LateBadge";
import { UnsentWorkBadge } from "./UnsentWorkBadge";

export function StudentAssignmentCard({ assignment }: { assignment: Assignment }): ReactElement {
  const now = useNow();
  const { id, dueAt, maxMarks, submission } = assignment;
  const status = getStudentStatus(assignment, now.instant);
  const marks = submission?.marks ?? null;
  const timing = submission
    ? `Submitted ${formatInlineInstant(submission.submittedAt, now)}`
    : formatDue(dueAt, now);
  return (
    <AssignmentCard
      assignment={assignment}
      caption={marks === null ? `${timing} · ${formatMaxMarks(maxMarks)}` : timing}
      badges={
        <>
          <UnsentWorkBadge assignmentId={id} />
          {submission?.late && <LateBadge />}
          {status === "overdue" && <Badge label="Overdue" tint="danger" icon="alert-circle" />}
          {status === "submitted" && <Badge label="Submitted" icon="checkmark-circle" />}
          {marks !== null && <Badge label={formatScore(marks, maxMarks)} variant="solid" />}
        </>
      }
    >
      {submission?.feedback ? (
        <Text variant="caption" numberOfLines={2}>
          “{submission.feedback}”
        </Text>
      ) : null}
    </AssignmentCard>
  );
}
