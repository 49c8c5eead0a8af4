import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
  type Rect,
} from 'react-native-safe-area-context';

const NOTCHED_PHONE_MIN_HEIGHT = 700;
const NOTCHED_PHONE_INSETS: EdgeInsets = { top: 44, right: 0, bottom: 24, left: 0 };
const SMALL_PHONE_INSETS: EdgeInsets = { top: 20, right: 0, bottom: 0, left: 0 };

/** Stands in for `SafeAreaProvider`, which reports no insets in a browser. */
export function PhoneFrame({ children }: PropsWithChildren): ReactElement {
  const [frame, setFrame] = useState<Rect | null>(null);

  return (
    <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {frame && (
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext
            value={
              frame.height < NOTCHED_PHONE_MIN_HEIGHT ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS
            }
          >
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
