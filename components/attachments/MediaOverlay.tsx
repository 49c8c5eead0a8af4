import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from '@/components/ui/OverlayHost';
import { themes } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';

interface MediaOverlayProps {
  label: string;
  children: ReactNode;
}

/** The full-screen surface of the viewer and the recorder, which are dark in both themes. */
export function MediaOverlay({ label, children }: MediaOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay>
      <ThemeProvider appearance="dark">
        <StatusBar style="light" />
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          style={[styles.surface, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          {children}
        </View>
      </ThemeProvider>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: themes.dark.colors.bar },
});
