import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createExpoConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function subscribeAndEmit(
  type: string,
  isConnected: boolean | null,
  isInternetReachable: boolean | null,
) {
  const listener = jest.fn();
  createExpoConnectivity('https://api.example.com').subscribe(listener);
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  emitState?.({ type, isConnected, isInternetReachable } as NetInfoState);
  return listener;
}

it('probes the API instead of a third party', () => {
  subscribeAndEmit('wifi', true, true);

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0]).toMatchObject({
    reachabilityUrl: 'https://api.example.com/healthz',
    useNativeReachability: false,
  });
});

it.each([
  ['wifi', true, true, { isOnline: true, isWifi: true }],
  ['wifi', true, false, { isOnline: false, isWifi: true }],
  ['cellular', true, null, { isOnline: true, isWifi: false }],
  ['unknown', null, null, { isOnline: true, isWifi: false }],
  ['none', false, null, { isOnline: false, isWifi: false }],
])(
  'maps type=%s isConnected=%s isInternetReachable=%s',
  (type, isConnected, isReachable, expectedState) => {
    expect(subscribeAndEmit(type, isConnected, isReachable)).toHaveBeenLastCalledWith(
      expectedState,
    );
  },
);

it.each([
  [204, true],
  [200, false],
])(
  'after the system reports no internet, probe status %i gives isOnline=%s',
  async (status, isOnline) => {
    const listener = subscribeAndEmit('wifi', true, false);

    await jest
      .mocked(NetInfo.configure)
      .mock.lastCall?.[0].reachabilityTest?.({ status } as Response);

    expect(listener).toHaveBeenLastCalledWith({ isOnline, isWifi: true });
  },
);
