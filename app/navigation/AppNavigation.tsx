import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { themes } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { RootNavigator } from './RootNavigator';

const NAVIGATION_THEMES = {
  dark: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: themes.dark.colors.background },
  },
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: themes.light.colors.background },
  },
};

export function AppNavigation(): ReactElement {
  const { scheme } = useTheme();
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[scheme]} documentTitle={{ enabled: false }}>
      {/* The header gradient behind the status bar is dark in both themes. */}
      <StatusBar style="light" />
      <RootNavigator />
    </NavigationContainer>
  );
}
