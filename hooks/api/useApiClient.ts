import { useUserSession } from '@/contexts/SessionContext';
import type { ApiClient } from '@/services/api/client';

export function useApiClient(): ApiClient {
  return useUserSession().stores.api;
}
