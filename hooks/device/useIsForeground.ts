import { useRuntime } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/useObservable';

export function useIsForeground(): boolean {
  return useObservable(useRuntime().monitor.isForeground);
}
