/** `undetermined` means that the user has not been asked yet. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** One system permission, such as the camera's. */
export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one, and returns the resulting status. */
  request(): Promise<PermissionStatus>;
}

type ExpoPermissionCall = () => Promise<{ status: PermissionStatus }>;

/** Adapts an Expo module's `get…PermissionsAsync` and `request…PermissionsAsync` functions. */
export function createExpoPermission(
  getPermission: ExpoPermissionCall,
  requestPermission: ExpoPermissionCall,
): Permission {
  return {
    getStatus: async () => (await getPermission()).status,
    request: async () => (await requestPermission()).status,
  };
}
