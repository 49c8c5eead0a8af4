import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import { fetchMembers } from '@/services/api/members';
import type { MemberPage } from '@/types/models';

import { useCachedPagedQuery } from './useCachedPagedQuery';

/** The prefix of every member list's query key. */
export const MEMBERS_QUERY_KEY = ['members'];

export type MembersQuery = UseInfiniteQueryResult<InfiniteData<MemberPage>>;

export function useMembers(q: string): MembersQuery {
  return useCachedPagedQuery({
    queryKey: [...MEMBERS_QUERY_KEY, 'team', q],
    queryFn: (api, cursor) => fetchMembers(api, { q, cursor }),
    isPersisted: q === '',
    staleTime: 0,
  });
}
