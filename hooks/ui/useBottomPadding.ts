import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/**
 * Returns the bottom padding that lets scrolling content clear the floating tab bar, or the home
 * indicator on a screen outside the tabs.
 */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  return (tabBarHeight ?? insets.bottom) + spacing.lg;
}
