import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import { useCachedPagedQuery } from '@/hooks/api/useCachedPagedQuery';
import { fetchMembers } from '@/services/api/members';
import type { MemberPage } from '@/types/models';

/** The prefix of every member list's query key. */
export const MEMBERS_QUERY_KEY = ['members'];
export const TEAM_QUERY_KEY = [...MEMBERS_QUERY_KEY, 'team'];

export type MembersQuery = UseInfiniteQueryResult<InfiniteData<MemberPage>>;

export function useMembers(searchQuery: string): MembersQuery {
  return useCachedPagedQuery({
    queryKey: [...TEAM_QUERY_KEY, searchQuery],
    queryFn: (api, cursor) => fetchMembers(api, { q: searchQuery, cursor }),
    isPersisted: searchQuery === '',
    staleTime: 0,
  });
}
