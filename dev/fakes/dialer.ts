import type { Dialer } from '@/services/device/dialer';

export interface FakeDialer extends Dialer {
  dialledNumbers: string[];
}

export function createFakeDialer(): FakeDialer {
  const dialledNumbers: string[] = [];
  return {
    dialledNumbers,
    async dialNumber(phoneNumber) {
      dialledNumbers.push(phoneNumber);
    },
  };
}
