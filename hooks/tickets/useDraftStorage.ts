import { useUserSession } from '@/contexts/SessionContext';
import type { KeyValueStore } from '@/services/storage/KeyValueStore';

type DraftStorage = Pick<KeyValueStore, 'read' | 'write' | 'remove'>;

/** Stores the user's unsubmitted input. It survives a restart and a sign-out, as do its files. */
export function useDraftStorage(): DraftStorage {
  return useUserSession().stores.drafts;
}
