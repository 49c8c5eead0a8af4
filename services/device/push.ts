import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Priority, PushTokenInput } from '@/types/models';

import type { Permission } from './permission';

export interface PushListener {
  onTokenChange(deviceToken: PushTokenInput): void;
  /** A push arrived while the app was in the foreground. */
  onReceive(): void;
  /** The user tapped a push. */
  onOpen(ticketId: string): void;
}

export interface Push {
  permission: Permission;
  /** Returns the FCM or APNs token. It needs a network connection, but not the permission. */
  getToken(): Promise<PushTokenInput>;
  /** Also reports a tap that came earlier, as on a cold start. Returns the unsubscribe function. */
  subscribe(listener: PushListener): () => void;
  /** Removes the app's notifications from the system tray. */
  dismissNotifications(): Promise<void>;
}

const { HIGH, DEFAULT, LOW } = Notifications.AndroidImportance;

/**
 * The server sends the ticket's priority as the channel ID. Android fixes a channel's importance
 * and sound when it is created. An absent `sound` selects the default sound.
 */
const ANDROID_CHANNELS: Record<Priority, Notifications.NotificationChannelInput> = {
  urgent: {
    name: 'Urgent tickets',
    importance: HIGH,
    enableVibrate: true,
    vibrationPattern: [0, 400, 200, 400, 200, 400],
  },
  high: { name: 'High priority tickets', importance: DEFAULT, enableVibrate: true },
  medium: { name: 'Medium priority tickets', importance: DEFAULT },
  low: { name: 'Low priority tickets', importance: LOW, sound: null },
};

async function createChannels(): Promise<void> {
  if (Platform.OS === 'android') {
    for (const [channelId, channel] of Object.entries(ANDROID_CHANNELS)) {
      await Notifications.setNotificationChannelAsync(channelId, channel);
    }
  }
}

function mapToken({ type, data }: Notifications.DevicePushToken): PushTokenInput {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
}

function subscribe(listener: PushListener): () => void {
  // Without a handler, the system hides a push that arrives in the foreground. The channel or the
  // payload still decides whether there is a sound to play.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const ticketId = response?.notification.request.content.data?.ticketId;
    if (typeof ticketId === 'string') {
      // Otherwise the next subscriber would receive the same tap.
      Notifications.clearLastNotificationResponse();
      listener.onOpen(ticketId);
    }
  }

  const subscriptions = [
    Notifications.addPushTokenListener((token) => listener.onTokenChange(mapToken(token))),
    Notifications.addNotificationReceivedListener(() => listener.onReceive()),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  handleResponse(Notifications.getLastNotificationResponse());

  return () => {
    Notifications.setNotificationHandler(null);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}

export function createExpoPush(): Push {
  return {
    permission: {
      async getStatus() {
        const { status, canAskAgain } = await Notifications.getPermissionsAsync();
        // Android 13 and later report `denied` even before the first prompt.
        return status === 'denied' && canAskAgain ? 'undetermined' : status;
      },
      async request() {
        await createChannels();
        return (await Notifications.requestPermissionsAsync()).status;
      },
    },
    async getToken() {
      await createChannels();
      return mapToken(await Notifications.getDevicePushTokenAsync());
    },
    subscribe,
    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
  };
}
