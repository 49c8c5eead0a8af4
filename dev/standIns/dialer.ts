import type { Dialer } from '@/services/device/dialer';

/** Shows the number in a dialog, because a desktop browser has no phone app. */
export function createBrowserDialer(): Dialer {
  return {
    async dialNumber(phoneNumber) {
      window.alert(`A phone would now call ${phoneNumber}`);
    },
  };
}
