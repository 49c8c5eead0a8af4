import { useLayoutEffect, type ReactElement } from 'react';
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
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
