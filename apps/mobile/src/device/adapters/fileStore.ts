import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "../fileStore";

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** The system may empty the `cache` root when storage is low. It never empties `document`. */
export function createDeviceFileStore(root: "document" | "cache"): FileStore {
  function findFile(path: string): File | null {
    const file = new File(Paths[root], path);
    return file.exists ? file : null;
  }

  return {
    async importFile(sourceUri, path) {
      const file = new File(Paths[root], path);
      createParentDirectory(file);
      await new File(sourceUri).move(file, { overwrite: true });
      return file.size;
    },
    async writeFile(path, bytes) {
      const file = new File(Paths[root], path);
      createParentDirectory(file);
      file.write(bytes);
    },
    // Expo's fetch reads a form part through `bytes()`, and rejects a `{ uri }` object.
    openFile: async (path) => findFile(path),
    findUri: async (path) => findFile(path)?.uri ?? null,
    deleteFile: async (path) => findFile(path)?.delete(),
    async deleteDirectory(path) {
      const directory = new Directory(Paths[root], path);
      if (directory.exists) directory.delete();
    },
  };
}
