import { useRuntime } from '@/contexts/ServicesContext';

import { useObservable } from './useObservable';

export function useIsForeground(): boolean {
  return useObservable(useRuntime().monitor.isForeground);
}
