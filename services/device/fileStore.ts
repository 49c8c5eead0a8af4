import { Directory, File, Paths } from 'expo-file-system';

import type { LocalMedia } from '@/domain/attachments/media';

/** Durable storage for media that has not uploaded. Every `path` is relative to the store. */
export interface FileStore {
  /** Moves the file at `sourceUri` into the store and returns its size in bytes. */
  importFile(sourceUri: string, path: string): Promise<number>;
  hasFile(path: string): Promise<boolean>;
  listPaths(): Promise<string[]>;
  readBase64(path: string): Promise<string>;
  /** Does nothing if the file is absent. */
  deleteFile(path: string): Promise<void>;
  getFileUri(path: string): string;
}

const DIRECTORY_NAME = 'media';

/** Keeps files in the document directory, which the system never purges, unlike the cache. */
export function createExpoFileStore(): FileStore {
  const getDirectory = (): Directory => new Directory(Paths.document, DIRECTORY_NAME);
  const getFile = (path: string): File => new File(getDirectory(), path);

  return {
    async importFile(sourceUri, path) {
      getDirectory().create({ idempotent: true });
      await new File(sourceUri).move(getFile(path));
      return getFile(path).size;
    },
    hasFile: async (path) => getFile(path).exists,
    async listPaths() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    readBase64: (path) => getFile(path).base64(),
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) {
        file.delete();
      }
    },
    getFileUri: (path) => getFile(path).uri,
  };
}

/** Deletes a photo, or a video with its thumbnail. */
export async function deleteMediaFiles(fileStore: FileStore, media: LocalMedia): Promise<void> {
  await fileStore.deleteFile(media.path);
  if (media.thumbnailPath) {
    await fileStore.deleteFile(media.thumbnailPath);
  }
}
