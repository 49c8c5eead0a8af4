import type { Member, MemberPage, ResetCode, Role } from '@/types/models';

import type { ApiClient } from './client';

interface MemberQuery {
  q?: string;
  assignable?: boolean;
  cursor?: string;
}

export function fetchMembers(api: ApiClient, query: MemberQuery): Promise<MemberPage> {
  return api.get('/members', { ...query, q: query.q || undefined });
}

export function updateMemberRole(api: ApiClient, memberId: string, role: Role): Promise<Member> {
  return api.patch(`/members/${memberId}`, { role });
}

export function deleteMember(api: ApiClient, memberId: string): Promise<void> {
  return api.delete(`/members/${memberId}`);
}

export function createResetCode(api: ApiClient, memberId: string): Promise<ResetCode> {
  return api.post(`/members/${memberId}/reset-code`);
}
