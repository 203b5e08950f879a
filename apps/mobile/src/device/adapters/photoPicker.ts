import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { PhotoPicker } from "../photoPicker";

function getAssetUris(result: ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

export const devicePhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

  async pickPhotos(source, maxCount) {
    if (source === "camera") return getAssetUris(await launchCameraAsync({ mediaTypes: "images" }));
    return getAssetUris(
      await launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      }),
    );
  },

  async recoverPhotos() {
    const result = await getPendingResultAsync();
    if (result && "code" in result) throw new Error(`The photo picker failed: ${result.message}`);
    return result ? getAssetUris(result) : [];
  },

  async encodeJpeg(sourceUri, { maxEdge, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    // The decoded size has the EXIF rotation applied, which the picker's reported size may not.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxEdge) {
      context.resize(width > height ? { width: maxEdge } : { height: maxEdge });
    }
    const resized = await context.renderAsync();
    try {
      return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
    } finally {
      // A decoded photo holds tens of megabytes that the garbage collector does not count.
      for (const nativeObject of [resized, original, context]) nativeObject.release();
    }
  },
};
