import { useSyncExternalStore } from 'react';

import { useRuntime } from '@/contexts/ServicesContext';
import { useSessionState } from '@/contexts/SessionContext';
import { Observable } from '@/services/Observable';
import type { SessionManager } from '@/services/session/SessionManager';
import type { User } from '@/types/models';

const NO_USER = new Observable(null);

type SessionControls = Pick<SessionManager, 'signIn' | 'signUp' | 'resetPassword' | 'signOut'> & {
  user: User | null;
  /** Whether the server ended the previous session. */
  hasExpired: boolean;
};

export function useSession(): SessionControls {
  const { signIn, signUp, resetPassword, signOut } = useRuntime().sessionManager;
  const { session, hasExpired } = useSessionState();
  const { subscribe, getValue } = session?.user ?? NO_USER;
  const user = useSyncExternalStore<User | null>(subscribe, getValue);
  return { user, hasExpired, signIn, signUp, resetPassword, signOut };
}
