import { useEffect, useEffectEvent, useState } from "react";

import { useAccount } from "@/api/account";
import type { PhotoSource } from "@/device/photoPicker";
import { useServices } from "@/device/services";

import { importPhotos } from "../model/importPhotos";
import type { Photo } from "../model/photos";

/** Holds the account and draft that opened the picker, for as long as the picker is open. */
const PICKER_OWNER_KEY = "photoPickerOwner";

interface PhotoPickingOptions {
  draftKey: string;
  maxCount: number;
  onPicked(photos: Photo[]): void;
}

interface PhotoPicking {
  pickPhotos(source: PhotoSource): Promise<void>;
  /** The number of picked photos that are being converted. */
  preparingCount: number;
  errorMessage: string | undefined;
  isCameraDenied: boolean;
}

export function usePhotoPicking({
  draftKey,
  maxCount,
  onPicked,
}: PhotoPickingOptions): PhotoPicking {
  const services = useServices();
  const { keyValueStore, photoPicker } = services;
  const ownerKey = `${useAccount().key}/${draftKey}`;
  const [preparingCount, setPreparingCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function addPhotos(sourceUris: string[]): Promise<void> {
    setPreparingCount(Math.min(sourceUris.length, maxCount));
    const result = await importPhotos(services, sourceUris, maxCount);
    setErrorMessage(result.errorMessage);
    if (result.photos.length > 0) onPicked(result.photos);
  }

  function receivePhotos(picking: Promise<string[]>): Promise<void> {
    return picking
      .then(addPhotos)
      .catch(() => setErrorMessage("Couldn't open that photo. Try again, or choose another."))
      .finally(() => {
        keyValueStore.removeItem(PICKER_OWNER_KEY);
        setPreparingCount(0);
      });
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    const isDenied = source === "camera" && !(await photoPicker.requestCameraPermission());
    setIsCameraDenied(isDenied);
    if (isDenied) return;
    keyValueStore.setItem(PICKER_OWNER_KEY, ownerKey);
    await receivePhotos(photoPicker.pickPhotos(source, maxCount));
  }

  const recoverPhotos = useEffectEvent(() => {
    if (keyValueStore.getItem(PICKER_OWNER_KEY) !== ownerKey) return;
    void receivePhotos(photoPicker.recoverPhotos());
  });
  useEffect(() => recoverPhotos(), []);

  return { pickPhotos, preparingCount, errorMessage, isCameraDenied };
}
