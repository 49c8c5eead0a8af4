import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useApiClient } from '@/hooks/api/useApiClient';
import { useIsForeground } from '@/hooks/device/useIsForeground';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useRefreshTickets } from '@/hooks/tickets/useRefreshTickets';
import { useServices } from '@/hooks/useServices';
import { createTokenRegistrar } from '@/services/notifications/tokenRegistrar';

import { useMarkRead } from './useMarkRead';
import { NOTIFICATIONS_QUERY_KEY } from './useNotifications';

/** Registers the phone for the signed-in user's pushes and handles them. Mount it once. */
export function usePush(onOpenTicket: (ticketId: string) => void): void {
  const { crashReporter, push } = useServices();
  const api = useApiClient();
  const queryClient = useQueryClient();
  const refreshTickets = useRefreshTickets();
  const { markTicketRead } = useMarkRead();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const registerToken = useMemo(
    () => createTokenRegistrar(api, { crashReporter, push }),
    [api, crashReporter, push],
  );

  // A failed registration is repeated on reconnect and on return to the foreground.
  useEffect(() => {
    if (isOnline && isForeground) {
      registerToken();
    }
  }, [isForeground, isOnline, registerToken]);

  const handleReceive = useEffectEvent(() => {
    refreshTickets();
    void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
  });

  const handleOpen = useEffectEvent((ticketId: string) => {
    onOpenTicket(ticketId);
    markTicketRead(ticketId);
  });

  useEffect(
    () =>
      push.subscribe({
        onTokenChange: registerToken,
        onReceive: () => handleReceive(),
        onOpen: (ticketId) => handleOpen(ticketId),
      }),
    [push, registerToken],
  );
}
