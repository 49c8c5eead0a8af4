import { useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/hooks/api/useApiClient';
import { useRefreshTickets } from '@/hooks/tickets/useRefreshTickets';
import { updateOrganisation } from '@/services/api/organisation';
import type { OrganisationUpdate } from '@/types/models';

import { ORGANISATION_QUERY_KEY } from './useOrganisation';

export function useUpdateOrganisation(): (update: OrganisationUpdate) => Promise<void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const refreshTickets = useRefreshTickets();

  return async (update) => {
    queryClient.setQueryData(ORGANISATION_QUERY_KEY, await updateOrganisation(api, update));
    if (update.resolutionMinutes) {
      // The server has moved the due dates of active tickets.
      refreshTickets();
    }
  };
}
