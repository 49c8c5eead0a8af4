import axios from 'axios';

import type { FileStore } from '@/services/device/fileStore';
import type { Uploader } from '@/services/device/uploader';

export function createBrowserUploader(fileStore: FileStore): Uploader {
  return {
    async uploadFile({ url, headers, path, parameters, signal, onProgress }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(parameters)) {
        body.append(name, value);
      }
      body.append('file', await (await fetch(fileStore.getFileUri(path))).blob(), path);

      const response = await axios.post<string>(url, body, {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      return { status: response.status, body: response.data };
    },
  };
}
