import { useRuntime } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/useObservable';

export function useIsOnline(): boolean {
  return useObservable(useRuntime().monitor.isOnline);
}
