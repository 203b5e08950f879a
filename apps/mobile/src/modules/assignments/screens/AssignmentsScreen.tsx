import type { ReactElement } from "react";

import { useCurrentUser } from "@/api/account";

import { StaffAssignmentList } from "../components/StaffAssignmentList";
import { StudentAssignmentList } from "../components/StudentAssignmentList";

export function AssignmentsScreen(): ReactElement {
  const List = useCurrentUser().role === "student" ? StudentAssignmentList : StaffAssignmentList;
  return <List variant="tab" title="Assignments" />;
}
