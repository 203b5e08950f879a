import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import { useDraft } from "@/sync/useDraft";
import { usePendingWrites } from "@/sync/usePendingWrites";

import { getSubmissionDraftKey, SUBMISSION_RECORD_TYPE } from "../model/submissionKeys";

/** Marks work that exists only on this device: a draft or a queued submission. */
export function UnsentWorkBadge({ assignmentId }: { assignmentId: string }): ReactElement | null {
  const { draft } = useDraft(getSubmissionDraftKey(assignmentId));
  const [write] = usePendingWrites(SUBMISSION_RECORD_TYPE, assignmentId);
  if (write) return <SyncBadge state={write.status === "failed" ? "failed" : "waiting"} />;
  return draft ? <Badge label="Draft saved" tint="warning" /> : null;
}
