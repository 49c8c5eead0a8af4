import * as ExpoHaptics from 'expo-haptics';

export type HapticEffect = 'success' | 'error' | 'selection';

export interface Haptics {
  playEffect: (effect: HapticEffect) => void;
}

function startEffect(effect: HapticEffect): Promise<void> {
  switch (effect) {
    case 'success':
      return ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success);
    case 'error':
      return ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error);
    case 'selection':
      return ExpoHaptics.selectionAsync();
  }
}

export function createExpoHaptics(): Haptics {
  return {
    playEffect: (effect) => {
      // A device without a vibrator must not fail the action that the effect accompanies.
      startEffect(effect).catch((error: unknown) =>
        console.warn(`haptic effect=${effect} failed`, error),
      );
    },
  };
}
