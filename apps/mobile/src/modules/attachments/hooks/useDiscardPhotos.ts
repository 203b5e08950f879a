import { useServices } from "@/device/services";
import { useWriteQueue } from "@/sync/usePendingWrites";

import { getLocalPhotos, type Photo } from "../model/photos";

/** Returns a function that deletes the files of local photos, except those that a queued write needs. */
export function useDiscardPhotos(): (photos: readonly Photo[]) => void {
  const { documentFiles } = useServices();
  const queue = useWriteQueue();
  return (photos) => {
    const queuedIds = new Set(
      queue.writes.flatMap((write) => write.description.photos ?? []).map((photo) => photo.id),
    );
    const unusedPhotos = getLocalPhotos(photos).filter((photo) => !queuedIds.has(photo.id));
    // A file that cannot be deleted only takes up space, so the user is not told.
    void Promise.allSettled(unusedPhotos.map((photo) => documentFiles.deleteFile(photo.uri)));
  };
}
