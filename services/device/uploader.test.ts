import { File, type UploadOptions, UploadType } from 'expo-file-system';

import { createExpoFileStore } from './fileStore';
import { createExpoUploader, UPLOAD_IDLE_TIMEOUT_MS, type UploadRequest } from './uploader';

const fileStore = createExpoFileStore();
const uploader = createExpoUploader(fileStore);
const upload = jest.spyOn(File.prototype, 'upload');
const request: UploadRequest = {
  url: 'https://api.example.com/attachments',
  headers: { Authorization: 'Bearer token' },
  path: 'a.jpg',
  mimeType: 'image/jpeg',
  parameters: { ticketId: 'ticket', clientId: 'a' },
};

function startUnansweredUpload(overrides: Partial<UploadRequest> = {}): UploadOptions {
  upload.mockReturnValue(new Promise(jest.fn()));
  void uploader.uploadFile({ ...request, ...overrides });
  return upload.mock.lastCall?.[1] ?? {};
}

beforeEach(() => {
  jest.useFakeTimers();
  upload.mockReset().mockResolvedValue({ status: 201, body: '{}', headers: {} });
});

it('sends the stored file as the multipart part named file', async () => {
  await uploader.uploadFile(request);

  expect(upload.mock.contexts[0].uri).toBe(fileStore.getFileUri('a.jpg'));
  expect(upload).toHaveBeenCalledWith(
    request.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      headers: request.headers,
      parameters: request.parameters,
    }),
  );
});

it('resolves with the status and body of an error response', async () => {
  upload.mockResolvedValue({ status: 413, body: 'too large', headers: {} });

  expect(await uploader.uploadFile(request)).toEqual({ status: 413, body: 'too large' });
});

it('reports progress as a fraction', () => {
  const onProgress = jest.fn();

  startUnansweredUpload({ onProgress }).onProgress?.({ bytesSent: 250, totalBytes: 1000 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('aborts an upload that makes no progress for the idle timeout', () => {
  const { signal } = startUnansweredUpload();

  jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS);

  expect(signal?.aborted).toBe(true);
});

it('continues a slow upload while it makes progress', () => {
  const { signal, onProgress } = startUnansweredUpload();

  jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);
  onProgress?.({ bytesSent: 1, totalBytes: 1000 });
  jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);

  expect(signal?.aborted).toBe(false);
});

it('aborts when the caller’s signal aborts', () => {
  const controller = new AbortController();
  const { signal } = startUnansweredUpload({ signal: controller.signal });

  controller.abort();

  expect(signal?.aborted).toBe(true);
});
