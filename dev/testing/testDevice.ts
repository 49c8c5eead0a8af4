import { AppState, type AppStateStatus } from 'react-native';

import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { getRuntime, type Runtime } from '@/services/runtime';
import { writeCachedUser } from '@/services/session/cachedData';
import { LocalDatabase } from '@/services/storage/LocalDatabase';
import { migrateDatabase } from '@/services/storage/migrations';
import type { Role, Ticket, User } from '@/types/models';

import { FakeApi } from './FakeApi';

export interface TestDeviceOptions {
  /** The signed-in user's role, or null for a signed-out phone. Defaults to that of `api.user`. */
  role?: Role | null;
  /** The tickets on the server. */
  tickets?: Ticket[];
  isOnline?: boolean;
  /** Passing the `services` and `api` of an earlier device restarts the app on that phone. */
  services?: FakeServices;
  api?: FakeApi;
}

export interface TestDevice {
  services: FakeServices;
  api: FakeApi;
  user: User;
  runtime: Runtime;
}

const openRuntimes = new Map<FakeServices, Runtime>();

afterEach(() => {
  openRuntimes.forEach((runtime) => runtime.close());
  openRuntimes.clear();
  jest.mocked(AppState.addEventListener).mockClear();
});

async function storeSession(services: FakeServices, api: FakeApi): Promise<void> {
  const { token, user } = api.createSession();
  const database = new LocalDatabase(await services.database.openConnection());
  await migrateDatabase(database);
  await writeCachedUser(database, user);
  await services.tokenStore.writeTokens({
    session: { userId: user.id, token },
    unrevokedTokens: [],
  });
}

/** Starts the app's data layer on fake services, without rendering. */
export async function startTestDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const { role, tickets = [], isOnline, services = createFakeServices() } = options;
  openRuntimes.get(services)?.close();

  const api = options.api ?? new FakeApi(services);
  api.user = { ...api.user, role: role ?? api.user.role };
  tickets.forEach((ticket) => api.tickets.set(ticket.id, ticket));
  if (isOnline !== undefined) {
    api.setOnline(isOnline);
  }
  const isFirstStart = (await services.tokenStore.readTokens()) === undefined;
  if (isFirstStart && role !== null) {
    await storeSession(services, api);
  }

  const runtime = await getRuntime(services);
  openRuntimes.set(services, runtime);
  return { services, api, user: api.user, runtime };
}

/** Emits an app state change through React Native's own Jest mock. */
export function setAppState(state: AppStateStatus): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([eventName, listener], index) => {
    const isRemoved = results[index]?.value.remove.mock.calls.length > 0;
    if (eventName === 'change' && !isRemoved) {
      listener(state);
    }
  });
}
