import { router } from "expo-router";
import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { Callout } from "@/components/Callout";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";

import type { MarkEdits } from "../model/marks";
import { getWriteMarks, type QueuedSheet } from "../model/queuedSheet";

interface SheetSyncStatusProps {
  sheet: QueuedSheet;
  /** Omitted when the sheet is read-only. */
  onRestoreMarks?: (edits: MarkEdits) => void;
}

/** Says what became of the sheet's last save. */
export function SheetSyncStatus({
  sheet,
  onRestoreMarks,
}: SheetSyncStatusProps): ReactElement | null {
  const { failedWrite, syncState, isMarked } = sheet;
  if (failedWrite) {
    const action =
      onRestoreMarks && failedWrite.error?.kind === "rejection"
        ? { label: "Restore my marks", onPress: () => onRestoreMarks(getWriteMarks(failedWrite)) }
        : { label: "Review", onPress: () => router.push("/sync") };
    return (
      <Callout
        tone="danger"
        title="Your last save didn't go through"
        message={failedWrite.error?.title ?? "Review it to try again."}
        action={action}
      />
    );
  }
  if (syncState) return <SyncBadge state={syncState} />;
  return isMarked ? <Badge label="Already marked" icon="checkmark-circle" /> : null;
}
