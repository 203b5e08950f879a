import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Assignment, SubmissionRosterEntry } from "@/api/schema";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { Row } from "@/components/Stack";
import { formatInstant } from "@/time/format";
import { useNow } from "@/time/hooks";

import { formatScore } from "../model/assignmentLabels";
import { LateBadge } from "./LateBadge";

interface RosterRowProps {
  assignment: Assignment;
  entry: SubmissionRosterEntry;
}

export function RosterRow({ assignment, entry }: RosterRowProps): ReactElement {
  const now = useNow();
  const { studentId, name, rollNumber, submission } = entry;
  const leading = <Avatar name={name} size={36} tint={submission ? "primary" : "neutral"} />;
  if (!submission) {
    const badge = <Badge label="Not submitted" tint="neutral" />;
    return <ListRow title={name} subtitle={rollNumber} leading={leading} trailing={badge} />;
  }
  return (
    <ListRow
      title={name}
      subtitle={formatInstant(submission.submittedAt, now)}
      leading={leading}
      trailing={
        <Row gap="xs" justify="flex-end" wrap>
          {submission.late && <LateBadge />}
          {submission.marks === null ? (
            <Badge label="To grade" tint="warning" />
          ) : (
            <Badge label={formatScore(submission.marks, assignment.maxMarks)} />
          )}
        </Row>
      }
      onPress={() => router.push(`/assignments/${assignment.id}/grade?studentId=${studentId}`)}
    />
  );
}
