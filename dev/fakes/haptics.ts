import type { Haptics } from '@/services/device/haptics';

export function createFakeHaptics(): jest.Mocked<Haptics> {
  return { playEffect: jest.fn() };
}
