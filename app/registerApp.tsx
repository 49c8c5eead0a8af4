import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/services/Services';

import { App } from './App';

/** Starts the app on a phone. */
export function registerApp(services: Services): void {
  registerRootComponent(() => (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  ));
}
