import type { TextSharing } from '@/services/device/textSharing';

export function createFakeTextSharing(): jest.Mocked<TextSharing> {
  return {
    copyText: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
  };
}
