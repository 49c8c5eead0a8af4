import type { Uploader, UploadRequest, UploadResponse } from '@/services/device/uploader';

export interface FakeUploader extends Uploader {
  requests: UploadRequest[];
  /** Plays the server. Until a test replaces it, every upload is a connection error. */
  handleRequest: (request: UploadRequest) => Promise<UploadResponse>;
}

export function createFakeUploader(): FakeUploader {
  const uploader: FakeUploader = {
    requests: [],
    handleRequest: ({ url }) => Promise.reject(new Error(`upload url=${url}: connection refused`)),
    uploadFile(request) {
      uploader.requests.push(request);
      return uploader.handleRequest(request);
    },
  };
  return uploader;
}
