import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useIsOnline } from '@/hooks/device/useIsOnline';

import { PendingDeletionNotice } from './PendingDeletionNotice';
import { RequestDeletionRow } from './RequestDeletionRow';
import { SettingsSection } from './SettingsSection';
import { SignOutRow } from './SignOutRow';

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const { deletionRequest } = useCurrentUser();
  const isOnline = useIsOnline();
  return (
    <SettingsSection title="Account">
      <ListGroup>
        <ListRow
          title="Change password"
          icon="key-outline"
          iconColor="closed"
          showsChevron
          disabled={!isOnline}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutRow />
        {deletionRequest ? (
          <PendingDeletionNotice request={deletionRequest} />
        ) : (
          <RequestDeletionRow />
        )}
      </ListGroup>
    </SettingsSection>
  );
}
