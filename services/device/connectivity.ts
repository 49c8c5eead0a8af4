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
      let lastState: NetworkState | undefined;
      const emitState = (state: NetworkState): void => {
        lastState = state;
        listener(state);
      };

      // The default probe is a Google URL, which a site's firewall may block.
      NetInfo.configure({
        reachabilityUrl: `${apiUrl}/healthz`,
        useNativeReachability: false,
        async reachabilityTest({ status }) {
          // Android events carry the system's verdict regardless, and NetInfo corrects it only if
          // the probe's result differs from the previous probe's.
          if (status === 204 && lastState?.isOnline === false) {
            emitState({ ...lastState, isOnline: true });
          }
          return status === 204;
        },
      });
      return NetInfo.addEventListener((state) => emitState(toNetworkState(state)));
    },
  };
}
