import { DELETE_CACHED_VALUES, KeyValueStore } from '@/services/storage/KeyValueStore';
import type { LocalDatabase } from '@/services/storage/LocalDatabase';
import { DELETE_CACHED_TICKETS } from '@/services/storage/ticketTable';
import type { User } from '@/types/models';

const USER_KEY = 'user';

export function readCachedUser(database: LocalDatabase, userId: string): Promise<User | undefined> {
  return new KeyValueStore(database, `cache:${userId}`).read(USER_KEY);
}

export function writeCachedUser(database: LocalDatabase, user: User): Promise<void> {
  return new KeyValueStore(database, `cache:${user.id}`).write(USER_KEY, user);
}

/** Deletes every copy of server data. Outbox items and drafts remain for their owners. */
export function deleteCachedData(database: LocalDatabase): Promise<void> {
  return database.commit([DELETE_CACHED_TICKETS, DELETE_CACHED_VALUES]);
}
