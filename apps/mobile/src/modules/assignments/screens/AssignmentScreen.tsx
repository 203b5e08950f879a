import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useCurrentUser } from "@/api/account";
import { QueryFallbackScreen } from "@/components/QueryFallbackScreen";

import { StaffAssignmentDetail } from "../components/StaffAssignmentDetail";
import { StudentAssignmentDetail } from "../components/StudentAssignmentDetail";
import { useAssignment } from "../hooks/assignmentQueries";

export function AssignmentScreen(): ReactElement {
  const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
  const query = useAssignment(assignmentId);
  const { role } = useCurrentUser();
  if (!query.data) return <QueryFallbackScreen title="Assignment" query={query} />;
  const Detail = role === "student" ? StudentAssignmentDetail : StaffAssignmentDetail;
  return <Detail key={assignmentId} assignment={query.data} onRefresh={query.refetch} />;
}
