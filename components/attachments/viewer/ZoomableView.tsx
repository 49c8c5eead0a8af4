import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampOffset, clampScale, getZoomedOffset } from './geometry';

const DOUBLE_TAP_SCALE = 2.5;

type Transform = { scale: number; x: number; y: number };

interface ZoomableViewProps {
  /** The width of the photo divided by its height. The photo is fitted inside the view. */
  aspectRatio: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms on a pinch or a double tap, and pans while zoomed. */
export function ZoomableView({
  aspectRatio,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactElement {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const photoWidth = Math.min(width, height * aspectRatio);
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });

  const clampTransform = ({ scale, x, y }: Transform): Transform => {
    'worklet';
    return {
      scale,
      x: clampOffset(x, photoWidth * scale, width),
      y: clampOffset(y, (photoWidth / aspectRatio) * scale, height),
    };
  };

  const getZoomedTransform = (newScale: number, focusX: number, focusY: number): Transform => {
    'worklet';
    const { scale, x, y } = transform.get();
    return clampTransform({
      scale: newScale,
      x: getZoomedOffset(x, focusX - width / 2, newScale / scale),
      y: getZoomedOffset(y, focusY - height / 2, newScale / scale),
    });
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clampScale(transform.get().scale * scaleChange);
      transform.set(getZoomedTransform(newScale, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      transform.set(withTiming(getZoomedTransform(isZoomed ? 1 : DOUBLE_TAP_SCALE, x, y)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.fill}
        onLayout={(event) => setFrame(event.nativeEvent.layout)}
      >
        <Animated.View style={[styles.fill, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
