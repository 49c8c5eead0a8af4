import { randomUUID } from 'node:crypto';

import type { Notification } from '@/types/models';

import type { FakeApi } from './FakeApi';

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    ticketId: randomUUID(),
    ticketNumber: 142,
    ticketTitle: 'Water leaking from ceiling',
    actor: { id: randomUUID(), displayName: 'Lee Tran' },
    kind: 'comment',
    priority: 'medium',
    read: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Serves `notifications` as one page, and applies read marks to them in place. */
export function serveNotifications(api: FakeApi, notifications: Notification[]): void {
  api.mock
    .onGet('/notifications')
    .reply(() => [
      200,
      { items: notifications, unreadCount: notifications.filter(({ read }) => !read).length },
    ]);
  api.mock.onPost('/notifications/read').reply(({ data }) => {
    const { notificationIds } = JSON.parse(data);
    for (const notification of notifications) {
      notification.read ||= notificationIds?.includes(notification.id) ?? true;
    }
    return [204];
  });
}
