import { useCallback, useState } from 'react';

export interface ManualRefresh {
  /** Covers only a refresh that the user requested, not a poll or a background refetch. */
  isRefreshing: boolean;
  refresh: () => void;
}

/** `refetch` must not reject, as is the case for React Query's. */
export function useManualRefresh(refetch: () => Promise<unknown>): ManualRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(() => {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }, [refetch]);
  return { isRefreshing, refresh };
}
