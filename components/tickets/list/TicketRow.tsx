import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SyncFailure } from '@/components/sync/SyncFailure';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { priorityStripeColors, spacing } from '@/constants/theme';
import { formatTicketNumber } from '@/domain/labels';
import { needsAttention } from '@/domain/outbox/outboxDescriptions';
import {
  describeTicket,
  isUnsentUrgent,
  type TicketTiming,
} from '@/domain/tickets/ticketDescriptions';
import type { TicketListItem } from '@/domain/tickets/ticketViews';

import { PriorityLabel } from '../PriorityLabel';
import { StatusChip } from '../StatusChip';
import { TicketActivity } from './TicketActivity';

/** Below this width the activity does not fit beside the status and the priority. */
const MIN_WIDTH_FOR_INLINE_ACTIVITY = 360;

/** Takes derived times instead of the clock, so that a tick re-renders only rows that change. */
interface TicketRowProps extends TicketTiming {
  ticket: TicketListItem;
  onOpen: (ticketId: string) => void;
}

export const TicketRow = memo(function TicketRow({
  ticket,
  age,
  isOverdue,
  onOpen,
}: TicketRowProps): ReactElement {
  const isNarrow = useSafeAreaFrame().width < MIN_WIDTH_FOR_INLINE_ACTIVITY;
  const syncState = ticket.sync?.state;
  const activity = <TicketActivity ticket={ticket} age={age} />;
  const overdueMark = isOverdue && (
    <Chip variant="plain" label="Overdue" icon="alarm" color="error" />
  );

  return (
    <Card style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: priorityStripeColors[ticket.priority] }]} />
      <Touchable
        aria-label={describeTicket(ticket, { age, isOverdue })}
        onPress={() => onOpen(ticket.id)}
        style={styles.content}
      >
        <View style={styles.titleRow}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
            {ticket.title}
          </AppText>
          <AppText variant="caption" weight="medium" color="textSecondary" style={styles.number}>
            {formatTicketNumber(ticket.number)}
          </AppText>
        </View>
        <View style={styles.locationRow}>
          <Icon name="location-outline" color="textSecondary" size={14} />
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.location}
          >
            {ticket.location}
          </AppText>
          {isNarrow ? activity : overdueMark}
        </View>
        <View style={styles.statusRow}>
          <StatusChip status={ticket.status} />
          <PriorityLabel priority={ticket.priority} />
          {isNarrow ? overdueMark : activity}
        </View>
        {isUnsentUrgent(ticket) && (
          <AppText variant="caption" weight="medium" color="error" style={styles.warning}>
            Nobody has been told yet
          </AppText>
        )}
      </Touchable>
      {syncState && needsAttention(syncState) && (
        <View style={styles.failure}>
          <Divider />
          <SyncFailure ticketId={ticket.id} state={syncState} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.md },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  content: { gap: 2, paddingVertical: spacing.md, paddingLeft: 18, paddingRight: 14 },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1, minWidth: 0 },
  number: { flexShrink: 0, lineHeight: 22 },
  location: { flexGrow: 1, flexBasis: 100 },
  locationRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 6,
  },
  warning: { marginTop: 6 },
  failure: { gap: spacing.sm, paddingLeft: 18, paddingRight: 14, paddingBottom: spacing.md },
});
