import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import type { IconName } from "@/components/Icon";
import { ListScreen } from "@/components/ListScreen";
import type { ScreenHeaderProps } from "@/components/ScreenHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useNow } from "@/time/hooks";

import { useAssignments } from "../hooks/assignmentQueries";
import { useConfirmedSubmissions } from "../hooks/submissionQueries";
import { groupByStudentStatus, STUDENT_STATUSES, type StudentStatus } from "../model/status";
import { StudentAssignmentCard } from "./StudentAssignmentCard";

const EMPTY_STATES: Record<StudentStatus, { icon: IconName; title: string; message: string }> = {
  open: {
    icon: "document-text-outline",
    title: "No assignments",
    message: "Nothing is due. You'll get a notice when there is new work.",
  },
  submitted: {
    icon: "paper-plane-outline",
    title: "Nothing waiting for marks",
    message: "Work you submit stays here until it is graded.",
  },
  graded: {
    icon: "ribbon-outline",
    title: "No marks yet",
    message: "Marks and feedback appear here once your work is graded.",
  },
  overdue: {
    icon: "checkmark-done-outline",
    title: "Nothing overdue",
    message: "You haven't missed any work.",
  },
};

function formatWithCount(label: string, count: number): string {
  return count > 0 ? `${label} ${count}` : label;
}

interface StudentAssignmentListProps extends ScreenHeaderProps {
  courseId?: string;
}

export function StudentAssignmentList({
  courseId,
  ...header
}: StudentAssignmentListProps): ReactElement {
  const params = useLocalSearchParams<{ status?: string }>();
  const status = STUDENT_STATUSES.find((candidate) => candidate === params.status) ?? "open";
  const { query, assignments = [] } = useAssignments(courseId);
  const groups = groupByStudentStatus(useConfirmedSubmissions(assignments), useNow().instant);

  return (
    <ListScreen
      {...header}
      toolbar={
        <SegmentedControl
          label="Status"
          value={status}
          onChange={(value) => router.setParams({ status: value })}
          options={[
            { value: "open", label: formatWithCount("Open", groups.open.length) },
            { value: "submitted", label: "Submitted" },
            { value: "graded", label: "Graded" },
            { value: "overdue", label: formatWithCount("Overdue", groups.overdue.length) },
          ]}
        />
      }
      layout="cards"
      query={query}
      items={groups[status]}
      getKey={(assignment) => assignment.id}
      renderItem={(assignment) => <StudentAssignmentCard assignment={assignment} />}
      empty={<EmptyState {...EMPTY_STATES[status]} />}
    />
  );
}
