import type { ScreenReader } from '@/services/device/screenReader';

/** react-native-web has no `AccessibilityInfo.sendAccessibilityEvent`. */
export function createBrowserScreenReader(): ScreenReader {
  return { focusView: () => undefined };
}
