import { randomUUID } from 'node:crypto';

import { create as createHttpClient } from 'axios';

import type { Services } from '@/services/Services';

/** Keeps each fake's own type, so that a test can drive and inspect it. */
export interface FakeServices extends Services {}

export function createFakeServices(): FakeServices {
  return {
    httpClient: createHttpClient({ baseURL: 'https://api.snagline.test' }),
    createId: randomUUID,
  };
}
