import { act, render, type RenderResult } from '@testing-library/react-native';

import { App } from '@/app/App';

import { startTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

/** Renders the whole app on fake services. */
export async function renderApp(options?: TestDeviceOptions): Promise<RenderResult & TestDevice> {
  const device = await startTestDevice(options);
  const result = render(<App services={device.services} />);
  await act(() => Promise.resolve());
  return Object.assign(result, device);
}
