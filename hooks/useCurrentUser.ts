import { useUserSession } from '@/contexts/SessionContext';
import type { User } from '@/types/models';

import { useObservable } from './useObservable';

export function useCurrentUser(): User {
  return useObservable(useUserSession().user);
}
