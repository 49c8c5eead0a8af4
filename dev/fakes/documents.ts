import type { Documents } from '@/services/device/documents';

export function createFakeDocuments(): jest.Mocked<Documents> {
  return {
    shareCsv: jest.fn().mockResolvedValue(undefined),
    sharePdf: jest.fn().mockResolvedValue(undefined),
    printHtml: jest.fn().mockResolvedValue(undefined),
    deleteSharedFiles: jest.fn().mockResolvedValue(undefined),
  };
}
