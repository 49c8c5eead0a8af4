import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { registerApp } from '@/app/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import { getDevelopmentApiUrl } from './apiUrl';
import { PhoneFrame } from './preview/PhoneFrame';
import { createBrowserStandIns } from './standIns/createBrowserStandIns';

const deviceServices = createDeviceServices(getDevelopmentApiUrl());

async function registerBrowserPreview(): Promise<void> {
  const services = { ...deviceServices, ...(await createBrowserStandIns(deviceServices)) };
  registerRootComponent(() => (
    <PhoneFrame>
      <App services={services} />
    </PhoneFrame>
  ));
}

if (Platform.OS === 'web') {
  void registerBrowserPreview();
} else {
  registerApp(deviceServices);
}
