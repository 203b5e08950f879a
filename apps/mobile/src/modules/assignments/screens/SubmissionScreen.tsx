import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AssignmentDetail } from "../components/AssignmentDetail";
import { QueryFallbackScreen } from "../components/QueryFallbackScreen";
import { useSubmission } from "../hooks/submissions";

/** The target of a grade notice, which names a submission rather than its assignment. */
export function SubmissionScreen(): ReactElement {
  const { submissionId } = useLocalSearchParams<{ submissionId: string }>();
  const query = useSubmission(submissionId);
  if (!query.data) return <QueryFallbackScreen title="Assignment" query={query} />;
  return <AssignmentDetail assignmentId={query.data.assignmentId} />;
}
