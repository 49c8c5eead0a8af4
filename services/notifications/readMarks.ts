import type { ApiClient } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { markNotificationsRead } from '@/services/api/notifications';
import type { KeyValueStore } from '@/services/storage/KeyValueStore';

type Storage = Pick<KeyValueStore, 'read' | 'write'>;

const STORAGE_KEY = 'unsentReadMarks';
/** Keeps a request under the API's body limit of 64 KiB. */
const MAX_ID_COUNT = 1000;

async function readUnsentIds(storage: Storage): Promise<string[]> {
  return (await storage.read<string[]>(STORAGE_KEY)) ?? [];
}

/** Marks notifications as read on the server, or stores their IDs if the request fails. */
export async function sendReadMarks(
  api: ApiClient,
  storage: Storage,
  notificationIds: string[],
): Promise<void> {
  try {
    await markNotificationsRead(api, notificationIds);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    await storage.write(STORAGE_KEY, [...(await readUnsentIds(storage)), ...notificationIds]);
  }
}

/** Precedes each fetch of the list, which would otherwise show those notifications as unread. */
export async function resendReadMarks(api: ApiClient, storage: Storage): Promise<void> {
  const notificationIds = (await readUnsentIds(storage)).slice(0, MAX_ID_COUNT);
  if (notificationIds.length > 0) {
    await markNotificationsRead(api, notificationIds);
    const remainingIds = (await readUnsentIds(storage)).filter(
      (id) => !notificationIds.includes(id),
    );
    await storage.write(STORAGE_KEY, remainingIds);
  }
}
