import type { SystemSettings } from '@/services/device/systemSettings';

export function createFakeSystemSettings(): jest.Mocked<SystemSettings> {
  return { openSettings: jest.fn().mockResolvedValue(undefined), setAppearance: jest.fn() };
}
