import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useIsOnline } from "@/sync/useIsOnline";

import { useLastSyncTime } from "../hooks/useLastSyncTime";

export function SyncStatusCard(): ReactElement {
  const isOnline = useIsOnline();
  const lastSyncTime = useLastSyncTime();
  return (
    <RowGroup>
      <ListRow
        icon={isOnline ? "cloud-done-outline" : "cloud-offline-outline"}
        tint={isOnline ? "primary" : "neutral"}
        title={isOnline ? "Connected" : "You're offline"}
        subtitle={lastSyncTime ? `Last synced ${lastSyncTime}` : "Nothing synced yet"}
      />
    </RowGroup>
  );
}
