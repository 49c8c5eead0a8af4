import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Permission, PermissionStatus } from '@/services/device/permission';

interface PermissionState {
  /** Undefined until the first check completes. */
  status: PermissionStatus | undefined;
  /** Prompts if necessary, and resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
}

/** Tracks a system permission, and checks it again when the user returns from system settings. */
export function usePermission(permission: Permission): PermissionState {
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const checkStatus = (): void => void permission.getStatus().then(setStatus);
    checkStatus();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        checkStatus();
      }
    });
    return () => subscription.remove();
  }, [permission]);

  const requestPermission = useCallback(async () => {
    const newStatus = await permission.request();
    setStatus(newStatus);
    return newStatus === 'granted';
  }, [permission]);

  return { status, requestPermission };
}
