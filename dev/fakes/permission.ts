import type { Permission, PermissionStatus } from '@/services/device/permission';

export interface FakePermission extends Permission {
  status: PermissionStatus;
  /** What the user chooses at the system prompt. */
  promptResult: 'granted' | 'denied';
}

export function createFakePermission(status: PermissionStatus = 'undetermined'): FakePermission {
  const permission: FakePermission = {
    status,
    promptResult: 'granted',
    getStatus: async () => permission.status,
    async request() {
      if (permission.status === 'undetermined') {
        permission.status = permission.promptResult;
      }
      return permission.status;
    },
  };
  return permission;
}
