import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import type { TicketScope } from '@/types/models';

interface NoTicketsProps {
  scope: TicketScope;
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function NoTickets({ scope, isFiltered, onClearFilters }: NoTicketsProps): ReactElement {
  const navigation = useNavigation();
  const offlineMessage = useIsOnline() ? undefined : 'Only tickets saved on this phone are shown.';

  if (isFiltered) {
    return (
      <EmptyState
        icon="search-outline"
        title="No tickets match"
        message={offlineMessage ?? 'Try other words or fewer filters.'}
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  }
  if (scope === 'assigned') {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="Nothing is assigned to you"
        message={offlineMessage ?? 'Tickets appear here when a supervisor assigns them to you.'}
      />
    );
  }
  return (
    <EmptyState
      icon="clipboard-outline"
      title="No tickets yet – report your first issue"
      message={offlineMessage ?? 'Fill in the form, or just say what’s wrong.'}
      action={{ label: 'New ticket', onPress: () => navigation.navigate('TicketForm') }}
      secondaryAction={{ label: 'Quick chat', onPress: () => navigation.navigate('QuickChat') }}
    />
  );
}
