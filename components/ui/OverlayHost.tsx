import { NavigationContext, useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { Toast } from './Toast';

interface OverlayEntry {
  content: ReactNode;
  isVisible: boolean;
}

type Overlays = ReadonlyMap<string, OverlayEntry>;

const OverlayContext = createContext<Dispatch<SetStateAction<Overlays>> | undefined>(undefined);

/**
 * Renders each `Overlay` above `children`, and the toast above those. Overlays are ordinary views
 * because iOS refuses to present a picker or a second native modal while one is being dismissed,
 * and because a native modal would cover the toast.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlays>(new Map());
  const topOverlay = [...overlays.values()].findLast((overlay) => overlay.isVisible);
  return (
    <OverlayContext value={setOverlays}>
      <View style={styles.host}>
        <View collapsable={false} aria-hidden={topOverlay !== undefined} style={styles.content}>
          {children}
        </View>
        {[...overlays].map(([overlayId, overlay]) => (
          <View
            key={overlayId}
            collapsable={false}
            aria-hidden={overlay !== topOverlay}
            style={overlay.isVisible ? StyleSheet.absoluteFill : styles.hidden}
          >
            {overlay.content}
          </View>
        ))}
        <Toast />
      </View>
    </OverlayContext>
  );
}

/**
 * Mounts `children` in the nearest `OverlayHost`, where they receive the host's contexts and the
 * calling screen's navigation. They are hidden, with their state kept, while another screen has
 * the focus, for example after a press on a push notification.
 */
export function Overlay({ children }: { children: ReactNode }): null {
  const setOverlays = use(OverlayContext);
  if (!setOverlays) {
    throw new Error('Overlay requires an OverlayHost ancestor');
  }
  const overlayId = useId();
  const navigation = use(NavigationContext);
  const isVisible = useIsFocused();

  useLayoutEffect(() => {
    const content = <NavigationContext value={navigation}>{children}</NavigationContext>;
    setOverlays((overlays) => new Map(overlays).set(overlayId, { content, isVisible }));
  }, [setOverlays, overlayId, navigation, children, isVisible]);

  useLayoutEffect(() => {
    return () =>
      setOverlays((overlays) => new Map([...overlays].filter(([id]) => id !== overlayId)));
  }, [setOverlays, overlayId]);

  return null;
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  hidden: { display: 'none' },
});
