import type { UseQueryResult } from '@tanstack/react-query';

import { useCachedQuery } from '@/hooks/api/useCachedQuery';
import { fetchOrganisation } from '@/services/api/organisation';
import type { Organisation } from '@/types/models';

export const ORGANISATION_QUERY_KEY = ['organisation'];

/** Several screens read the organisation, and moving between them should not cost requests. */
const DEFAULT_STALE_TIME_MS = 60_000;

export function useOrganisation(staleTime = DEFAULT_STALE_TIME_MS): UseQueryResult<Organisation> {
  return useCachedQuery({
    queryKey: ORGANISATION_QUERY_KEY,
    queryFn: fetchOrganisation,
    staleTime,
  });
}
