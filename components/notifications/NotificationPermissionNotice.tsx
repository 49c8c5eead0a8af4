import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { usePermission } from '@/hooks/device/usePermission';
import { useServices } from '@/hooks/useServices';

/** Renders nothing while the phone allows the app's notifications. */
export function NotificationPermissionNotice(): ReactElement | null {
  const { push, systemSettings } = useServices();
  const { status, requestPermission } = usePermission(push.permission);

  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title="Notifications are off"
      message="This phone won’t alert you, even to urgent tickets."
      action={
        status === 'denied'
          ? { label: 'Open settings', onPress: () => void systemSettings.openSettings() }
          : { label: 'Turn on', onPress: () => void requestPermission() }
      }
    />
  );
}
