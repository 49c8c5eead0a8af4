import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncFailure } from '@/components/sync/SyncFailure';
import { SyncLabel } from '@/components/sync/SyncLabel';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { priorityStripeColors, spacing } from '@/constants/theme';
import { formatTicketNumber } from '@/domain/labels';
import { needsAttention } from '@/domain/outboxDescriptions';
import { describeTicket, isUnsentUrgent } from '@/domain/ticketDescriptions';
import { isOverdue } from '@/domain/ticketFilters';
import type { TicketListItem } from '@/domain/ticketViews';
import { formatAge } from '@/domain/timeFormats';

import { PriorityLabel } from '../PriorityLabel';
import { StatusChip } from '../StatusChip';

interface TicketRowProps {
  ticket: TicketListItem;
  nowMs: number;
  onOpen: (ticketId: string) => void;
}

export const TicketRow = memo(function TicketRow({
  ticket,
  nowMs,
  onOpen,
}: TicketRowProps): ReactElement {
  const syncState = ticket.sync?.state;
  return (
    <Card style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: priorityStripeColors[ticket.priority] }]} />
      <Touchable
        aria-label={describeTicket(ticket, nowMs)}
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
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.title}>
            {ticket.location}
          </AppText>
          {isOverdue(ticket, nowMs) && (
            <Chip variant="plain" label="Overdue" icon="alarm" color="error" />
          )}
        </View>
        <View style={styles.statusRow}>
          <StatusChip status={ticket.status} />
          <PriorityLabel priority={ticket.priority} />
          <View style={styles.activity}>
            {syncState && !needsAttention(syncState) ? (
              <SyncLabel state={syncState} />
            ) : (
              <AppText variant="caption" color="textSecondary">
                {formatAge(ticket.updatedAt, nowMs)}
              </AppText>
            )}
            {ticket.assignee && <Avatar name={ticket.assignee.displayName} size={24} />}
          </View>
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
  title: { flex: 1 },
  number: { flexShrink: 0, lineHeight: 22 },
  locationRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 6,
  },
  activity: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
  warning: { marginTop: 6 },
  failure: { gap: spacing.sm, paddingLeft: 18, paddingRight: 14, paddingBottom: spacing.md },
});
