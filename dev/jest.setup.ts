import 'react-native-gesture-handler/jestSetup';

import { notifyManager } from '@tanstack/react-query';

// By default React Query notifies from a timer, which can fire between two `act` scopes.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

// Each of these mocks ships with its library.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's setup supplies layout sizes. It also replaces `FlashList` with an export that
// version 2.0.2 lacks, so that part is undone.
jest.requireActual('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');
