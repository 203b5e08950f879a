import {
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { type ApiError, isAccessLost } from "@/api/ApiError";
import { type GetResponse, useApiInfiniteQuery, useApiQuery } from "@/api/queries";
import type { ContentItem } from "@/api/schema";
import type { Synced, SyncState } from "@/sync/applyPreviews";
import { usePendingWrites, useSyncedList, useSyncedRecord } from "@/sync/usePendingWrites";

import { CONTENT_RECORD_TYPE, ORDER_RECORD_TYPE } from "../model/contentWrites";
import { applyOrder } from "../model/order";

const SERVER_ORDER: { contentIds: string[] } = { contentIds: [] };

interface CourseContent {
  query: UseInfiniteQueryResult<ContentItem[], ApiError>;
  /** With the queued writes applied. */
  items: Synced<ContentItem>[] | undefined;
  orderSyncState: SyncState;
}

interface ContentItemState {
  query: UseQueryResult<ContentItem, ApiError>;
  /** With the queued writes applied. Undefined once the server no longer offers the item. */
  item: Synced<ContentItem> | undefined;
}

export function useCourseContent(courseId: string): CourseContent {
  const query = useApiInfiniteQuery("/content", { query: { courseId } });
  const items = useSyncedList(
    CONTENT_RECORD_TYPE,
    query.data,
    (item) => item.courseId === courseId,
  );
  const order = useSyncedRecord(ORDER_RECORD_TYPE, courseId, SERVER_ORDER);
  return {
    query,
    items: items && applyOrder(items, order?.contentIds ?? []),
    orderSyncState: order?.syncState ?? null,
  };
}

/** Looks for item `id` in the cached lists that were fetched after `minUpdatedAt`. */
function findListedItem(
  queryClient: QueryClient,
  id: string,
  minUpdatedAt: number,
): ContentItem | undefined {
  return queryClient
    .getQueriesData<InfiniteData<GetResponse<"/content">>>({
      queryKey: ["/content"],
      predicate: ({ state }) => state.dataUpdatedAt > minUpdatedAt,
    })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}

/** Returns the newer of the item's own response and its copy in a cached list. */
export function useContentItem(id: string): ContentItemState {
  const queryClient = useQueryClient();
  const isUnsaved = usePendingWrites(CONTENT_RECORD_TYPE, id).some(
    (write) => write.description.action === "create",
  );
  const query = useApiQuery("/content/{id}", { path: { id } }, { enabled: !isUnsaved });
  const savedItem = isAccessLost(query.error)
    ? undefined
    : (findListedItem(queryClient, id, query.dataUpdatedAt) ?? query.data);
  return { query, item: useSyncedRecord(CONTENT_RECORD_TYPE, id, savedItem) };
}
