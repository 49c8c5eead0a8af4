import { File, UploadType } from 'expo-file-system';

import type { FileStore } from './fileStore';

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** A file store path, sent last as the part named `file`. */
  path: string;
  mimeType: string;
  /** The text parts. */
  parameters: Record<string, string>;
  signal?: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface Uploader {
  /** Posts a multipart body. Resolves on any HTTP status, and rejects when there is no response. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}

/** An iOS background session waits for a network for days, which would block later uploads. */
export const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

/** Streams from disk. On iOS, axios would buffer the whole body in memory. */
export function createExpoUploader(fileStore: FileStore): Uploader {
  return {
    async uploadFile({ url, headers, path, mimeType, parameters, signal, onProgress }) {
      const controller = new AbortController();
      const abortUpload = (): void => controller.abort();
      if (signal?.aborted) {
        abortUpload();
      }
      signal?.addEventListener('abort', abortUpload);
      let idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);

      try {
        const { status, body } = await new File(fileStore.getFileUri(path)).upload(url, {
          uploadType: UploadType.MULTIPART,
          fieldName: 'file',
          mimeType,
          headers,
          parameters,
          signal: controller.signal,
          onProgress({ bytesSent, totalBytes }) {
            clearTimeout(idleTimer);
            idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
            if (totalBytes > 0) {
              onProgress?.(bytesSent / totalBytes);
            }
          },
        });
        return { status, body };
      } finally {
        clearTimeout(idleTimer);
        signal?.removeEventListener('abort', abortUpload);
      }
    },
  };
}
