import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmRequestSheet } from '@/components/ui/ConfirmRequestSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useToast } from '@/contexts/ToastContext';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useTeamActions } from '@/hooks/organisation/useTeamActions';

import { CodeDisplay } from './CodeDisplay';

interface InviteCardProps {
  organisationName: string;
  inviteCode: string;
}

export function InviteCard({ organisationName, inviteCode }: InviteCardProps): ReactElement {
  const { replaceInviteCode } = useTeamActions();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  async function replaceCode(): Promise<void> {
    await replaceInviteCode();
    showToast('Invite code replaced');
  }

  return (
    <Card highlighted>
      <AppText role="heading" variant="sectionLabel" color="textSecondary" align="center">
        Invite code
      </AppText>
      <CodeDisplay
        code={inviteCode}
        caption="New members join as reporters."
        shareMessage={`Join ${organisationName} on Snagline. Open the app, choose Sign up and enter this invite code: ${inviteCode}`}
      />
      <View style={styles.corner}>
        <IconButton
          icon="sync"
          label="Replace invite code"
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmRequestSheet
          title="Replace the invite code?"
          message="The current code stops working at once. Members who have already joined keep their access."
          confirmLabel="Replace code"
          destructive
          sendRequest={replaceCode}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: 0, right: 2 } });
