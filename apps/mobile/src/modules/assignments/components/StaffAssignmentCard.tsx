import type { ReactElement } from "react";

import type { Assignment, GradingProgress } from "@/api/schema";
import { Badge } from "@/components/Badge";
import { ProgressBar } from "@/components/ProgressBar";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import type { Synced } from "@/sync/applyPreviews";
import { useNow } from "@/time/hooks";

import { formatDue, formatMaxMarks } from "../model/assignmentLabels";
import { countUngraded } from "../model/status";
import { AssignmentCard } from "./AssignmentCard";

function GradingBadge({ progress }: { progress: GradingProgress }): ReactElement | null {
  const ungradedCount = countUngraded(progress);
  if (ungradedCount > 0) return <Badge label={`${ungradedCount} to grade`} tint="warning" />;
  return progress.gradedCount > 0 ? <Badge label="All graded" icon="checkmark-circle" /> : null;
}

function SubmissionProgress({ progress }: { progress: GradingProgress }): ReactElement {
  const { studentCount, submittedCount, gradedCount } = progress;
  return (
    <Column gap="sm">
      <ProgressBar value={submittedCount / Math.max(studentCount, 1)} label="Submitted" />
      <Row justify="space-between" wrap>
        <Text variant="caption" color="secondary">
          {submittedCount} of {studentCount} submitted
        </Text>
        {gradedCount > 0 && (
          <Text variant="caption" color="secondary">
            {gradedCount} graded
          </Text>
        )}
      </Row>
    </Column>
  );
}

export function StaffAssignmentCard({
  assignment,
}: {
  assignment: Synced<Assignment>;
}): ReactElement {
  const now = useNow();
  const { dueAt, maxMarks, progress, syncState, isDeleted } = assignment;
  return (
    <AssignmentCard
      assignment={assignment}
      caption={`${formatDue(dueAt, now)} · ${formatMaxMarks(maxMarks)}`}
      badges={
        <>
          <SyncBadge state={syncState} isDeleted={isDeleted} />
          {progress && <GradingBadge progress={progress} />}
        </>
      }
    >
      {progress && <SubmissionProgress progress={progress} />}
    </AssignmentCard>
  );
}
