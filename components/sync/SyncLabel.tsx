import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { needsAttention, SYNC_STATE_LABELS } from '@/domain/outbox/outboxDescriptions';
import type { SyncState } from '@/domain/outbox/outboxItem';

const ICONS: Record<SyncState, IconName> = {
  pending: 'cloud-upload-outline',
  waitingForWifi: 'wifi',
  failed: 'alert-circle',
  rejected: 'alert-circle',
  reverted: 'arrow-undo',
};

export function SyncLabel({ state }: { state: SyncState }): ReactElement {
  const color = needsAttention(state) ? 'error' : 'warning';
  return (
    <Chip variant="plain" label={SYNC_STATE_LABELS[state]} icon={ICONS[state]} color={color} />
  );
}
