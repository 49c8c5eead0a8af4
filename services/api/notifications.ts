import type { NotificationPage, PushTokenInput } from '@/types/models';

import type { ApiClient } from './client';

export function fetchNotifications(api: ApiClient, cursor?: string): Promise<NotificationPage> {
  return api.get('/notifications', { cursor });
}

/** Marks all of the user's notifications when `notificationIds` is undefined. */
export function markNotificationsRead(
  api: ApiClient,
  notificationIds: string[] | undefined,
): Promise<void> {
  return api.post('/notifications/read', { notificationIds });
}

export function registerPushToken(api: ApiClient, deviceToken: PushTokenInput): Promise<void> {
  return api.put('/me/push-token', deviceToken);
}
