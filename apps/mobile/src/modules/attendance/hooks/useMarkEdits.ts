import { useCallback, useRef } from "react";

import { useDraft } from "@/sync/useDraft";

import type { Mark, MarkEdits } from "../model/marks";
import { getSheetId, type SheetKey } from "../model/sheetKey";

const NO_EDITS: MarkEdits = {};

interface MarkEditControls {
  edits: MarkEdits;
  /** Keeps its identity, so that rows that receive it stay memoised. */
  editMark: (studentId: string, changes: Partial<Mark>) => void;
  replaceEdits: (edits: MarkEdits) => void;
  clearEdits: () => void;
}

/** A sheet's unsaved marks, which survive a restart. Remount the caller when `key` changes. */
export function useMarkEdits(key: SheetKey): MarkEditControls {
  const {
    draft = NO_EDITS,
    saveDraft,
    clearDraft,
  } = useDraft<MarkEdits>(`attendance/${getSheetId(key)}`);
  const latestEdits = useRef(draft);

  const replaceEdits = useCallback(
    (edits: MarkEdits) => {
      latestEdits.current = edits;
      saveDraft(edits);
    },
    [saveDraft],
  );
  const editMark = useCallback(
    (studentId: string, changes: Partial<Mark>) => {
      const edits = latestEdits.current;
      replaceEdits({ ...edits, [studentId]: { ...edits[studentId], ...changes } });
    },
    [replaceEdits],
  );
  function clearEdits(): void {
    latestEdits.current = NO_EDITS;
    clearDraft();
  }

  return { edits: draft, editMark, replaceEdits, clearEdits };
}
