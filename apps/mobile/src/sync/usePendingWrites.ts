import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { applyPreviewsToList, applyPreviewsToRecord, type Synced } from "@/sync/applyPreviews";
import type { PendingWrite } from "@/sync/pendingWrite";
import { useAccountStorage } from "@/sync/useAccountStorage";
import type { WriteQueue } from "@/sync/WriteQueue";

export function useWriteQueue(): WriteQueue {
  return useAccountStorage().queue;
}

/** The waiting and failed writes, oldest first: all of them, or those of one type or record. */
export function usePendingWrites(type?: string, id?: string): PendingWrite[] {
  const isSelected = ({ description: { record } }: PendingWrite): boolean =>
    (type === undefined || record.type === type) && (id === undefined || record.id === id);
  return useStore(
    useWriteQueue().state,
    useShallow(({ writes }) => writes.filter(isSelected)),
  );
}

/** `items` with the queued writes of `type` applied. Undefined while there is nothing to show. */
export function useSyncedList<Item extends { id: string }>(
  type: string,
  items: readonly Item[] | undefined,
  includeCreated?: (item: Item) => boolean,
): Synced<Item>[] | undefined {
  const state = useStore(useWriteQueue().state);
  return useMemo(() => {
    const rows = applyPreviewsToList(state, type, items ?? [], includeCreated);
    return items || rows.length > 0 ? rows : undefined;
  }, [state, type, items, includeCreated]);
}

/** `item` with its queued writes applied, or the preview of its queued create. */
export function useSyncedRecord<Item extends object>(
  type: string,
  id: string,
  item: Item | undefined,
): Synced<Item> | undefined {
  const state = useStore(useWriteQueue().state);
  return useMemo(() => applyPreviewsToRecord(state, type, id, item), [state, type, id, item]);
}
