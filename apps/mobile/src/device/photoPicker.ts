export type PhotoSource = "camera" | "library";

export interface JpegSettings {
  /** The limit of the longer edge, in pixels. A smaller photo is not enlarged. */
  maxEdge: number;
  /** From 0 to 1. */
  quality: number;
}

export interface PhotoPicker {
  /** Resolves with whether the camera may be used. The library picker needs no permission. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves with the temporary URIs of the chosen photos: none when the user cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]>;
  /** Resolves with the result of a `pickPhotos` call during which Android destroyed the activity. */
  recoverPhotos(): Promise<string[]>;
  /** Resolves with the temporary URI of an upright JPEG copy that has no metadata. */
  encodeJpeg(sourceUri: string, settings: JpegSettings): Promise<string>;
}
