import { splitIntoChunks } from '@/domain/chunks';
import type { LocationImport, LocationList } from '@/types/models';

import type { ApiClient } from './client';

/** Keeps a request under the API's 64 KiB limit. */
const MAX_IDS_PER_REQUEST = 1000;

export function fetchLocations(api: ApiClient): Promise<LocationList> {
  return api.get('/locations');
}

export function importLocations(api: ApiClient, text: string): Promise<LocationImport> {
  return api.post('/locations', { text });
}

export async function deleteLocations(api: ApiClient, locationIds: string[]): Promise<void> {
  for (const chunk of splitIntoChunks(locationIds, MAX_IDS_PER_REQUEST)) {
    await api.post('/locations/delete', { locationIds: chunk });
  }
}
