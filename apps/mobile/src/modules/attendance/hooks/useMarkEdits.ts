import { useCallback, useEffect, useRef } from "react";

import type { SheetRecord } from "@/api/schema";
import { useDraft } from "@/sync/useDraft";

import { type Mark, type MarkEdits, selectChanges } from "../model/marks";
import { getSheetId, type SheetKey } from "../model/sheetKey";

const NO_EDITS: MarkEdits = {};

interface MarkEditControls {
  edits: MarkEdits;
  /** Keeps its identity, so that rows that receive it stay memoised. */
  editMark: (studentId: string, changes: Partial<Mark>) => void;
  replaceEdits: (edits: MarkEdits) => void;
  clearEdits: () => void;
  /** Whether `edits` is still the latest value. For use after an `await`. */
  areEditsCurrent: (edits: MarkEdits) => boolean;
}

/**
 * A sheet's unsaved marks, which survive a restart. Remount the caller when `key` changes.
 * Edits that equal `savedRecords` are dropped, so that they cannot mask a later change by someone else.
 */
export function useMarkEdits(
  key: SheetKey,
  savedRecords: SheetRecord[] | undefined,
): MarkEditControls {
  const {
    draft = NO_EDITS,
    saveDraft,
    clearDraft,
  } = useDraft<MarkEdits>(`attendance/${getSheetId(key)}`);
  const latestEdits = useRef(draft);

  const replaceEdits = useCallback(
    (edits: MarkEdits) => {
      const isEmpty = Object.keys(edits).length === 0;
      latestEdits.current = isEmpty ? NO_EDITS : edits;
      if (isEmpty) clearDraft();
      else saveDraft(edits);
    },
    [saveDraft, clearDraft],
  );
  const editMark = useCallback(
    (studentId: string, changes: Partial<Mark>) => {
      const edits = latestEdits.current;
      replaceEdits({ ...edits, [studentId]: { ...edits[studentId], ...changes } });
    },
    [replaceEdits],
  );

  useEffect(() => {
    if (!savedRecords) return;
    const changes = selectChanges(savedRecords, latestEdits.current);
    if (Object.keys(changes).length < Object.keys(latestEdits.current).length)
      replaceEdits(changes);
  }, [draft, savedRecords, replaceEdits]);

  return {
    edits: draft,
    editMark,
    replaceEdits,
    clearEdits: () => replaceEdits(NO_EDITS),
    areEditsCurrent: (edits) => edits === latestEdits.current,
  };
}
