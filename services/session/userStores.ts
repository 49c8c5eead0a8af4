import type { QueryClient } from '@tanstack/react-query';

import { ApiClient, type ApiCredentials } from '@/services/api/client';
import type { Environment } from '@/services/environment';
import { Observable } from '@/services/Observable';
import { Outbox } from '@/services/outbox/Outbox';
import { createQueryClient } from '@/services/queryClient';
import { KeyValueStore } from '@/services/storage/KeyValueStore';
import { TicketCache } from '@/services/tickets/TicketCache';
import { WriteLog } from '@/services/tickets/WriteLog';

export interface UploadProgress {
  attachmentId: string;
  fraction: number;
}

/** The state of one signed-in user. Nothing in it is shared with the phone's next user. */
export interface UserStores extends Environment {
  userId: string;
  api: ApiClient;
  /** Aborted when the session ends. */
  sessionSignal: AbortSignal;
  queryClient: QueryClient;
  outbox: Outbox;
  uploadProgress: Observable<UploadProgress | undefined>;
  ticketCache: TicketCache;
  writeLog: WriteLog;
  drafts: KeyValueStore;
  cachedValues: KeyValueStore;
  cachedQueries: KeyValueStore;
}

export function createUserStores(
  environment: Environment,
  userId: string,
  credentials: Required<ApiCredentials>,
): UserStores {
  const { database, monitor, services } = environment;
  return {
    ...environment,
    userId,
    api: new ApiClient(services.httpClient, monitor, credentials),
    sessionSignal: credentials.signal,
    queryClient: createQueryClient(),
    outbox: new Outbox(database, services.fileStore, userId),
    uploadProgress: new Observable<UploadProgress | undefined>(undefined),
    ticketCache: new TicketCache(database, userId),
    writeLog: new WriteLog(),
    drafts: new KeyValueStore(database, `drafts:${userId}`),
    cachedValues: new KeyValueStore(database, `cache:${userId}`),
    cachedQueries: new KeyValueStore(database, `cache:${userId}:queries`),
  };
}
