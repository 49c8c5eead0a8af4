import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SyncLabel } from '@/components/sync/SyncLabel';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { radius, spacing, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { PRIORITIES, STATUSES } from '@/domain/labels';
import { describeEvent } from '@/domain/tickets/eventDescriptions';
import type { EventView } from '@/domain/tickets/ticketViews';
import { formatEventTime } from '@/domain/timeFormats';

import { PRIORITY_ICONS, STATUS_ICONS } from '../ticketIcons';

function getEventIcon({ type, toValue }: EventView): { icon: IconName; color: ColorName } {
  switch (type) {
    case 'created':
      return { icon: 'add', color: 'open' };
    case 'assigned':
      return { icon: 'person', color: 'accent' };
    case 'comment':
      return { icon: 'chatbubble', color: 'closed' };
    case 'edited':
      return { icon: 'pencil', color: 'closed' };
    case 'priority_changed': {
      const priority = PRIORITIES.find((candidate) => candidate === toValue) ?? 'medium';
      return { icon: PRIORITY_ICONS[priority], color: priority };
    }
    case 'status_changed': {
      const status = STATUSES.find((candidate) => candidate === toValue) ?? 'open';
      return { icon: STATUS_ICONS[status], color: status };
    }
  }
}

interface TimelineEventProps {
  event: EventView;
  isLast: boolean;
  nowMs: number;
}

export const TimelineEvent = memo(function TimelineEvent({
  event,
  isLast,
  nowMs,
}: TimelineEventProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.marker}>
        <IconTile {...getEventIcon(event)} shape="circle" size={28} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText variant="caption" style={styles.description}>
            <AppText variant="caption" weight="semibold">
              {event.actor.displayName}
            </AppText>{' '}
            {describeEvent(event)}
          </AppText>
          {event.sync ? (
            <SyncLabel state={event.sync.state} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {formatEventTime(event.occurredAt, nowMs)}
            </AppText>
          )}
        </View>
        {!!event.text && (
          <View style={styles.bubble}>
            <AppText selectable>{event.text}</AppText>
          </View>
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  line: { flex: 1, width: 2, minHeight: spacing.sm, backgroundColor: colors.muted },
  content: { flex: 1, gap: 6, paddingTop: 5, paddingBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  description: { flexGrow: 1, flexBasis: 140, minWidth: 0 },
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
