import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { PriorityLabel } from '@/components/tickets/PriorityLabel';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { formatTicketNumber, PRIORITY_LABELS } from '@/domain/labels';
import { describeNotification } from '@/domain/notifications';
import type { Notification } from '@/types/models';

import { getNotificationAppearance } from './notificationAppearance';

interface NotificationCardProps {
  notification: Notification;
  timeLabel: string;
  onPress: (notification: Notification) => void;
}

export const NotificationCard = memo(function NotificationCard({
  notification,
  timeLabel,
  onPress,
}: NotificationCardProps): ReactElement {
  const styles = useStyles();
  const { priority, read } = notification;
  const description = describeNotification(notification);
  const ticketName = `${formatTicketNumber(notification.ticketNumber)} ${notification.ticketTitle}`;
  const summary = `${description}: ${ticketName}, ${PRIORITY_LABELS[priority]} priority, ${timeLabel}`;

  return (
    <Card
      aria-label={read ? summary : `Unread. ${summary}`}
      highlighted={!read}
      onPress={() => onPress(notification)}
      style={styles.card}
    >
      <IconTile {...getNotificationAppearance(notification)} size={40} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText weight={read ? 'regular' : 'bold'}>{description}</AppText>
          {!read && <View style={styles.unreadDot} />}
        </View>
        <AppText variant="caption" color={read ? 'textSecondary' : 'text'} numberOfLines={2}>
          {ticketName}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {timeLabel}
          </AppText>
          {(priority === 'urgent' || priority === 'high') && <PriorityLabel priority={priority} />}
        </View>
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: spacing.md, padding: 14, marginBottom: spacing.md },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  unreadDot: {
    width: 8,
    height: 8,
    marginTop: 7,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
