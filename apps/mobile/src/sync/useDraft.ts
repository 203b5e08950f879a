import { useMemo, useState } from "react";
import { useStore } from "zustand";

import { showToast } from "@/components/toast";
import { useAccountStorage } from "@/sync/useAccountStorage";

interface DraftControls<Draft> {
  draft: Draft | undefined;
  /** False until the value of the most recent `saveDraft` call has reached the database. */
  isStored: boolean;
  saveDraft(draft: Draft): void;
  clearDraft(): void;
}

function showDraftError(): void {
  showToast("Couldn't store your draft on this phone.", "error");
}

/** Unsent input that survives a restart. `Draft` must be JSON data. */
export function useDraft<Draft>(draftKey: string): DraftControls<Draft> {
  const { drafts } = useAccountStorage();
  const draft = useStore(drafts.state, (state) => state[draftKey] as Draft | undefined);
  const [unstoredDraft, setUnstoredDraft] = useState<Draft>();
  const actions = useMemo(
    () => ({
      saveDraft: (value: Draft) => {
        setUnstoredDraft(value);
        drafts
          .saveDraft(draftKey, value)
          .then(() => setUnstoredDraft((latest) => (latest === value ? undefined : latest)))
          .catch(showDraftError);
      },
      clearDraft: () => void drafts.deleteDraft(draftKey).catch(showDraftError),
    }),
    [drafts, draftKey],
  );
  return { draft, isStored: unstoredDraft === undefined, ...actions };
}
