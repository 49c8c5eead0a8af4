import { NavigationContext } from '@react-navigation/native';
import { use, useLayoutEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Overlay } from './OverlayHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface BottomSheetProps extends SheetPanelProps {
  visible: boolean;
}

/**
 * `children` are mounted only while `visible`, and receive new props one commit after the caller
 * renders. A text input's state must therefore be in a component among `children`: a delayed
 * `value` resets the native input's text and caret.
 */
export function BottomSheet({ visible, ...panelProps }: BottomSheetProps): ReactElement | null {
  const navigation = use(NavigationContext);

  // Runs before the panel mounts, so an `autoFocus` input in the sheet keeps its keyboard.
  useLayoutEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);

  if (!visible) {
    return null;
  }
  return (
    <Overlay>
      <NavigationContext value={navigation}>
        <SheetPanel {...panelProps} />
      </NavigationContext>
    </Overlay>
  );
}
