import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { SyncFailure } from '@/components/sync/SyncFailure';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import { needsAttention } from '@/domain/outbox/outboxDescriptions';
import { isUnsentUrgent } from '@/domain/tickets/ticketDescriptions';
import type { TicketView } from '@/domain/tickets/ticketViews';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';

import { UnsentUrgentNotice } from './UnsentUrgentNotice';

interface TicketNoticesProps {
  ticket: TicketView;
  /** The last failure to fetch the ticket. */
  error: unknown;
  onRetry: () => void;
}

export function TicketNotices({ ticket, error, onRetry }: TicketNoticesProps): ReactElement {
  const isOnline = useIsOnline();
  // The gallery reports a failed attachment. An unsent ticket's status is on its first event.
  const failure = ticket.events.find(({ sync }) => sync && needsAttention(sync.state))?.sync;
  return (
    <>
      {isUnsentUrgent(ticket) && <UnsentUrgentNotice />}
      {!isOnline && <SyncBanner />}
      {isOnline && !!error && (
        <Banner
          tone="error"
          title="Couldn’t check for updates"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      {failure && (
        <Card style={styles.failure}>
          <SyncFailure ticketId={ticket.id} state={failure.state} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
