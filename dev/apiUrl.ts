import Constants from 'expo-constants';
import { Platform } from 'react-native';

/**
 * The development API is on the host that served the bundle, one port below it: 8080 for Metro's
 * default of 8081.
 */
export function getDevelopmentApiUrl(): string {
  const bundleHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  if (!bundleHost) {
    throw new Error('expoConfig.hostUri is missing: load the development entry from Metro');
  }
  const { hostname, port } = new URL(`http://${bundleHost}`);
  return `http://${hostname}:${Number(port) - 1}`;
}
