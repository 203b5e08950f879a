import { confirmAction } from "@/components/confirm";
import { useDiscardPhotos } from "@/modules/attachments/hooks/useDiscardPhotos";
import { useDraft } from "@/sync/useDraft";

import { getSubmissionDraftKey } from "../model/submissionKeys";
import type { Work } from "../model/work";

/** Returns a function that asks first, then deletes the submission draft and its new photos. */
export function useDiscardDraft(assignmentId: string): () => Promise<void> {
  const { draft, clearDraft } = useDraft<Work>(getSubmissionDraftKey(assignmentId));
  const discardPhotos = useDiscardPhotos();
  return async () => {
    const isConfirmed = await confirmAction({
      title: "Discard your changes?",
      message: "Your earlier version stays as it is.",
      confirmLabel: "Discard",
      destructive: true,
    });
    if (!isConfirmed) return;
    discardPhotos(draft?.photos ?? []);
    clearDraft();
  };
}
