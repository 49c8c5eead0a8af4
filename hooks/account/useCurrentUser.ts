import { useUserSession } from '@/contexts/SessionContext';
import { useObservable } from '@/hooks/useObservable';
import type { User } from '@/types/models';

export function useCurrentUser(): User {
  return useObservable(useUserSession().user);
}
