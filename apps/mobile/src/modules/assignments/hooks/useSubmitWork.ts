import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import type { Assignment } from "@/api/schema";
import { confirmAction } from "@/components/confirm";
import { useServices } from "@/device/services";
import type { WriteError, WriteOutcome } from "@/sync/pendingWrite";
import { useDraft } from "@/sync/useDraft";
import { useWrite } from "@/sync/useWrite";

import { ASSIGNMENT_QUERY_KEYS } from "../model/assignmentWrites";
import { getSubmissionDraftKey } from "../model/submissionKeys";
import { buildSubmissionWrite, LATE_CONFIRMATION_CODE } from "../model/submissionWrites";
import { isLateReplacement, type Work } from "../model/work";

export interface WorkSubmitter {
  /** Resolves with the server's rejection, if any; `work` is then the draft again. */
  submitWork(work: Work): Promise<WriteError | undefined>;
  isSubmitting: boolean;
}

function confirmLateReplacement(): Promise<boolean> {
  return confirmAction({
    title: "Replace your on-time work?",
    message: "The due time has passed. The new version replaces it and is marked Late.",
    confirmLabel: "Submit late",
    cancelLabel: "Keep on-time work",
    destructive: true,
  });
}

export function useSubmitWork(assignment: Assignment): WorkSubmitter {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const write = useWrite();
  const { saveDraft, clearDraft } = useDraft<Work>(getSubmissionDraftKey(assignment.id));
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function sendWork(work: Work, confirmLate: boolean): Promise<WriteOutcome> {
    setIsSubmitting(true);
    const sending = write(buildSubmissionWrite(assignment, work, confirmLate), {
      successMessage: "Submitted",
      handledCodes: [LATE_CONFIRMATION_CODE],
    });
    // The queue now holds the work. A draft would duplicate it if the app quit during the upload.
    clearDraft();
    const outcome = await sending;
    if (outcome.status === "rejected") saveDraft(work);
    setIsSubmitting(false);
    return outcome;
  }

  async function attemptSubmission(work: Work, isLate: boolean): Promise<WriteError | undefined> {
    if (isLate && !(await confirmLateReplacement())) return undefined;
    const outcome = await sendWork(work, isLate);
    if (outcome.status !== "rejected") return undefined;
    // The device's clock or the cached due time was wrong.
    if (outcome.error.code === LATE_CONFIRMATION_CODE) return attemptSubmission(work, true);
    // The assignment may have been graded or deleted.
    for (const queryKey of ASSIGNMENT_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
    return outcome.error;
  }

  return {
    submitWork: (work) => attemptSubmission(work, isLateReplacement(assignment, clock.now())),
    isSubmitting,
  };
}
