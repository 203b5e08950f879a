import { getData } from "@/api/client";
import type { Account } from "@/api/sessionStore";
import type { Services } from "@/device/services";

import { getLocalPhotoPath, getPhotoCacheDirectory } from "./photos";

export type PhotoSize = "thumbnail" | "full";

/**
 * Resolves with the file URI of a photo: the unsent original, the account's cached copy, or a new
 * download. The download goes through the API client, which renews an expired access token.
 */
export async function loadPhoto(
  { cacheFiles, documentFiles }: Pick<Services, "cacheFiles" | "documentFiles">,
  { api, key: accountKey }: Pick<Account, "api" | "key">,
  id: string,
  size: PhotoSize,
): Promise<string> {
  const cachePath = `${getPhotoCacheDirectory(accountKey)}/${id}.${size}.jpg`;
  const storedUri =
    (await documentFiles.findUri(getLocalPhotoPath(id))) ?? (await cacheFiles.findUri(cachePath));
  if (storedUri) return storedUri;

  const jpeg = await getData(
    api.GET("/attachments/{id}", {
      params: { path: { id }, query: { size } },
      // The system's HTTP cache would keep a second copy, which signing out does not erase.
      headers: { "Cache-Control": "no-store" },
      parseAs: "arrayBuffer",
    }),
  );
  await cacheFiles.writeFile(cachePath, new Uint8Array(jpeg));
  const downloadedUri = await cacheFiles.findUri(cachePath);
  if (!downloadedUri) throw new Error(`The cache lost ${cachePath} after it was written.`);
  return downloadedUri;
}
