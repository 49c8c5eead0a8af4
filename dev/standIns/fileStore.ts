import type { FileStore } from '@/services/device/fileStore';

const CACHE_NAME = 'snagline.files';

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:.*;base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const cache = await caches.open(CACHE_NAME);
  const files = new Map<string, { blob: Blob; uri: string }>();
  const indexFile = (path: string, blob: Blob): void => {
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  };

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) {
      indexFile(new URL(request.url).pathname.slice(1), await response.blob());
    }
  }

  return {
    async importFile(sourceUri, path) {
      const blob = await (await fetch(sourceUri)).blob();
      await cache.put(`/${path}`, new Response(blob));
      indexFile(path, blob);
      return blob.size;
    },
    hasFile: async (path) => files.has(path),
    listPaths: async () => [...files.keys()],
    async readBase64(path) {
      const file = files.get(path);
      if (!file) {
        throw new Error(`read file path=${path}: not found`);
      }
      return encodeBase64(file.blob);
    },
    async deleteFile(path) {
      files.delete(path);
      await cache.delete(`/${path}`);
    },
    getFileUri: (path) => files.get(path)?.uri ?? 'about:invalid',
  };
}
