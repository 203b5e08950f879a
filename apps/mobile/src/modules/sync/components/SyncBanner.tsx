import { router } from "expo-router";
import type { ReactElement } from "react";

import { Pill } from "@/components/Pill";
import { useIsOnline } from "@/sync/useIsOnline";
import { usePendingWrites } from "@/sync/usePendingWrites";

import { useLastSyncTime } from "../hooks/useLastSyncTime";
import { getBannerMessage } from "../model/syncMessages";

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
