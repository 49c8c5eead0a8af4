import type { Connectivity, NetworkState } from '@/services/device/connectivity';

export interface FakeConnectivity extends Connectivity {
  /** Changes what the phone reports, without affecting requests. It starts online, on Wi-Fi. */
  setState(change: Partial<NetworkState>): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(state: NetworkState) => void>();
  let state: NetworkState = { isOnline: true, isWifi: true };

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
    setState(change) {
      state = { ...state, ...change };
      listeners.forEach((listener) => listener(state));
    },
  };
}
