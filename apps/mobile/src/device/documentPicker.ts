export interface PickedDocument {
  name: string;
  /** Can be appended to a `FormData`. */
  file: Blob;
  /** Deletes the app's copy. The user's own file stays. */
  deleteCopy(): void;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
