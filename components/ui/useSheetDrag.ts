import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

interface SheetDrag {
  dragGesture: PanGesture;
  dragStyle: AnimatedStyle<ViewStyle>;
}

/** Moves a sheet with a downward drag, and calls `onClose` after a long or fast one. */
export function useSheetDrag(onClose: () => void): SheetDrag {
  const offset = useSharedValue(0);
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(event.translationY, 0)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)) {
        scheduleOnRN(onClose);
      }
      // `onClose` may keep the sheet open, for example to confirm discarding typed text.
      offset.set(withTiming(0));
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { dragGesture, dragStyle };
}
