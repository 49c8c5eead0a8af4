import { isAxiosError } from 'axios';

import type { Push, PushListener } from '@/services/device/push';
import type { Services } from '@/services/Services';

import { createBrowserPermission } from './permission';
import { hidePushBanner, showPushBanner } from './pushBanner';

interface RecordedPush {
  id: string | number;
  title: string;
  body: string;
  ticketId: string;
}

const POLL_INTERVAL_MS = 2000;

/** Polls the development server's fake push sender, and shows each new push as a banner. */
export function createBrowserPush({
  httpClient,
  tokenStore,
}: Pick<Services, 'httpClient' | 'tokenStore'>): Push {
  const permission = createBrowserPermission('notifications');
  const deviceToken = crypto.randomUUID().replaceAll('-', '');

  async function fetchPushes(): Promise<RecordedPush[]> {
    const tokens = await tokenStore.readTokens();
    const response = await httpClient.get<{ items: RecordedPush[] }>('/dev/pushes', {
      headers: { Authorization: `Bearer ${tokens?.session?.token}` },
    });
    return response.data.items;
  }

  function subscribe(listener: PushListener): () => void {
    let knownIds: RecordedPush['id'][] | undefined;

    async function deliverNewPushes(): Promise<void> {
      const pushes = await fetchPushes();
      // The first response holds pushes from before this subscription.
      const newPush = pushes.findLast(({ id }) => knownIds && !knownIds.includes(id));
      knownIds = pushes.map(({ id }) => id);
      if (newPush && (await permission.getStatus()) === 'granted') {
        listener.onReceive();
        showPushBanner(newPush.title, newPush.body, () => listener.onOpen(newPush.ticketId));
      }
    }

    function pollPushes(): void {
      deliverNewPushes().catch((error: unknown) => {
        // The next poll repeats a failed request.
        if (!isAxiosError(error)) {
          throw error;
        }
      });
    }

    pollPushes();
    const timer = setInterval(pollPushes, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return {
    permission,
    getToken: async () => ({ token: deviceToken, platform: 'android' }),
    subscribe,
    dismissNotifications: async () => hidePushBanner(),
  };
}
