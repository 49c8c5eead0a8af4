import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Returns the screen width divided by the font scale, which determines how much text fits. */
export function useScaledWidth(): number {
  return useSafeAreaFrame().width / useWindowDimensions().fontScale;
}
