import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

import { formatDate } from "@/time/format";
import { useNow } from "@/time/hooks";
import { toLocalDateTime } from "@/time/zone";

const MINUTE_MS = 60_000;

/** When the newest cached response arrived: "09:12" today, else "Sun 10 Jan, 09:12". */
export function useLastSyncTime(): string | null {
  const queryCache = useQueryClient().getQueryCache();
  const now = useNow();
  const subscribe = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  const lastSyncMinute = useSyncExternalStore(subscribe, () => {
    const updateTimes = queryCache.getAll().map((query) => query.state.dataUpdatedAt);
    return Math.floor(Math.max(0, ...updateTimes) / MINUTE_MS);
  });

  if (lastSyncMinute === 0) return null;
  const { date, time } = toLocalDateTime(new Date(lastSyncMinute * MINUTE_MS), now.timeZone);
  return date === now.date ? time : `${formatDate(date)}, ${time}`;
}
