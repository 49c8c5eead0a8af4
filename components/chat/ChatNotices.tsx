import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

const OFFLINE_MESSAGE = 'Assistant needs a connection – use the form';
const FORM_LABEL = 'Open the form';

interface ChatNoticeProps {
  onOpenForm: () => void;
}

/** Fills the screen when the phone is offline before the first message. */
export function ChatOfflineState({ onOpenForm }: ChatNoticeProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="cloud-offline-outline"
        title={OFFLINE_MESSAGE}
        message="The form works offline."
        action={{ label: FORM_LABEL, onPress: onOpenForm }}
      />
    </ScrollView>
  );
}

/** Replaces the composer when a conversation cannot continue. */
export function ChatUnavailableNotice({
  reason,
  onOpenForm,
}: ChatNoticeProps & { reason: 'offline' | 'quota' }): ReactElement {
  return (
    <>
      {reason === 'offline' ? (
        <Banner tone="warning" icon="cloud-offline-outline" message={OFFLINE_MESSAGE} />
      ) : (
        <Banner
          tone="info"
          message="You’ve used today’s messages. You can still report with the form."
        />
      )}
      <Button variant="outline" label={FORM_LABEL} onPress={onOpenForm} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
