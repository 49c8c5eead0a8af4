import { QueryClient } from '@tanstack/react-query';

/**
 * Requests always run, because the phone's network state can be wrong, and fail at once.
 * `UserSession` refetches stale queries on reconnect and on return to the foreground.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        // Restored data must stay available offline, however long it goes unused.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}
