import { Platform } from 'react-native';

import { createExpoPush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const Notifications = jest.requireMock('expo-notifications');
const push = createExpoPush();
const removeSubscription = jest.fn();

function buildResponse(data: object) {
  return { notification: { request: { content: { data } } } };
}

function subscribeListener() {
  const listener = { onTokenChange: jest.fn(), onReceive: jest.fn(), onOpen: jest.fn() };
  return { ...listener, unsubscribe: push.subscribe(listener) };
}

beforeEach(() => {
  jest.resetAllMocks();
  const subscription = { remove: removeSubscription };
  Notifications.addPushTokenListener.mockReturnValue(subscription);
  Notifications.addNotificationReceivedListener.mockReturnValue(subscription);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });
});

describe('getToken', () => {
  it('returns the native token with its platform', async () => {
    expect(await push.getToken()).toEqual({ token: 'abc', platform: Platform.OS });
  });

  it('creates one channel per priority, on Android only', async () => {
    const { HIGH, DEFAULT, LOW } = Notifications.AndroidImportance;
    const androidChannels = [
      { id: 'urgent', importance: HIGH, isSilent: false },
      { id: 'high', importance: DEFAULT, isSilent: false },
      { id: 'medium', importance: DEFAULT, isSilent: false },
      { id: 'low', importance: LOW, isSilent: true },
    ];

    await push.getToken();

    const channels = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([id, { importance, sound }]: [string, { importance: number; sound?: null }]) => ({
        id,
        importance,
        isSilent: sound === null,
      }),
    );
    expect(channels).toEqual(Platform.OS === 'android' ? androidChannels : []);
  });
});

describe('permission', () => {
  it.each([
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
    ['granted', true, 'granted'],
  ])('maps status=%s canAskAgain=%s to %s', async (status, canAskAgain, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await push.permission.getStatus()).toBe(expectedStatus);
  });

  it('reports a refused prompt as denied even if it can be shown again', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain: true,
    });

    expect(await push.permission.request()).toBe('denied');
  });
});

describe('subscribe', () => {
  it('lets the system show a push in the foreground', async () => {
    subscribeListener();

    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  it('reports a received push', () => {
    const { onReceive } = subscribeListener();

    Notifications.addNotificationReceivedListener.mock.lastCall[0]({});

    expect(onReceive).toHaveBeenCalledTimes(1);
  });

  it('reports the ticket of a tapped push', () => {
    const { onOpen } = subscribeListener();
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(buildResponse({ ticketId: 'ticket' }));

    expect(onOpen).toHaveBeenCalledWith('ticket');
  });

  it('consumes the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(
      buildResponse({ ticketId: 'ticket' }),
    );

    expect(subscribeListener().onOpen).toHaveBeenCalledWith('ticket');
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores a tapped push that names no ticket', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse({}));

    expect(subscribeListener().onOpen).not.toHaveBeenCalled();
  });

  it('reports a rotated token without requesting it again', () => {
    const { onTokenChange } = subscribeListener();

    Notifications.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: 'def' });

    expect(onTokenChange).toHaveBeenCalledWith({ token: 'def', platform: Platform.OS });
    expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });

  it('removes all three listeners on unsubscribe', () => {
    subscribeListener().unsubscribe();

    expect(removeSubscription).toHaveBeenCalledTimes(3);
  });
});
