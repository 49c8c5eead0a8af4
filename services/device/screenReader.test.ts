import { AccessibilityInfo, type HostInstance } from 'react-native';

import { createExpoScreenReader } from './screenReader';

it('sends a focus event to the view', () => {
  const view = {} as HostInstance;

  createExpoScreenReader().focusView(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});
