import type { Push, PushListener } from '@/services/device/push';

import { createFakePermission, type FakePermission } from './permission';

export interface FakePush extends Push {
  permission: FakePermission;
  /** The current subscriber. A test calls it to deliver a push, a tap or a new token. */
  listener?: PushListener;
  /** The ticket of a push that was tapped before the app subscribed. */
  launchTicketId?: string;
  dismissCount: number;
}

export function createFakePush(): FakePush {
  const push: FakePush = {
    permission: createFakePermission('granted'),
    dismissCount: 0,
    getToken: async () => ({ token: 'device-token', platform: 'android' }),
    subscribe(listener) {
      push.listener = listener;
      const ticketId = push.launchTicketId;
      if (ticketId) {
        push.launchTicketId = undefined;
        listener.onOpen(ticketId);
      }
      return () => {
        push.listener = undefined;
      };
    },
    async dismissNotifications() {
      push.dismissCount += 1;
    },
  };
  return push;
}
