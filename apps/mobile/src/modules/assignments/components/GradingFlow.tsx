import { type ReactElement, useState } from "react";

import type { Assignment } from "@/api/schema";
import { EmptyState } from "@/components/EmptyState";
import { formatCount } from "@/components/formatCount";
import { navigateBackOrReplace } from "@/components/navigateBack";
import { ProgressBar } from "@/components/ProgressBar";
import { Screen } from "@/components/Screen";
import { useAnnouncement } from "@/components/useAnnouncement";
import { usePrefetchPhotos } from "@/modules/attachments/hooks/photoQueries";

import { findNextUngraded, isUngraded, type SubmittedEntry } from "../model/roster";
import { GradingForm } from "./GradingForm";

interface GradingFlowProps {
  assignment: Assignment;
  entries: SubmittedEntry[];
  /** Defaults to the first student whose submission is ungraded. */
  initialStudentId: string | undefined;
}

export function GradingFlow({
  assignment,
  entries,
  initialStudentId,
}: GradingFlowProps): ReactElement {
  const [studentId, setStudentId] = useState(
    initialStudentId ?? entries.find(isUngraded)?.studentId,
  );
  const index = entries.findIndex((candidate) => candidate.studentId === studentId);
  const entry = entries[index];
  const nextUngraded = findNextUngraded(entries, index);
  const gradedCount = entries.filter((candidate) => !isUngraded(candidate)).length;
  usePrefetchPhotos(nextUngraded?.submission.attachmentIds ?? []);
  useAnnouncement(entry?.name);

  const createOpener = (target: SubmittedEntry | undefined): (() => void) | undefined =>
    target && (() => setStudentId(target.studentId));

  if (!entry) {
    const remaining = entries.find(isUngraded);
    return (
      <Screen title="Grading" eyebrow={assignment.title}>
        <EmptyState
          icon="checkmark-done-outline"
          title={remaining ? "New work has arrived" : "All caught up"}
          message={`${gradedCount} of ${formatCount(entries.length, "submission")} graded. Students can see their marks.`}
          action={
            remaining
              ? { label: "Keep grading", onPress: () => setStudentId(remaining.studentId) }
              : {
                  label: "Done",
                  onPress: () => navigateBackOrReplace(`/assignments/${assignment.id}`),
                }
          }
        />
      </Screen>
    );
  }

  return (
    <GradingForm
      key={entry.studentId}
      title={`${gradedCount} of ${entries.length} graded`}
      eyebrow={assignment.title}
      toolbar={<ProgressBar value={gradedCount / entries.length} label="Graded" />}
      assignment={assignment}
      entry={entry}
      saveLabel={nextUngraded ? "Save and next" : "Save and finish"}
      onSaved={() => setStudentId(nextUngraded?.studentId)}
      onPrevious={createOpener(entries[index - 1])}
      onSkip={createOpener(isUngraded(entry) ? nextUngraded : entries[index + 1])}
    />
  );
}
