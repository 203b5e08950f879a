import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type Control, useForm } from "react-hook-form";

import { getErrorMessage, hasErrorCode } from "@/api/ApiError";
import type { Submission } from "@/api/schema";
import { useOnEdit } from "@/components/form/useOnEdit";
import { useServices } from "@/device/services";
import { useDraft } from "@/sync/useDraft";
import { useIsOnline } from "@/sync/useIsOnline";

import { createGradeSchema, type GradeValues, parseMarks } from "../model/gradeForm";
import { useGradeMutation } from "./submissionQueries";

interface GradeDraft extends GradeValues {
  /** The version of the submission for which these values were first entered. */
  baseUpdatedAt: string;
}

interface GradeForm {
  control: Control<GradeValues>;
  /** The version on screen. Only a conflict replaces it, so a grade never covers unseen work. */
  submission: Submission;
  /** Whether the submission has changed since the grader began to type. */
  isChangedElsewhere: boolean;
  isSaving: boolean;
  errorMessage: string | undefined;
  saveGrade(): void;
}

export function useGradeForm(
  initialSubmission: Submission,
  maxMarks: number,
  onSaved: () => void,
): GradeForm {
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const [submission, setSubmission] = useState(initialSubmission);
  const { draft, saveDraft, clearDraft } = useDraft<GradeDraft>(`grade/${submission.id}`);
  const [baseUpdatedAt] = useState(draft?.baseUpdatedAt ?? submission.updatedAt);
  const mutation = useGradeMutation(submission);
  const { control, formState, handleSubmit, setError, subscribe } = useForm<GradeValues>({
    resolver: zodResolver(createGradeSchema(maxMarks)),
    defaultValues: {
      marks: draft?.marks ?? String(submission.marks ?? ""),
      feedback: draft?.feedback ?? submission.feedback ?? "",
    },
  });

  useOnEdit(subscribe, (values) => saveDraft({ ...values, baseUpdatedAt }));

  async function sendGrade({ marks, feedback }: GradeValues): Promise<void> {
    if (!isOnline) {
      haptics.playError();
      return;
    }
    try {
      const result = await mutation.mutateAsync({ marks: parseMarks(marks), feedback });
      if (result.isSaved) {
        haptics.playSuccess();
        clearDraft();
        onSaved();
      } else {
        setSubmission(result.submission);
        setError("root", { message: "Changed elsewhere. Check the work above, then save again." });
      }
    } catch (error) {
      haptics.playError();
      const field = hasErrorCode(error, "marks_out_of_range") ? "marks" : "root";
      setError(field, { message: getErrorMessage(error) });
    }
  }

  return {
    control,
    submission,
    isChangedElsewhere: baseUpdatedAt !== submission.updatedAt,
    isSaving: formState.isSubmitting,
    errorMessage: formState.errors.root?.message,
    saveGrade: () => void handleSubmit(sendGrade)(),
  };
}
