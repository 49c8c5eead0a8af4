import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useAppFonts } from '@/hooks/ui/useAppFonts';
import type { Services } from '@/services/Services';

import { AppNavigation } from './navigation/AppNavigation';
import { PreferredThemeProvider } from './PreferredThemeProvider';
import { StartupErrorScreen } from './screens/StartupErrorScreen';
import { SplashGate } from './SplashGate';

export function App({ services }: { services: Services }): ReactElement {
  // Called above ServicesProvider, so that the fonts load while the database opens.
  const areFontsReady = useAppFonts();

  function renderStartupError(retryStartup: () => void): ReactElement {
    return (
      <SplashGate isReady={areFontsReady}>
        <StartupErrorScreen onRetry={retryStartup} />
      </SplashGate>
    );
  }

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesProvider services={services} renderStartupError={renderStartupError}>
          <SplashGate isReady={areFontsReady}>
            <PreferredThemeProvider>
              <ErrorBoundary crashReporter={services.crashReporter}>
                <ToastProvider>
                  <SessionProvider>
                    <AppNavigation />
                  </SessionProvider>
                </ToastProvider>
              </ErrorBoundary>
            </PreferredThemeProvider>
          </SplashGate>
        </ServicesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
