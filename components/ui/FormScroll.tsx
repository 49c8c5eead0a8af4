import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { Footer } from './Footer';

/** Space under the caret for the rest of the input and its error message. */
const CARET_CLEARANCE = 48;
/** Space for the submit button of a form that has no footer. */
const INLINE_BUTTON_CLEARANCE = 84;

interface FormScrollProps {
  /** Content of a `Footer` that stays above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Scrolls the focused input clear of the keyboard and the footer. */
export function FormScroll({ footer, contentStyle, ref, children }: FormScrollProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const buttonClearance = footer ? footerHeight - insets.bottom : INLINE_BUTTON_CLEARANCE;
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={buttonClearance + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
});
