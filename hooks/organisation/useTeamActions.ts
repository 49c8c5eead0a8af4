import { useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useApiClient } from '@/hooks/api/useApiClient';
import { useRefreshTickets } from '@/hooks/tickets/useRefreshTickets';
import { deleteMember, updateMemberRole } from '@/services/api/members';
import { createInviteCode } from '@/services/api/organisation';
import type { Member, MemberPage, Role } from '@/types/models';

import { MEMBERS_QUERY_KEY, TEAM_QUERY_KEY } from './useMembers';
import { ORGANISATION_QUERY_KEY } from './useOrganisation';

interface TeamActions {
  changeRole: (memberId: string, role: Role) => Promise<void>;
  removeMember: (memberId: string) => Promise<void>;
  replaceInviteCode: () => Promise<void>;
}

/** A supervisor's requests. Each updates the cached data that it changes. */
export function useTeamActions(): TeamActions {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const { refreshUser } = useAccountActions();
  const refreshTickets = useRefreshTickets();

  function updateCachedMembers(updateItems: (members: Member[]) => Member[]): void {
    queryClient.setQueriesData<InfiniteData<MemberPage>>(
      { queryKey: TEAM_QUERY_KEY },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
        },
    );
    void queryClient.invalidateQueries({ queryKey: MEMBERS_QUERY_KEY });
  }

  async function changeRole(memberId: string, role: Role): Promise<void> {
    const updatedMember = await updateMemberRole(api, memberId, role);
    if (memberId === user.id) {
      // The user is no longer a supervisor, so refetching the members would be a 403.
      await refreshUser();
      return;
    }
    updateCachedMembers((members) =>
      members.map((member) => (member.id === memberId ? updatedMember : member)),
    );
  }

  async function removeMember(memberId: string): Promise<void> {
    await deleteMember(api, memberId);
    updateCachedMembers((members) => members.filter((member) => member.id !== memberId));
    // Removal also reassigns the member's tickets and replaces the invite code.
    refreshTickets();
    await queryClient.invalidateQueries({ queryKey: ORGANISATION_QUERY_KEY });
  }

  async function replaceInviteCode(): Promise<void> {
    queryClient.setQueryData(ORGANISATION_QUERY_KEY, await createInviteCode(api));
  }

  return { changeRole, removeMember, replaceInviteCode };
}
