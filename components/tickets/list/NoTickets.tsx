import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { TicketScope } from '@/types/models';

interface NoTicketsProps {
  scope: TicketScope;
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function NoTickets({ scope, isFiltered, onClearFilters }: NoTicketsProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (isFiltered) {
    return (
      <EmptyState
        icon="search-outline"
        title="No tickets match"
        message={
          isOnline
            ? 'Try other words or fewer filters.'
            : 'While you’re offline, only tickets saved on this phone are searched.'
        }
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  }
  if (scope === 'assigned') {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="Nothing is assigned to you"
        message="Tickets appear here when a supervisor assigns them to you."
      />
    );
  }
  return (
    <EmptyState
      icon="clipboard-outline"
      title="No tickets yet – report your first issue"
      message="Fill in the form, or just say what’s wrong."
      action={{ label: 'New ticket', onPress: () => navigation.navigate('TicketForm') }}
      secondaryAction={{ label: 'Quick chat', onPress: () => navigation.navigate('QuickChat') }}
    />
  );
}
