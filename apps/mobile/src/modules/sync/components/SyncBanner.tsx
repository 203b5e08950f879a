import { router } from "expo-router";
import type { ReactElement } from "react";

import { Pill } from "@/components/Pill";
import { useLastSyncTime } from "@/modules/sync/hooks/useLastSyncTime";
import { getBannerMessage } from "@/modules/sync/model/syncMessages";
import { useIsOnline } from "@/sync/useIsOnline";
import { usePendingWrites } from "@/sync/usePendingWrites";

export function SyncBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const message = getBannerMessage(usePendingWrites(), isOnline, useLastSyncTime());
  if (message === null) return null;
  return (
    <Pill
      icon={isOnline ? "alert-circle-outline" : "cloud-offline-outline"}
      message={message}
      onPress={() => router.push("/sync")}
    />
  );
}
