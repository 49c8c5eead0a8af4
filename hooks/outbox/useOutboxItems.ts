import { useMemo } from 'react';

import { useUserSession } from '@/contexts/SessionContext';
import { getSyncStatus, type OutboxEntry } from '@/domain/outbox/outboxItem';
import { useStableItems } from '@/hooks/ui/useStableItems';
import { useObservable } from '@/hooks/useObservable';

/** Returns the user's unsent items, oldest first. An unchanged item keeps its identity. */
export function useOutboxItems(): OutboxEntry[] {
  const { sender, stores } = useUserSession();
  const items = useObservable(stores.outbox.items);
  const canUploadVideo = useObservable(sender.canUploadVideo);

  const entries = useMemo(
    () => items.map((item) => ({ ...item, sync: getSyncStatus(item, canUploadVideo) })),
    [canUploadVideo, items],
  );
  return useStableItems(entries);
}
