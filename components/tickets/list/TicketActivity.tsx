import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncLabel } from '@/components/sync/SyncLabel';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { needsAttention } from '@/domain/outbox/outboxDescriptions';
import type { TicketListItem } from '@/domain/tickets/ticketViews';

interface TicketActivityProps {
  ticket: TicketListItem;
  age: string;
}

/** The time of a row's last update, or its pending mark, and its assignee. */
export function TicketActivity({
  ticket: { sync, assignee },
  age,
}: TicketActivityProps): ReactElement {
  return (
    <View style={styles.activity}>
      {sync && !needsAttention(sync.state) ? (
        <SyncLabel state={sync.state} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {age}
        </AppText>
      )}
      {assignee && <Avatar name={assignee.displayName} size={24} />}
    </View>
  );
}

const styles = StyleSheet.create({
  activity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
});
