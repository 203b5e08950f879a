import type { ReactElement } from "react";

import { useCurrentUser } from "@/api/account";

import { useAssignment } from "../hooks/assignments";
import { QueryFallbackScreen } from "./QueryFallbackScreen";
import { StaffAssignmentDetail } from "./StaffAssignmentDetail";
import { StudentAssignmentDetail } from "./StudentAssignmentDetail";

export function AssignmentDetail({ assignmentId }: { assignmentId: string }): ReactElement {
  const query = useAssignment(assignmentId);
  const { role } = useCurrentUser();
  if (!query.data) return <QueryFallbackScreen title="Assignment" query={query} />;
  const Detail = role === "student" ? StudentAssignmentDetail : StaffAssignmentDetail;
  return <Detail key={assignmentId} assignment={query.data} onRefresh={query.refetch} />;
}
