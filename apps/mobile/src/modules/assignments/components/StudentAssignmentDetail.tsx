import type { ReactElement } from "react";

import type { Assignment } from "@/api/schema";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { Card } from "@/components/Card";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useDraft } from "@/sync/useDraft";
import { usePendingWrites } from "@/sync/usePendingWrites";

import { useConfirmedSubmissions } from "../hooks/submissionQueries";
import { useDiscardDraft } from "../hooks/useDiscardDraft";
import { useSubmitWork } from "../hooks/useSubmitWork";
import { getSubmissionDraftKey, SUBMISSION_RECORD_TYPE } from "../model/submissionKeys";
import { getQueuedWork } from "../model/submissionWrites";
import { toWork, type Work } from "../model/work";
import { AssignmentSummary } from "./AssignmentSummary";
import { GradeCard } from "./GradeCard";
import { QueuedSubmissionCard } from "./QueuedSubmissionCard";
import { SubmissionCard } from "./SubmissionCard";
import { SubmissionForm } from "./SubmissionForm";
import { WorkContent } from "./WorkContent";

interface StudentAssignmentDetailProps {
  assignment: Assignment;
  onRefresh(): Promise<unknown>;
}

export function StudentAssignmentDetail({
  assignment: fetchedAssignment,
  onRefresh,
}: StudentAssignmentDetailProps): ReactElement {
  const [assignment = fetchedAssignment] = useConfirmedSubmissions([fetchedAssignment]);
  const { id, courseTitle, maxMarks, submission } = assignment;
  const { draft, saveDraft } = useDraft<Work>(getSubmissionDraftKey(id));
  const discardDraft = useDiscardDraft(id);
  const submitter = useSubmitWork(assignment);
  const writes = usePendingWrites(SUBMISSION_RECORD_TYPE, id);
  const queuedWrite = writes.at(-1);
  const latestWork = queuedWrite ? getQueuedWork(queuedWrite) : submission && toWork(submission);
  const isGraded = submission?.status === "graded";

  if (!latestWork || (!isGraded && (draft || submitter.isSubmitting))) {
    return (
      <SubmissionForm
        assignment={assignment}
        submitter={submitter}
        queuedWrite={queuedWrite}
        onRefresh={onRefresh}
      />
    );
  }

  return (
    <Screen
      title="Assignment"
      eyebrow={courseTitle}
      onRefresh={onRefresh}
      footer={
        !isGraded && (
          <Button
            variant="secondary"
            icon="create-outline"
            label="Edit and resubmit"
            onPress={() => saveDraft(latestWork)}
          />
        )
      }
    >
      {submission && submission.marks !== null && (
        <GradeCard marks={submission.marks} maxMarks={maxMarks} feedback={submission.feedback} />
      )}
      <AssignmentSummary assignment={assignment} />
      {writes.map((write) => (
        <QueuedSubmissionCard key={write.id} write={write} />
      ))}
      {submission && <SubmissionCard submission={submission} />}
      {submission && !isGraded && (
        <Text variant="caption" color="secondary" align="center">
          You can replace your work until it is graded.
        </Text>
      )}
      {draft && (
        <Card>
          <Callout tone="warning" message="Your work was graded before you sent these changes." />
          <WorkContent work={draft} />
          <Button variant="ghost" label="Discard changes" onPress={() => void discardDraft()} />
        </Card>
      )}
    </Screen>
  );
}
