import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { formatCount } from '@/domain/labels';
import { needsAttention } from '@/domain/outbox/outboxDescriptions';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useOutboxItems } from '@/hooks/outbox/useOutboxItems';

/** Reports a missing connection or delayed changes, and opens Pending changes when there are any. */
export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const entries = useOutboxItems();
  const failedCount = entries.filter(({ sync }) => needsAttention(sync.state)).length;
  const openPendingChanges = (): void => navigation.navigate('PendingChanges');

  if (!isOnline) {
    const hasEntries = entries.length > 0;
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title="You’re offline"
        message={
          hasEntries
            ? `${formatCount(entries.length, 'change')} saved here until you’re back.`
            : 'We’ll send your changes when you’re back.'
        }
        onPress={hasEntries ? openPendingChanges : undefined}
      />
    );
  }
  if (failedCount > 0) {
    return (
      <Banner
        tone="error"
        title={`${formatCount(failedCount, 'change')} couldn’t be sent`}
        message="Tap to see why."
        onPress={openPendingChanges}
      />
    );
  }
  // Every write passes through the outbox, so a first attempt in flight is not a delay.
  if (entries.some((entry) => entry.attemptCount > 0 || entry.sync.state === 'waitingForWifi')) {
    return (
      <Banner
        tone="info"
        icon="cloud-upload"
        message={`${formatCount(entries.length, 'change')} waiting to send`}
        onPress={openPendingChanges}
      />
    );
  }
  return null;
}
