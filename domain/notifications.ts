import { isSameDay } from 'date-fns/isSameDay';

import { describeEvent } from '@/domain/tickets/eventDescriptions';
import type { Notification, NotificationPage, TicketEvent } from '@/types/models';

import { formatAge, formatClockTime, formatDay } from './timeFormats';

export type NotificationListRow =
  | { type: 'day'; key: string; label: string }
  | { type: 'notification'; key: string; notification: Notification; timeLabel: string };

const EVENT_TYPES = {
  created: 'created',
  status: 'status_changed',
  comment: 'comment',
  priority: 'priority_changed',
} as const satisfies Record<string, TicketEvent['type']>;

/** Returns who did what, such as "Lee Tran commented". */
export function describeNotification(notification: Notification): string {
  const { kind, fromValue, toValue, actor = { id: '', displayName: 'Someone' } } = notification;
  switch (kind) {
    case 'reminder':
      return 'Urgent ticket still unassigned';
    case 'assignment':
      return `${actor.displayName} assigned you`;
    default:
      return `${actor.displayName} ${describeEvent({ type: EVENT_TYPES[kind], actor, fromValue, toValue })}`;
  }
}

/** Returns "35 min ago" for today, and otherwise "16:20", since the day's heading has the date. */
function formatNotificationTime(createdAt: string, nowMs: number): string {
  if (nowMs - Date.parse(createdAt) < 60_000) {
    return formatAge(createdAt, nowMs);
  }
  return isSameDay(createdAt, nowMs)
    ? `${formatAge(createdAt, nowMs)} ago`
    : formatClockTime(createdAt);
}

/** Inserts a heading before each calendar day. `notifications` must be newest first. */
export function groupByDay(notifications: Notification[], nowMs: number): NotificationListRow[] {
  const rows: NotificationListRow[] = [];
  let previousDay: string | undefined;
  for (const notification of notifications) {
    // A phone whose clock is behind the server's would otherwise show "Tomorrow".
    const day = formatDay(Math.min(Date.parse(notification.createdAt), nowMs), nowMs);
    if (day !== previousDay) {
      rows.push({ type: 'day', key: day, label: day });
      previousDay = day;
    }
    const timeLabel = formatNotificationTime(notification.createdAt, nowMs);
    rows.push({ type: 'notification', key: notification.id, notification, timeLabel });
  }
  return rows;
}

/** Returns `pages` with the notifications marked as read: all if `notificationIds` is undefined. */
export function applyReadMarks(
  pages: NotificationPage[],
  notificationIds: string[] | undefined,
): NotificationPage[] {
  const isNewlyRead = ({ id, read }: Notification): boolean =>
    !read && (notificationIds?.includes(id) ?? true);
  const newlyReadCount = pages.flatMap((page) => page.items).filter(isNewlyRead).length;

  return pages.map((page) => ({
    ...page,
    unreadCount: notificationIds ? Math.max(0, page.unreadCount - newlyReadCount) : 0,
    items: page.items.map((item) => (isNewlyRead(item) ? { ...item, read: true } : item)),
  }));
}
