import { create as createHttpClient } from 'axios';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/Services';

export function createDeviceServices(apiUrl: string): Services {
  return {
    httpClient: createHttpClient({ baseURL: apiUrl }),
    createId: randomUUID,
  };
}
