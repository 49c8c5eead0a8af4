import type { UseQueryResult } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useCachedQuery } from '@/hooks/api/useCachedQuery';
import type { ApiClient } from '@/services/api/client';
import { fetchMembers } from '@/services/api/members';
import type { Member } from '@/types/models';

import { MEMBERS_QUERY_KEY } from './useMembers';

const PREFETCH_STALE_TIME_MS = 60 * 60_000;

/** Fetches every page, because the assign sheet lists and searches members offline. */
async function fetchAssignableMembers(api: ApiClient): Promise<Member[]> {
  const members: Member[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchMembers(api, { assignable: true, cursor });
    members.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return members;
}

export function useAssignableMembers(staleTime = 0): UseQueryResult<Member[]> {
  const { role } = useCurrentUser();
  return useCachedQuery({
    queryKey: [...MEMBERS_QUERY_KEY, { assignable: true }],
    queryFn: fetchAssignableMembers,
    enabled: role === 'supervisor',
    staleTime,
  });
}

/** Keeps a stored copy, so that a supervisor's first assignment can be made offline. */
export function usePrefetchAssignableMembers(): void {
  useAssignableMembers(PREFETCH_STALE_TIME_MS);
}
