import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakePermission } from '@/dev/fakes/permission';

import { usePermission } from './usePermission';

it('reads the status without prompting', async () => {
  const permission = createFakePermission();

  const { result } = renderHook(() => usePermission(permission));

  await waitFor(() => expect(result.current.status).toBe('undetermined'));
});

it.each(['granted', 'denied'] as const)('reports a prompt answered with %s', async (answer) => {
  const permission = createFakePermission();
  permission.promptResult = answer;
  const { result } = renderHook(() => usePermission(permission));

  const isGranted = await act(() => result.current.requestPermission());

  expect(isGranted).toBe(answer === 'granted');
  expect(result.current.status).toBe(answer);
});

it('reads the status again when the app returns to the foreground', async () => {
  const permission = createFakePermission('denied');
  const { result } = renderHook(() => usePermission(permission));
  await waitFor(() => expect(result.current.status).toBe('denied'));
  const emitAppState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  permission.status = 'granted';
  await act(async () => emitAppState?.('active'));

  expect(result.current.status).toBe('granted');
});
