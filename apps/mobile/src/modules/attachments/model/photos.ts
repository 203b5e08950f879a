import { z } from "zod";

import type { LocalPhoto } from "@/sync/write";

export const MAX_PHOTO_COUNT = 5;

export interface Photo {
  /** The attachment id. */
  id: string;
  /** Whether the photo was added on this device and still has to be uploaded. */
  isLocal: boolean;
}

export const photosSchema = z
  .array(z.object({ id: z.string(), isLocal: z.boolean() }))
  .max(MAX_PHOTO_COUNT, `Attach ${MAX_PHOTO_COUNT} photos or fewer.`);

/** The path of an unsent photo in `documentFiles`. */
export function getLocalPhotoPath(attachmentId: string): string {
  return `photos/${attachmentId}.jpg`;
}

/** The directory of an account's downloaded photos in `cacheFiles`. */
export function getPhotoCacheDirectory(accountKey: string): string {
  return `photos/${accountKey}`;
}

export function toStoredPhotos(attachmentIds: readonly string[]): Photo[] {
  return attachmentIds.map((id) => ({ id, isLocal: false }));
}

export function getAttachmentIds(photos: readonly Photo[]): string[] {
  return photos.map((photo) => photo.id);
}

/** Returns the photos that a write must upload before its request. */
export function getLocalPhotos(photos: readonly Photo[]): LocalPhoto[] {
  return photos
    .filter((photo) => photo.isLocal)
    .map(({ id }) => ({ id, uri: getLocalPhotoPath(id) }));
}
