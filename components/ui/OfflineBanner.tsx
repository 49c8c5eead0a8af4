import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/device/useIsOnline';

import { Banner } from './Banner';

/** While the phone is offline, shows `message` to explain which controls need a connection. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Banner tone="warning" icon="cloud-offline" title="You’re offline" message={message} />
  );
}
