import { useCallback, useRef, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { ActionBar } from '@/components/tickets/detail/ActionBar';
import { ActionMenu } from '@/components/tickets/detail/ActionMenu';
import { ActionSheet } from '@/components/tickets/detail/ActionSheet';
import { TicketContent, type TicketContentRef } from '@/components/tickets/detail/TicketContent';
import { TicketPlaceholder } from '@/components/tickets/detail/TicketPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatTicketNumber } from '@/domain/labels';
import type { TicketChange } from '@/domain/outbox/outboxItem';
import { getPermittedActions, type TicketAction } from '@/domain/tickets/ticketActions';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useActionRequest } from '@/hooks/tickets/useActionRequest';
import { useTicket } from '@/hooks/tickets/useTicket';

export function TicketDetailScreen({
  navigation,
  route,
}: RootScreenProps<'TicketDetail'>): ReactElement {
  const { ticketId } = route.params;
  const user = useCurrentUser();
  const { ticket, isUnavailable, error, isRefreshing, refresh } = useTicket(ticketId);
  const contentRef = useRef<TicketContentRef>(null);
  const scrollToNewComment = useCallback((change: TicketChange) => {
    if (change.type === 'comment') {
      contentRef.current?.scrollToEnd();
    }
  }, []);
  const { request, requestAction, saveChange, cancelRequest } = useActionRequest(
    ticketId,
    scrollToNewComment,
  );
  const handleAction = useCallback(
    (action: TicketAction) => ticket && requestAction(ticket, action),
    [requestAction, ticket],
  );
  const permittedActions = ticket ? getPermittedActions(ticket, user) : [];

  return (
    <Screen>
      <ScreenHeader
        title={ticket ? `Ticket ${formatTicketNumber(ticket.number)}` : 'Ticket'}
        onBack={navigation.goBack}
        actions={<ActionMenu permittedActions={permittedActions} onAction={handleAction} />}
      />
      {ticket ? (
        <TicketContent
          ref={contentRef}
          ticket={ticket}
          error={error}
          isRefreshing={isRefreshing}
          onRefresh={refresh}
          onAction={handleAction}
        />
      ) : (
        <TicketPlaceholder isUnavailable={isUnavailable} error={error} onRetry={refresh} />
      )}
      {permittedActions.length > 0 && (
        <ActionBar permittedActions={permittedActions} onAction={handleAction} />
      )}
      {request && <ActionSheet {...request} onSave={saveChange} onClose={cancelRequest} />}
    </Screen>
  );
}
