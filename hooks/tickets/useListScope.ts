import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { usePreferences } from '@/hooks/account/usePreferences';
import type { Role, TicketScope } from '@/types/models';

import { useHasAssignedTickets } from './useHasAssignedTickets';

interface ListScope {
  scope: TicketScope;
  availableScopes: TicketScope[];
  setScope: (scope: TicketScope) => void;
}

function getAvailableScopes(role: Role, hasAssignedTickets: boolean): TicketScope[] {
  if (role === 'supervisor') {
    return ['reported', 'assigned', 'all'];
  }
  // A technician who becomes a reporter keeps their assignments.
  if (role === 'technician' || hasAssignedTickets) {
    return ['reported', 'assigned'];
  }
  return ['reported'];
}

/** Returns the ticket list's tab: the last one chosen, if the user's role still has it. */
export function useListScope(): ListScope {
  const { preferences, updatePreferences } = usePreferences();
  const availableScopes = getAvailableScopes(useCurrentUser().role, useHasAssignedTickets());
  return {
    scope: availableScopes.includes(preferences.listScope) ? preferences.listScope : 'reported',
    availableScopes,
    setScope: (listScope) => updatePreferences({ listScope }),
  };
}
