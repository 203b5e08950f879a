import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";

import { useCurrentUser } from "@/api/account";
import type { Assignment } from "@/api/schema";
import { Button } from "@/components/Button";
import { confirmAction } from "@/components/confirm";
import { formatCount } from "@/components/formatCount";
import { FormScreen } from "@/components/FormScreen";
import { navigateBackOrReplace } from "@/components/navigateBack";
import { QueryFallbackScreen } from "@/components/QueryFallbackScreen";
import { Text } from "@/components/Text";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";
import { useWrite } from "@/sync/useWrite";
import { useTimeZone } from "@/time/hooks";

import { AssignmentFields } from "../components/AssignmentFields";
import { useAssignment } from "../hooks/assignmentQueries";
import {
  assignmentFormSchema,
  type AssignmentValues,
  toAssignmentValues,
} from "../model/assignmentForm";
import { buildDeleteAssignmentWrite, buildUpdateAssignmentWrite } from "../model/assignmentWrites";

const TITLE = "Edit assignment";

function confirmDeletion(title: string, submissionCount: number): Promise<boolean> {
  const submissions = formatCount(submissionCount, "submission");
  return confirmAction({
    title: "Delete this assignment?",
    message:
      submissionCount === 0
        ? `${title} will be removed for all students.`
        : `${title} and its ${submissions}, with photos and marks, will be deleted for good.`,
    confirmLabel: "Delete",
    destructive: true,
  });
}

export function EditAssignmentScreen(): ReactElement {
  const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
  const query = useAssignment(assignmentId);
  // The form starts from a settled request and keeps that version, so a later edit elsewhere conflicts.
  const [assignment, setAssignment] = useState<Assignment>();
  if (!assignment && query.data && query.fetchStatus !== "fetching") setAssignment(query.data);

  if (!assignment) return <QueryFallbackScreen title={TITLE} query={query} />;
  return (
    <EditAssignmentForm
      assignment={assignment}
      submissionCount={query.data?.progress?.submittedCount ?? 0}
      refreshSubmissionCount={query.refetch}
    />
  );
}

interface EditAssignmentFormProps {
  assignment: Assignment;
  submissionCount: number;
  refreshSubmissionCount(): Promise<unknown>;
}

function EditAssignmentForm({
  assignment,
  submissionCount,
  refreshSubmissionCount,
}: EditAssignmentFormProps): ReactElement {
  const timeZone = useTimeZone();
  const write = useWrite();
  const form = useForm<AssignmentValues>({
    resolver: zodResolver(assignmentFormSchema),
    defaultValues: toAssignmentValues(assignment, timeZone),
  });
  const { isDirty, isSubmitting } = form.formState;
  const { allowLeave } = useUnsavedChangesGuard(isDirty);
  const canDelete = useCurrentUser().role === "admin" || submissionCount === 0;

  function closeScreen(): void {
    allowLeave();
    navigateBackOrReplace(`/courses/${assignment.courseId}/assignments`);
  }

  const submit = form.handleSubmit(async (values) => {
    const outcome = await write(buildUpdateAssignmentWrite(assignment, values, timeZone), {
      form,
      successMessage: "Assignment saved",
    });
    if (outcome.status !== "rejected") closeScreen();
  });

  async function deleteAssignment(): Promise<void> {
    if (!(await confirmDeletion(assignment.title, submissionCount))) return;
    const outcome = await write(buildDeleteAssignmentWrite(assignment, submissionCount), {
      successMessage: "Assignment deleted",
    });
    if (outcome.status === "rejected") {
      await refreshSubmissionCount();
      return;
    }
    closeScreen();
    // The screen under this one shows the deleted assignment.
    if (outcome.status !== "conflict" && router.canGoBack()) router.back();
  }

  return (
    <FormScreen
      title={TITLE}
      eyebrow={assignment.courseTitle}
      submitLabel="Save assignment"
      onSubmit={() => void submit()}
      isSubmitting={isSubmitting}
    >
      <AssignmentFields control={form.control} />
      {canDelete ? (
        <Button
          variant="dangerSoft"
          icon="trash-outline"
          label="Delete assignment"
          onPress={() => void deleteAssignment()}
        />
      ) : (
        <Text variant="caption" color="secondary">
          This assignment has {formatCount(submissionCount, "submission")}, so only an admin can
          delete it.
        </Text>
      )}
    </FormScreen>
  );
}
