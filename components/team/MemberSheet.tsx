import type { ReactElement } from 'react';

import { DividedList } from '@/components/ui/DividedList';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import type { Member, Role } from '@/types/models';

import { ROLE_OPTIONS } from './roleOptions';

interface MemberSheetProps {
  member: Member;
  isCurrentUser: boolean;
  onSelectRole: (role: Role) => void;
  onResetPassword: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function MemberSheet({
  member,
  isCurrentUser,
  onSelectRole,
  onResetPassword,
  onRemove,
  onClose,
}: MemberSheetProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <OptionSheet
      visible
      title={member.displayName}
      subtitle={isOnline ? member.email : 'You’re offline. Changing a member needs a connection.'}
      options={Object.values(ROLE_OPTIONS).map((option) => ({ ...option, disabled: !isOnline }))}
      value={member.role}
      onSelect={onSelectRole}
      onClose={onClose}
    >
      {!isCurrentUser && (
        <DividedList dividerInset={spacing.lg}>
          <ListRow
            title="Reset password"
            icon="key-outline"
            iconColor="closed"
            disabled={!isOnline}
            onPress={onResetPassword}
          />
          <ListRow
            title="Remove from team"
            icon="person-remove-outline"
            destructive
            disabled={!isOnline}
            onPress={onRemove}
          />
        </DividedList>
      )}
    </OptionSheet>
  );
}
