import type { ContentItem } from "@/api/schema";

const OFFLINE_PHOTO_COUNT = 10;

/** Returns the photos to download before their item is opened: those of the newest items. */
export function listOfflinePhotoIds(items: readonly ContentItem[]): string[] {
  return [...items]
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt))
    .flatMap((item) => item.attachmentIds)
    .slice(0, OFFLINE_PHOTO_COUNT);
}
