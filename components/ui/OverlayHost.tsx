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

type Overlays = ReadonlyMap<string, ReactNode>;

const OverlayContext = createContext<Dispatch<SetStateAction<Overlays>> | undefined>(undefined);

/**
 * Renders each `Overlay` above `children`, and the toast above those. Overlays are ordinary views
 * because iOS refuses to present a picker or a second native modal while one is being dismissed,
 * and because a native modal would cover the toast.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlays>(new Map());
  return (
    <OverlayContext value={setOverlays}>
      <View style={styles.host}>
        <View collapsable={false} aria-hidden={overlays.size > 0} style={styles.content}>
          {children}
        </View>
        {[...overlays].map(([overlayId, overlay], index) => (
          <View
            key={overlayId}
            collapsable={false}
            aria-hidden={index < overlays.size - 1}
            style={StyleSheet.absoluteFill}
          >
            {overlay}
          </View>
        ))}
        <Toast />
      </View>
    </OverlayContext>
  );
}

/** Mounts `children` in the nearest `OverlayHost`, where they receive the host's contexts. */
export function Overlay({ children }: { children: ReactNode }): null {
  const setOverlays = use(OverlayContext);
  if (!setOverlays) {
    throw new Error('Overlay requires an OverlayHost ancestor');
  }
  const overlayId = useId();

  useLayoutEffect(() => {
    setOverlays((overlays) => new Map(overlays).set(overlayId, children));
  }, [setOverlays, overlayId, children]);

  useLayoutEffect(() => {
    return () =>
      setOverlays((overlays) => new Map([...overlays].filter(([id]) => id !== overlayId)));
  }, [setOverlays, overlayId]);

  return null;
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
