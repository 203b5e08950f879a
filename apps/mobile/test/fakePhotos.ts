import type { FileStore } from "@/device/fileStore";
import type { PhotoPicker } from "@/device/photoPicker";

interface InMemoryFileStore extends FileStore {
  listPaths(): string[];
}

export function createInMemoryFileStore(): InMemoryFileStore {
  const files = new Map<string, Blob>();
  return {
    listPaths: () => [...files.keys()],
    async importFile(sourceUri, path) {
      const blob = new Blob([sourceUri]);
      files.set(path, blob);
      return blob.size;
    },
    writeFile: async (path, bytes) => void files.set(path, new Blob([bytes])),
    openFile: async (path) => files.get(path) ?? null,
    findUri: async (path) => (files.has(path) ? `file:///${path}` : null),
    deleteFile: async (path) => void files.delete(path),
    async deleteDirectory(directoryPath) {
      for (const path of files.keys()) {
        if (path.startsWith(`${directoryPath}/`)) files.delete(path);
      }
    },
  };
}

/** Grants the camera permission and picks one photo, unless a test mocks another result. */
export function createFakePhotoPicker(): jest.Mocked<PhotoPicker> {
  return {
    requestCameraPermission: jest.fn().mockResolvedValue(true),
    pickPhotos: jest.fn().mockResolvedValue(["file:///picked.heic"]),
    recoverPhotos: jest.fn().mockResolvedValue([]),
    encodeJpeg: jest.fn().mockResolvedValue("file:///encoded.jpg"),
  };
}
