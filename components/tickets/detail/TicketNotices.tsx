import type { ReactElement } from 'react';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { useRecoveryAction } from '@/components/sync/useRecoveryAction';
import { Banner } from '@/components/ui/Banner';
import { RefreshErrorBanner } from '@/components/ui/RefreshErrorBanner';
import { needsAttention, SYNC_STATE_LABELS } from '@/domain/outbox/outboxDescriptions';
import { isUnsentUrgent } from '@/domain/tickets/ticketDescriptions';
import type { TicketView } from '@/domain/tickets/ticketViews';
import { useIsOnline } from '@/hooks/device/useIsOnline';

import { UnsentUrgentNotice } from './UnsentUrgentNotice';

interface TicketNoticesProps {
  ticket: TicketView;
  /** The last failure to fetch the ticket. */
  error: Error | null;
  onRetry: () => void;
}

export function TicketNotices({ ticket, error, onRetry }: TicketNoticesProps): ReactElement {
  const isOnline = useIsOnline();
  // The gallery reports a failed attachment. An unsent ticket's status is on its first event.
  const failure = ticket.events.find(({ sync }) => sync && needsAttention(sync.state))?.sync;
  const recoveryAction = useRecoveryAction(ticket.id, failure?.state);
  return (
    <>
      {isUnsentUrgent(ticket) && <UnsentUrgentNotice />}
      {!isOnline && <SyncBanner />}
      <RefreshErrorBanner
        title={ticket.isPartial ? 'Couldn’t load this ticket' : 'Couldn’t check for updates'}
        error={error}
        onRetry={onRetry}
      />
      {failure && (
        <Banner
          tone="error"
          title={SYNC_STATE_LABELS[failure.state]}
          message="Still saved on this phone."
          action={recoveryAction}
        />
      )}
    </>
  );
}
