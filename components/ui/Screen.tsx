import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/contexts/ThemeContext';

interface ScreenProps {
  /** Shrinks a screen that ends in a `Footer` to fit above the keyboard. Forms use `FormScroll`. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

export function Screen({ avoidsKeyboard = false, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!avoidsKeyboard) {
    return <View style={styles.screen}>{children}</View>;
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
