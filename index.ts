import { registerApp } from '@/app/registerApp';
import { parseApiUrl } from '@/services/api/apiUrl';
import { createDeviceServices } from '@/services/device/createDeviceServices';

registerApp(createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL)));
