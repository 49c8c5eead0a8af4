import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import { getDevelopmentApiUrl } from './apiUrl';
import { PhoneFrame } from './preview/PhoneFrame';
import { createBrowserStandIns } from './standIns/createBrowserStandIns';

const isBrowser = Platform.OS === 'web';
const apiUrl = getDevelopmentApiUrl();
const deviceServices = createDeviceServices(apiUrl);
const services = isBrowser ? { ...deviceServices, ...createBrowserStandIns() } : deviceServices;
const Frame = isBrowser ? PhoneFrame : SafeAreaProvider;

function DevelopmentApp(): ReactElement {
  return (
    <Frame>
      <App services={services} />
    </Frame>
  );
}

registerRootComponent(DevelopmentApp);
