import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

export interface NetworkState {
  isOnline: boolean;
  isWifi: boolean;
}

export interface Connectivity {
  /** Calls `listener` with the current state and after each change. Returns the unsubscriber. */
  subscribe(listener: (state: NetworkState) => void): () => void;
}

function toNetworkState({ isConnected, isInternetReachable, type }: NetInfoState): NetworkState {
  return {
    // NetInfo reports null until it knows.
    isOnline: isConnected !== false && isInternetReachable !== false,
    isWifi: type === 'wifi' || type === 'ethernet',
  };
}

/** Supports one subscriber, because `NetInfo.configure` removes existing listeners. */
export function createExpoConnectivity(apiUrl: string): Connectivity {
  return {
    subscribe(listener) {
      // The default probe is a Google URL, which a site's firewall may block.
      NetInfo.configure({
        reachabilityUrl: `${apiUrl}/healthz`,
        reachabilityTest: async (response) => response.status === 204,
        useNativeReachability: false,
      });
      return NetInfo.addEventListener((state) => listener(toNetworkState(state)));
    },
  };
}
