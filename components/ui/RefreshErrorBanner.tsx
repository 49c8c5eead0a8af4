import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/device/useIsOnline';
import { getErrorMessage } from '@/services/api/errors';

import { Banner } from './Banner';

interface RefreshErrorBannerProps {
  title: string;
  error: Error | null;
  onRetry: () => void;
}

/** Reports a failed refresh above cached content. Offline, `OfflineBanner` explains it instead. */
export function RefreshErrorBanner({
  title,
  error,
  onRetry,
}: RefreshErrorBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline || !error) {
    return null;
  }
  return (
    <Banner
      tone="error"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
