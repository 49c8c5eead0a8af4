import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

// Expo requires this call at module scope: in a component it can run after the splash has hidden.
void SplashScreen.preventAutoHideAsync();

interface SplashGateProps {
  isReady: boolean;
  children: ReactNode;
}

/** Replaces the splash screen with `children` once it is mounted and `isReady`. */
export function SplashGate({ isReady, children }: SplashGateProps): ReactNode {
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady ? children : null;
}
