import type { ScreenReader } from '@/services/device/screenReader';

export function createFakeScreenReader(): jest.Mocked<ScreenReader> {
  return { focusView: jest.fn() };
}
