import { useMemo } from 'react';

import { useUserSession } from '@/contexts/SessionContext';
import {
  cancelDeletionRequest,
  changePassword,
  createDeletionRequest,
  updateCurrentUser,
} from '@/services/api/me';
import type { PasswordChangeInput, UserUpdate } from '@/types/models';

interface AccountActions {
  updateUser(update: UserUpdate): Promise<void>;
  changePassword(input: PasswordChangeInput): Promise<void>;
  requestDeletion(): Promise<void>;
  cancelDeletion(requestId: string): Promise<void>;
  refreshUser(): Promise<void>;
}

/** These actions need a connection. Each updates the result of `useCurrentUser`. */
export function useAccountActions(): AccountActions {
  const session = useUserSession();

  return useMemo(() => {
    const { api } = session.stores;
    return {
      updateUser: async (update) => session.storeUser(await updateCurrentUser(api, update)),
      changePassword: (input) => changePassword(api, input),
      async requestDeletion() {
        const deletionRequest = await createDeletionRequest(api);
        await session.storeUser({ ...session.user.getValue(), deletionRequest });
      },
      async cancelDeletion(requestId) {
        await cancelDeletionRequest(api, requestId);
        await session.storeUser({ ...session.user.getValue(), deletionRequest: undefined });
      },
      refreshUser: () => session.refreshUser(),
    };
  }, [session]);
}
