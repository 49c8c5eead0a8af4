import type { FileStore } from '@/services/device/fileStore';

export interface FakeFileStore extends FileStore {
  /** File content by path. An imported file's content is its source URI. */
  files: Map<string, string>;
  /** Overrides the size in bytes that `importFile` reports, by source URI. */
  sourceSizes: Map<string, number>;
}

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, string>();
  const sourceSizes = new Map<string, number>();

  return {
    files,
    sourceSizes,
    async importFile(sourceUri, path) {
      files.set(path, sourceUri);
      return sourceSizes.get(sourceUri) ?? sourceUri.length;
    },
    hasFile: async (path) => files.has(path),
    listPaths: async () => [...files.keys()],
    async readBase64(path) {
      const content = files.get(path);
      if (content === undefined) {
        throw new Error(`read file path=${path}: not found`);
      }
      return btoa(content);
    },
    async deleteFile(path) {
      files.delete(path);
    },
    getFileUri: (path) => `file:///documents/media/${path}`,
  };
}
