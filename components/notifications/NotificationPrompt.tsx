import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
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
    <Banner
      tone="info"
      icon="notifications"
      title="Turn on notifications"
      message="Know at once when a ticket changes."
      action={{ label: 'Turn on', onPress: () => void requestPermission().finally(dismissPrompt) }}
      dismissAction={{ label: 'Later', onPress: dismissPrompt }}
    />
  );
}
