import type { FileStore } from "@/device/fileStore";

/** Keeps files in the browser's Cache Storage, where they survive a reload. */
export function createBrowserFileStore(root: string): FileStore {
  const getUrl = (path: string): string => `${location.origin}/${path}`;

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    const cache = await caches.open(root);
    await cache.put(getUrl(path), new Response(blob));
  }

  async function openFile(path: string): Promise<Blob | null> {
    const cache = await caches.open(root);
    const response = await cache.match(getUrl(path));
    return response ? response.blob() : null;
  }

  return {
    async importFile(sourceUri, path) {
      const blob = await (await fetch(sourceUri)).blob();
      await writeBlob(path, blob);
      return blob.size;
    },
    writeFile: (path, bytes) => writeBlob(path, new Blob([bytes])),
    openFile,
    async findUri(path) {
      const blob = await openFile(path);
      return blob && URL.createObjectURL(blob);
    },
    async deleteFile(path) {
      const cache = await caches.open(root);
      await cache.delete(getUrl(path));
    },
    async deleteDirectory(path) {
      const cache = await caches.open(root);
      for (const request of await cache.keys()) {
        if (request.url.startsWith(getUrl(`${path}/`))) await cache.delete(request);
      }
    },
  };
}
