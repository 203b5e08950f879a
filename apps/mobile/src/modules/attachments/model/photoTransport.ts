import type { ApiClient } from "@/api/client";
import type { FileStore } from "@/device/fileStore";
import type { PhotoTransport } from "@/sync/write";

export function createPhotoTransport(api: ApiClient, documentFiles: FileStore): PhotoTransport {
  return {
    async upload({ id, uri }) {
      const file = await documentFiles.openFile(uri);
      if (!file) throw new Error(`Photo ${id} has no file at ${uri}.`);
      const formData = new FormData();
      formData.append("file", file);
      await api.POST("/attachments", {
        params: { query: { id } },
        // The generated schema types a binary part as a string, so the serializer supplies the file.
        body: { file: uri },
        bodySerializer: () => formData,
      });
    },
    deleteFile: (uri) => documentFiles.deleteFile(uri),
  };
}
