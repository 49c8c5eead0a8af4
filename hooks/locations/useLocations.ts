import type { UseQueryResult } from '@tanstack/react-query';

import { useCachedQuery } from '@/hooks/api/useCachedQuery';
import { fetchLocations } from '@/services/api/locations';
import type { LocationList } from '@/types/models';

export const LOCATIONS_QUERY_KEY = ['locations'];

/** The list rarely changes and can be large, and a missing suggestion blocks nothing. */
const SUGGESTIONS_STALE_TIME_MS = 6 * 60 * 60_000;

export function useLocations(staleTime = SUGGESTIONS_STALE_TIME_MS): UseQueryResult<LocationList> {
  return useCachedQuery({ queryKey: LOCATIONS_QUERY_KEY, queryFn: fetchLocations, staleTime });
}

/** Stores the list on the phone, so that a form that is first opened offline has suggestions. */
export function usePrefetchLocations(): void {
  useLocations();
}
