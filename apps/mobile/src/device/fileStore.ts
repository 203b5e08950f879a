/**
 * Files under one root directory. Every `path` is relative to that root, because iOS moves the
 * app's container on updates, which invalidates a stored absolute URI.
 */
export interface FileStore {
  /** Moves the temporary file at `sourceUri` to `path`, and resolves with its size in bytes. */
  importFile(sourceUri: string, path: string): Promise<number>;
  writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves with a value that `fetch` accepts as a form part, or null without such a file. */
  openFile(path: string): Promise<Blob | null>;
  /** Resolves with a URI that is valid until the app exits, or null without such a file. */
  findUri(path: string): Promise<string | null>;
  /** Does nothing when `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when `path` does not exist. */
  deleteDirectory(path: string): Promise<void>;
}
