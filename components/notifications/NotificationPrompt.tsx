import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/constants/theme';
import { usePreferences } from '@/hooks/account/usePreferences';
import { usePermission } from '@/hooks/device/usePermission';
import { useServices } from '@/hooks/useServices';

/** Gives the reason before the system prompt, which iOS shows only once. */
export function NotificationPrompt(): ReactElement | null {
  const { status, requestPermission } = usePermission(useServices().push.permission);
  const { preferences, updatePreferences } = usePreferences();
  const dismissPrompt = (): void => updatePreferences({ hasAnsweredNotificationPrompt: true });

  if (status !== 'undetermined' || preferences.hasAnsweredNotificationPrompt) {
    return null;
  }
  return (
    <Card highlighted style={styles.card}>
      <View style={styles.reason}>
        <IconTile icon="notifications" size={40} />
        <View style={styles.texts}>
          <AppText weight="semibold">Turn on notifications</AppText>
          <AppText variant="caption" color="textSecondary">
            Know at once when a ticket changes.
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button variant="ghost" size="small" label="Later" onPress={dismissPrompt} />
        <Button
          size="small"
          label="Turn on"
          onPress={() => void requestPermission().finally(dismissPrompt)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
