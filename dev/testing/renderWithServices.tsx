import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  render,
  renderHook,
  type RenderHookResult,
  type RenderResult,
} from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useSession } from '@/hooks/account/useSession';

import { startTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

const Stack = createNativeStackNavigator();

interface WrapperProps {
  children: ReactNode;
}

/** Unmounts its children at sign-out, as the app's navigator does. */
function SignedInOnly({ children }: WrapperProps): ReactNode {
  return useSession().user && children;
}

function createWrapper(
  device: TestDevice,
  options: TestDeviceOptions,
): ComponentType<WrapperProps> {
  return function Wrapper({ children }) {
    const subject = options.role === null ? children : <SignedInOnly>{children}</SignedInOnly>;
    return (
      <ServicesProvider services={device.services}>
        <ToastProvider>
          <SessionProvider>
            <NavigationContainer>
              <OverlayHost>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Subject">{() => subject}</Stack.Screen>
                  <Stack.Screen name="Blank">{() => null}</Stack.Screen>
                </Stack.Navigator>
              </OverlayHost>
            </NavigationContainer>
          </SessionProvider>
        </ToastProvider>
      </ServicesProvider>
    );
  };
}

/** Renders `element` as the content of a focused screen. Pushing the `Blank` route covers it. */
export async function renderWithServices(
  element: ReactElement,
  options: TestDeviceOptions = {},
): Promise<RenderResult & TestDevice> {
  const device = await startTestDevice(options);
  const result = render(element, { wrapper: createWrapper(device, options) });
  await act(() => Promise.resolve());
  return Object.assign(result, device);
}

export async function renderHookWithServices<Result, Props = unknown>(
  useHook: (props: Props) => Result,
  options: TestDeviceOptions & { initialProps?: Props } = {},
): Promise<RenderHookResult<Result, Props> & TestDevice> {
  const device = await startTestDevice(options);
  const { initialProps } = options;
  const result = renderHook(useHook, { initialProps, wrapper: createWrapper(device, options) });
  await act(() => Promise.resolve());
  return { ...result, ...device };
}
