import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useContext, useMemo, useSyncExternalStore } from 'react';

import { createQueryClient } from '@/services/queryClient';
import type { SessionState } from '@/services/session/SessionManager';
import type { UserSession } from '@/services/session/UserSession';

import { useRuntime } from './ServicesContext';

const SessionContext = createContext<SessionState | undefined>(undefined);

/** Each session, and each signed-out period, has its own query client. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const { subscribe, getValue } = useRuntime().sessionManager.state;
  const state = useSyncExternalStore(subscribe, getValue);
  const queryClient = useMemo(
    () => state.session?.stores.queryClient ?? createQueryClient(),
    [state],
  );

  return (
    <SessionContext value={state}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSessionState(): SessionState {
  const state = useContext(SessionContext);
  if (!state) {
    throw new Error('useSessionState requires a SessionProvider ancestor');
  }
  return state;
}

/** For components that are mounted only while a user is signed in. */
export function useUserSession(): UserSession {
  const { session } = useSessionState();
  if (!session) {
    throw new Error('useUserSession requires a signed-in user');
  }
  return session;
}
