import type { JpegSettings } from "@/device/photoPicker";
import type { Services } from "@/device/services";

import { getLocalPhotoPath, MAX_PHOTO_COUNT, type Photo } from "./photos";

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
/** Uploads in 12 s at 400 kbit/s, which is within the 15 s request timeout. */
const TARGET_PHOTO_BYTES = 600_000;
/** Tried in order. The smallest keeps an A4 page at 120 dpi, where handwriting is legible. */
const JPEG_SETTINGS: readonly JpegSettings[] = [
  { maxEdge: 2048, quality: 0.7 },
  { maxEdge: 1600, quality: 0.6 },
  { maxEdge: 1400, quality: 0.4 },
];

type ImportServices = Pick<Services, "createId" | "documentFiles" | "photoPicker">;

export interface ImportResult {
  photos: Photo[];
  /** Tells the user why a chosen photo was left out. */
  errorMessage: string | undefined;
}

/** Resolves with the size of the stored file in bytes. */
async function storeJpeg(
  { documentFiles, photoPicker }: ImportServices,
  sourceUri: string,
  path: string,
): Promise<number> {
  let byteCount = 0;
  for (const settings of JPEG_SETTINGS) {
    const jpegUri = await photoPicker.encodeJpeg(sourceUri, settings);
    byteCount = await documentFiles.importFile(jpegUri, path);
    if (byteCount <= TARGET_PHOTO_BYTES) break;
  }
  return byteCount;
}

/** Stores up to `maxCount` picked photos as downsized JPEG files. One failure does not stop the rest. */
export async function importPhotos(
  services: ImportServices,
  sourceUris: readonly string[],
  maxCount: number,
): Promise<ImportResult> {
  const photos: Photo[] = [];
  let errorMessage =
    sourceUris.length > maxCount
      ? `You can attach up to ${MAX_PHOTO_COUNT} photos. The rest were left out.`
      : undefined;

  // Sequential, so that only one decoded photo is in memory.
  for (const sourceUri of sourceUris.slice(0, maxCount)) {
    const id = services.createId();
    const path = getLocalPhotoPath(id);
    const byteCount = await storeJpeg(services, sourceUri, path).catch(() => null);
    if (byteCount !== null && byteCount <= MAX_PHOTO_BYTES) {
      photos.push({ id, isLocal: true });
      continue;
    }
    await services.documentFiles.deleteFile(path);
    errorMessage =
      byteCount === null
        ? "Couldn't add a photo. It may be damaged, or your phone may be out of storage."
        : "A photo is larger than 10 MB. Choose a smaller one.";
  }
  return { photos, errorMessage };
}
