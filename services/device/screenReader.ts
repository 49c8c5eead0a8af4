import { AccessibilityInfo, type HostInstance } from 'react-native';

export interface ScreenReader {
  /** Moves VoiceOver's or TalkBack's focus to `view`. Does nothing while they are off. */
  focusView: (view: HostInstance) => void;
}

export function createExpoScreenReader(): ScreenReader {
  return { focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus') };
}
