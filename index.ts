import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { parseApiUrl } from '@/services/api/apiUrl';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const services = createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() =>
  createElement(SafeAreaProvider, null, createElement(App, { services })),
);
