import { useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/hooks/api/useApiClient';
import { deleteLocations, importLocations } from '@/services/api/locations';
import type { LocationImport } from '@/types/models';

import { LOCATIONS_QUERY_KEY } from './useLocations';

interface LocationActions {
  addLocations: (text: string) => Promise<LocationImport>;
  removeLocations: (locationIds: string[]) => Promise<void>;
}

/** A supervisor's requests. Each resolves after the list has been refetched. */
export function useLocationActions(): LocationActions {
  const api = useApiClient();
  const queryClient = useQueryClient();

  async function addLocations(text: string): Promise<LocationImport> {
    const result = await importLocations(api, text);
    await queryClient.invalidateQueries({ queryKey: LOCATIONS_QUERY_KEY });
    return result;
  }

  async function removeLocations(locationIds: string[]): Promise<void> {
    await deleteLocations(api, locationIds);
    await queryClient.invalidateQueries({ queryKey: LOCATIONS_QUERY_KEY });
  }

  return { addLocations, removeLocations };
}
