import { useRef, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { ActionBar } from '@/components/tickets/detail/ActionBar';
import { ActionMenu } from '@/components/tickets/detail/ActionMenu';
import { ActionSheet } from '@/components/tickets/detail/ActionSheet';
import { TicketContent, type TicketContentRef } from '@/components/tickets/detail/TicketContent';
import { TicketNotices } from '@/components/tickets/detail/TicketNotices';
import { TicketPlaceholder } from '@/components/tickets/detail/TicketPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatTicketNumber } from '@/domain/labels';
import { getPermittedActions, type TicketAction } from '@/domain/tickets/ticketActions';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useActionRequest } from '@/hooks/tickets/useActionRequest';
import { useTicket } from '@/hooks/tickets/useTicket';

export function TicketDetailScreen({
  navigation,
  route,
}: RootScreenProps<'TicketDetail'>): ReactElement {
  const user = useCurrentUser();
  const { ticket, summary, isUnavailable, error, isRefreshing, refresh } = useTicket(
    route.params.ticketId,
  );
  const contentRef = useRef<TicketContentRef>(null);
  const { request, requestAction, saveChange, cancelRequest } = useActionRequest((change) => {
    if (change.type === 'comment') {
      contentRef.current?.scrollToEnd();
    }
  });
  const knownTicket = ticket ?? summary;
  const actionProps = {
    permittedActions: ticket ? getPermittedActions(ticket, user) : [],
    onAction: (action: TicketAction) => ticket && requestAction(ticket, action),
  };

  return (
    <Screen>
      <ScreenHeader
        title={knownTicket ? `Ticket ${formatTicketNumber(knownTicket.number)}` : 'Ticket'}
        onBack={navigation.goBack}
        actions={<ActionMenu {...actionProps} />}
      />
      {ticket ? (
        <TicketContent
          key={ticket.id}
          ref={contentRef}
          ticket={ticket}
          notices={<TicketNotices ticket={ticket} error={error} onRetry={refresh} />}
          isRefreshing={isRefreshing}
          onRefresh={refresh}
          {...actionProps}
        />
      ) : (
        <TicketPlaceholder
          summary={summary}
          isUnavailable={isUnavailable}
          error={error}
          onRetry={refresh}
        />
      )}
      {actionProps.permittedActions.length > 0 && <ActionBar {...actionProps} />}
      {request && (
        <ActionSheet
          {...request}
          onSave={(change) => saveChange(request.ticket.id, change)}
          onClose={cancelRequest}
        />
      )}
    </Screen>
  );
}
