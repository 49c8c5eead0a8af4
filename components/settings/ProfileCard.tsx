import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';
import { ROLE_LABELS } from '@/domain/labels';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useOrganisation } from '@/hooks/organisation/useOrganisation';

import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileCard(): ReactElement {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { data: organisation } = useOrganisation();
  const [isEditing, setIsEditing] = useState(false);
  const roleLabel = ROLE_LABELS[user.role];

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={user.displayName} />}
        title={user.displayName}
        subtitle={organisation ? `${roleLabel} · ${organisation.name}` : roleLabel}
        trailing={
          <View style={styles.editButton}>
            <IconButton
              icon="pencil"
              label="Edit your name"
              disabled={!isOnline}
              onPress={() => setIsEditing(true)}
            />
          </View>
        }
      />
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  editButton: { marginHorizontal: -spacing.md },
});
