import { useMemo } from "react";
import { useStore } from "zustand";

import { showToast } from "@/components/toast";
import { useAccountStorage } from "@/sync/useAccountStorage";

interface DraftControls<Draft> {
  draft: Draft | undefined;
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
  const actions = useMemo(
    () => ({
      saveDraft: (value: Draft) => void drafts.saveDraft(draftKey, value).catch(showDraftError),
      clearDraft: () => void drafts.deleteDraft(draftKey).catch(showDraftError),
    }),
    [drafts, draftKey],
  );
  return { draft, ...actions };
}
