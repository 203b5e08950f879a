import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AssignmentDetail } from "../components/AssignmentDetail";

export function AssignmentScreen(): ReactElement {
  const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
  return <AssignmentDetail assignmentId={assignmentId} />;
}
