import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { registerBackgroundSync } from '@/services/backgroundTask';
import type { Services } from '@/services/Services';

import { App } from './App';

/** Starts the app on a phone. */
export function registerApp(services: Services): void {
  registerBackgroundSync(services);
  registerRootComponent(() => (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  ));
}
