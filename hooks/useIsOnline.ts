import { useRuntime } from '@/contexts/ServicesContext';

import { useObservable } from './useObservable';

export function useIsOnline(): boolean {
  return useObservable(useRuntime().monitor.isOnline);
}
