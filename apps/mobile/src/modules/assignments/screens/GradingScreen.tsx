import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { QueryFallbackScreen } from "@/components/QueryFallbackScreen";

import { GradingFlow } from "../components/GradingFlow";
import { useAssignment } from "../hooks/assignmentQueries";
import { useRoster } from "../hooks/submissionQueries";
import { listSubmittedEntries } from "../model/roster";

const TITLE = "Grading";

export function GradingScreen(): ReactElement {
  const { assignmentId, studentId } = useLocalSearchParams<{
    assignmentId: string;
    studentId?: string;
  }>();
  const assignment = useAssignment(assignmentId);
  const roster = useRoster(assignmentId);
  // The flow keeps the version that it first shows, so a stale roster is refetched before it starts.
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && !roster.isFetching) setHasSettled(true);

  if (!assignment.data) return <QueryFallbackScreen title={TITLE} query={assignment} />;
  if (!roster.data || !hasSettled) return <QueryFallbackScreen title={TITLE} query={roster} />;
  return (
    <GradingFlow
      assignment={assignment.data}
      entries={listSubmittedEntries(roster.data)}
      initialStudentId={studentId}
    />
  );
}
