import { act, waitFor } from '@testing-library/react-native';

import { renderHookWithServices } from '@/dev/testing/renderWithServices';
import type { TestDeviceOptions } from '@/dev/testing/testDevice';
import { fetchOrganisation } from '@/services/api/organisation';

import { useCachedQuery } from './useCachedQuery';

async function renderQuery(options: TestDeviceOptions, isPersisted = true) {
  const view = await renderHookWithServices(() => {
    const { data, isFetched } = useCachedQuery({
      queryKey: ['site'],
      queryFn: fetchOrganisation,
      isPersisted,
    });
    return { name: data?.name, isFetched };
  }, options);
  await waitFor(() => expect(view.result.current.isFetched).toBe(true));
  return view;
}

it.each([
  [true, 'Riverside Campus'],
  [false, undefined],
])('with isPersisted=%s, gives %s after an offline restart', async (isPersisted, expectedName) => {
  const { api, services, unmount } = await renderQuery({}, isPersisted);
  unmount();

  const { result } = await renderQuery({ api, services, isOnline: false }, isPersisted);

  expect(result.current.name).toBe(expectedName);
});

it('refetches on reconnect', async () => {
  const { api, result } = await renderQuery({ isOnline: false });

  act(() => api.setOnline(true));

  await waitFor(() => expect(result.current.name).toBe('Riverside Campus'));
});
