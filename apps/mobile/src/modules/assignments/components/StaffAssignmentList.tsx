import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ListScreen } from "@/components/ListScreen";
import type { ScreenHeaderProps } from "@/components/ScreenHeader";
import { useNow } from "@/time/hooks";

import { useAssignments } from "../hooks/assignmentQueries";
import { getStaffGroup, sortForStaff } from "../model/status";
import { StaffAssignmentCard } from "./StaffAssignmentCard";

interface StaffAssignmentListProps extends Omit<ScreenHeaderProps, "actions"> {
  courseId?: string;
}

export function StaffAssignmentList({
  courseId,
  ...header
}: StaffAssignmentListProps): ReactElement {
  const { query, assignments } = useAssignments(courseId);
  const { instant } = useNow();
  const openForm = (): void => router.push({ pathname: "/assignments/new", params: { courseId } });

  return (
    <ListScreen
      {...header}
      actions={
        <IconButton icon="add" label="New assignment" variant="primary" onPress={openForm} />
      }
      layout="cards"
      query={query}
      items={assignments && sortForStaff(assignments, instant)}
      getKey={(assignment) => assignment.id}
      getSectionTitle={(assignment) => getStaffGroup(assignment, instant)}
      renderItem={(assignment) => <StaffAssignmentCard assignment={assignment} />}
      empty={
        <EmptyState
          icon="document-text-outline"
          title="No assignments"
          message="Set some work, and your students get a notice."
          action={{ label: "Create assignment", icon: "add", onPress: openForm }}
        />
      }
    />
  );
}
