import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import type { SyncState } from "@/sync/applyPreviews";

interface SyncBadgeProps {
  state: SyncState;
  isDeleted?: boolean;
}

/** Marks a record whose change has not reached the server. */
export function SyncBadge({ state, isDeleted = false }: SyncBadgeProps): ReactElement | null {
  if (state === null) return null;
  if (state === "failed") return <Badge label="Not synced" tint="danger" icon="alert-circle" />;
  return (
    <Badge
      label="Waiting to sync"
      tint="warning"
      icon={isDeleted ? "trash-outline" : "time-outline"}
    />
  );
}
