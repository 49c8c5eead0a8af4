import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmRequestSheet } from '@/components/ui/ConfirmRequestSheet';
import { useToast } from '@/contexts/ToastContext';
import { ROLE_LABELS } from '@/domain/labels';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useTeamActions } from '@/hooks/organisation/useTeamActions';
import { getErrorMessage } from '@/services/api/errors';
import type { Member, Role } from '@/types/models';

import { MemberSheet } from './MemberSheet';
import { ResetCodeSheet } from './ResetCodeSheet';

export type MemberStep =
  | { name: 'menu' | 'resetCode' | 'removal'; member: Member }
  | { name: 'selfDemotion'; member: Member; role: Role };

interface MemberActionsProps {
  step: MemberStep | undefined;
  onStepChange: (step: MemberStep | undefined) => void;
}

/** Shows the sheet for the current `step` of managing a member. */
export function MemberActions({ step, onStepChange }: MemberActionsProps): ReactElement | null {
  const user = useCurrentUser();
  const { changeRole, removeMember } = useTeamActions();
  const { showToast } = useToast();
  const roleChange = useMutation({
    mutationFn: ({ id, role }: Member) => changeRole(id, role),
    onMutate: () => showToast('Changing role…', 'info'),
    onSuccess: (_, { displayName, role }) =>
      showToast(`${displayName} is now a ${ROLE_LABELS[role].toLowerCase()}`),
    onError: (error) => showToast(`Role not changed. ${getErrorMessage(error)}`, 'error'),
  });
  if (!step) {
    return null;
  }

  const { member } = step;
  const isCurrentUser = member.id === user.id;
  const closeSheet = (): void => onStepChange(undefined);

  function selectRole(role: Role): void {
    if (role === member.role) {
      return;
    }
    if (isCurrentUser) {
      onStepChange({ name: 'selfDemotion', member, role });
    } else {
      roleChange.mutate({ ...member, role });
    }
  }

  async function confirmRemoval(): Promise<void> {
    await removeMember(member.id);
    showToast(`${member.displayName} was removed`);
  }

  switch (step.name) {
    case 'menu':
      return (
        <MemberSheet
          member={member}
          isCurrentUser={isCurrentUser}
          onSelectRole={selectRole}
          onResetPassword={() => onStepChange({ name: 'resetCode', member })}
          onRemove={() => onStepChange({ name: 'removal', member })}
          onClose={closeSheet}
        />
      );
    case 'resetCode':
      return <ResetCodeSheet member={member} onClose={closeSheet} />;
    case 'removal':
      return (
        <ConfirmRequestSheet
          title={`Remove ${member.displayName}?`}
          message="They lose access at once, and their open and in-progress tickets go to a supervisor. The invite code is replaced too, so they can’t rejoin with it."
          confirmLabel="Remove"
          destructive
          sendRequest={confirmRemoval}
          onClose={closeSheet}
        />
      );
    case 'selfDemotion':
      return (
        <ConfirmRequestSheet
          title={`Become a ${ROLE_LABELS[step.role].toLowerCase()}?`}
          message="You’ll no longer see all tickets or manage the team. Only another supervisor can change you back."
          confirmLabel="Change my role"
          destructive
          sendRequest={() => changeRole(member.id, step.role)}
          onClose={closeSheet}
        />
      );
  }
}
