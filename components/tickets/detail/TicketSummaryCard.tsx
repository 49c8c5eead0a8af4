import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncLabel } from '@/components/sync/SyncLabel';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import type { TicketAction } from '@/domain/tickets/ticketActions';
import { isActiveStatus, isOverdue } from '@/domain/tickets/ticketFilters';
import type { TicketListItem, TicketView } from '@/domain/tickets/ticketViews';
import { formatDateTime, formatDuration } from '@/domain/timeFormats';

import { CategoryLabel } from '../CategoryLabel';
import { FieldRow } from '../FieldRow';
import { PriorityLabel } from '../PriorityLabel';
import { ProgressBar } from './ProgressBar';

interface TicketSummaryCardProps {
  /** A list row stands in while the rest of the ticket is unavailable. */
  ticket: TicketView | TicketListItem;
  nowMs: number;
  permittedActions?: TicketAction[];
  onAction?: (action: TicketAction) => void;
}

export function TicketSummaryCard({
  ticket,
  nowMs,
  permittedActions,
  onAction,
}: TicketSummaryCardProps): ReactElement {
  const { assignee, dueAt } = ticket;
  const getPressHandler = (action: TicketAction): (() => void) | undefined =>
    permittedActions?.includes(action) ? () => onAction?.(action) : undefined;

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        {ticket.number === undefined && ticket.sync?.state === 'pending' && (
          <SyncLabel state="pending" />
        )}
        <AppText role="heading" variant="heading" selectable>
          {ticket.title}
        </AppText>
        {'description' in ticket && !!ticket.description && (
          <AppText color="textSecondary" selectable>
            {ticket.description}
          </AppText>
        )}
      </View>
      <ProgressBar status={ticket.status} />
      <View>
        <Divider />
        <View style={styles.fields}>
          <FieldRow label="Location">{ticket.location}</FieldRow>
          <FieldRow label="Priority" onPress={getPressHandler('setPriority')}>
            <PriorityLabel priority={ticket.priority} />
          </FieldRow>
          <FieldRow label="Category">
            <CategoryLabel category={ticket.category} />
          </FieldRow>
          <FieldRow label="Assignee" onPress={getPressHandler('assign')}>
            {assignee && <Avatar name={assignee.displayName} size={24} />}
            <AppText weight="medium" color={assignee ? 'text' : 'textSecondary'}>
              {assignee?.displayName ?? 'Unassigned'}
            </AppText>
          </FieldRow>
          {!!dueAt && isActiveStatus(ticket.status) && (
            <FieldRow label="Due">
              {isOverdue(ticket, nowMs) ? (
                <>
                  <Icon name="alarm" color="error" size={15} />
                  <AppText weight="medium" color="error">
                    Overdue by {formatDuration(nowMs - Date.parse(dueAt))}
                  </AppText>
                </>
              ) : (
                formatDateTime(dueAt, nowMs)
              )}
            </FieldRow>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.xs },
  texts: { gap: spacing.xs },
  // The padding keeps the last row's touch target within its parent's bounds.
  fields: { paddingVertical: spacing.sm },
});
