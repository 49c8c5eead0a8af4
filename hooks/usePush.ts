import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { registerPushToken } from '@/services/api/notifications';

import { useApiClient } from './useApiClient';
import { useMarkRead } from './useMarkRead';
import { NOTIFICATIONS_QUERY_KEY } from './useNotifications';
import { useRefreshTickets } from './useRefreshTickets';
import { useServices } from './useServices';

const DEVICE_TOKEN_QUERY_KEY = ['deviceToken'];

/** Such a query runs once per start, and after a failure again on reconnect and on foreground. */
const UNTIL_SUCCESS = {
  staleTime: Infinity,
  gcTime: 0,
  refetchOnReconnect: true,
  refetchOnWindowFocus: true,
};

function usePushRegistration(): void {
  const api = useApiClient();
  const { push } = useServices();

  const { data: deviceToken } = useQuery({
    ...UNTIL_SUCCESS,
    queryKey: DEVICE_TOKEN_QUERY_KEY,
    queryFn: () => push.getToken(),
  });
  useQuery({
    ...UNTIL_SUCCESS,
    queryKey: ['pushRegistration', deviceToken],
    queryFn: deviceToken ? () => registerPushToken(api, deviceToken).then(() => true) : skipToken,
  });
}

/** Registers the phone for the signed-in user's pushes and handles them. Mount it once. */
export function usePush(onOpenTicket: (ticketId: string) => void): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const refreshTickets = useRefreshTickets();
  const { markTicketRead } = useMarkRead();
  usePushRegistration();

  const handleReceive = useEffectEvent(() => {
    refreshTickets();
    void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
  });

  const handleOpen = useEffectEvent((ticketId: string) => {
    onOpenTicket(ticketId);
    void markTicketRead(ticketId);
  });

  useEffect(
    () =>
      push.subscribe({
        onTokenChange: (deviceToken) =>
          queryClient.setQueryData(DEVICE_TOKEN_QUERY_KEY, deviceToken),
        onReceive: () => handleReceive(),
        onOpen: (ticketId) => handleOpen(ticketId),
      }),
    [push, queryClient],
  );
}
