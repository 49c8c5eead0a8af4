import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useServices } from '@/hooks/useServices';

/**
 * Returns an `onLayout` handler that moves the screen reader's focus to its view once. Unlike a
 * native modal, an overlay leaves the focus on the control that it covers.
 */
export function useScreenReaderFocus(): (event: LayoutChangeEvent) => void {
  const { screenReader } = useServices();
  const hasFocused = useRef(false);

  return (event) => {
    if (!hasFocused.current) {
      hasFocused.current = true;
      screenReader.focusView(event.currentTarget);
    }
  };
}
