import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { getSettledIndex } from './geometry';

interface PagerProps {
  index: number;
  isSwipeEnabled: boolean;
  /** A swipe cannot start within this distance of the bottom edge. */
  excludedBottomHeight: number;
  onChange: (index: number) => void;
  /** One keyed element per page. */
  children: ReactElement[];
}

/** Uses a pan gesture, because a paging `ScrollView` takes horizontal pinches for scrolling. */
export function Pager({
  index,
  isSwipeEnabled,
  excludedBottomHeight,
  onChange,
  children,
}: PagerProps): ReactElement {
  const pageWidth = useSafeAreaFrame().width;
  const pageCount = children.length;
  /** In pages. It is fractional during a swipe. */
  const position = useSharedValue(index);

  useEffect(() => position.set(withTiming(index)), [index, position]);

  const swipe = Gesture.Pan()
    .enabled(isSwipeEnabled)
    .maxPointers(1)
    .activeOffsetX([-12, 12])
    .hitSlop({ bottom: -excludedBottomHeight })
    .onUpdate(({ translationX }) => position.set(index - translationX / pageWidth))
    .onEnd((event, isCompleted) => {
      const newIndex = isCompleted
        ? getSettledIndex(event, { index, pageCount, pageWidth })
        : index;
      position.set(withTiming(newIndex));
      if (newIndex !== index) {
        scheduleOnRN(onChange, newIndex);
      }
    });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * pageWidth }],
  }));

  return (
    <GestureHandlerRootView style={styles.viewport}>
      <GestureDetector gesture={swipe}>
        <Animated.View style={[styles.row, { width: pageWidth * pageCount }, rowStyle]}>
          {children.map((page, pageIndex) => (
            <View key={page.key} aria-hidden={pageIndex !== index} style={styles.viewport}>
              {page}
            </View>
          ))}
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  row: { flex: 1, flexDirection: 'row' },
});
