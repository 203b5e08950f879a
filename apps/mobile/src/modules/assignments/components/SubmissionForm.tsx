import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";

import type { Assignment } from "@/api/schema";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { FormField, FormTextField } from "@/components/form/FormField";
import { useOnEdit } from "@/components/form/useOnEdit";
import { Screen } from "@/components/Screen";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { PhotoField } from "@/modules/attachments/components/PhotoField";
import type { PendingWrite } from "@/sync/pendingWrite";
import { useDraft } from "@/sync/useDraft";
import { useIsOnline } from "@/sync/useIsOnline";
import { useNow } from "@/time/hooks";

import { useDiscardDraft } from "../hooks/useDiscardDraft";
import type { WorkSubmitter } from "../hooks/useSubmitWork";
import { formatInlineInstant } from "../model/assignmentLabels";
import { isPastDue } from "../model/status";
import { getSubmissionDraftKey } from "../model/submissionKeys";
import { EMPTY_WORK, isEmptyWork, type Work, workSchema } from "../model/work";
import { AssignmentSummary } from "./AssignmentSummary";

function TimingWarning({ dueAt }: { dueAt: string }): ReactElement | null {
  const now = useNow();
  const isOnline = useIsOnline();
  if (isPastDue(dueAt, now.instant)) {
    const message = "The due time has passed. You can still submit, and it will be marked Late.";
    return <Callout tone="warning" icon="time-outline" message={message} />;
  }
  if (isOnline) return null;
  return (
    <Callout
      tone="warning"
      icon="cloud-offline-outline"
      title="The time your college receives it counts"
      message={`You're offline. Reconnect before it is due (${formatInlineInstant(dueAt, now)}), or it will be marked Late.`}
    />
  );
}

interface SubmissionFormProps {
  assignment: Assignment;
  submitter: WorkSubmitter;
  /** The newest queued submission, including the one that this form is sending. */
  queuedWrite: PendingWrite | undefined;
  onRefresh(): Promise<unknown>;
}

export function SubmissionForm({
  assignment,
  submitter: { submitWork, isSubmitting },
  queuedWrite,
  onRefresh,
}: SubmissionFormProps): ReactElement {
  const draftKey = getSubmissionDraftKey(assignment.id);
  const { draft, isStored, saveDraft, clearDraft } = useDraft<Work>(draftKey);
  const discardDraft = useDiscardDraft(assignment.id);
  const [isPreparingPhotos, setIsPreparingPhotos] = useState(false);
  const { control, handleSubmit, setError, subscribe, formState } = useForm<Work>({
    resolver: zodResolver(workSchema),
    defaultValues: draft ?? EMPTY_WORK,
  });
  const isRevision = assignment.submission !== null || (queuedWrite !== undefined && !isSubmitting);

  useOnEdit(subscribe, (work) => {
    if (isEmptyWork(work) && !isRevision) clearDraft();
    else saveDraft(work);
  });

  const submit = handleSubmit(async (work) => {
    const error = await submitWork(work);
    if (error) setError("root", { message: error.title });
  });
  const errorMessage = formState.errors.root?.message;

  return (
    <Screen
      title="Assignment"
      eyebrow={assignment.courseTitle}
      onRefresh={onRefresh}
      footer={
        <>
          {errorMessage ? <Callout tone="danger" message={errorMessage} /> : null}
          <Button
            label={isRevision ? "Resubmit" : "Submit"}
            loading={isSubmitting}
            disabled={isPreparingPhotos}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <AssignmentSummary assignment={assignment} />
      <TimingWarning dueAt={assignment.dueAt} />
      <Column gap="lg">
        <FormTextField
          control={control}
          name="text"
          label="Your answer"
          multiline
          disabled={isSubmitting}
        />
        <FormField control={control} name="photos">
          {({ value, onChange, error }) => (
            <PhotoField
              value={value}
              onChange={onChange}
              error={error}
              draftKey={draftKey}
              disabled={isSubmitting}
              states={queuedWrite?.photoStates}
              onBusyChange={setIsPreparingPhotos}
            />
          )}
        </FormField>
        {draft && (
          <Text variant="caption" color="secondary">
            Your lecturer can't see this yet. {isStored ? "Draft saved." : "Saving draft…"}
          </Text>
        )}
        {isRevision && !isSubmitting && (
          <Button variant="ghost" label="Discard changes" onPress={() => void discardDraft()} />
        )}
      </Column>
    </Screen>
  );
}
