import { Linking } from 'react-native';

export interface Dialer {
  /** Opens the phone app with `phoneNumber`. Rejects on a device that cannot make calls. */
  dialNumber(phoneNumber: string): Promise<void>;
}

/**
 * Drops visual separators, and the "(0)" of "+44 (0)20 …", which is not dialled after a country
 * code. An unescaped "#" would start the URL's fragment.
 */
function buildTelephoneUrl(phoneNumber: string): string {
  const dialString = phoneNumber.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+*#,]/g, '');
  return `tel:${dialString.replaceAll('#', '%23')}`;
}

export function createExpoDialer(): Dialer {
  return {
    async dialNumber(phoneNumber) {
      await Linking.openURL(buildTelephoneUrl(phoneNumber));
    },
  };
}
