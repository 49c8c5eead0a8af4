import { ApiError } from './api/errors';
import { DeviceMonitor } from './DeviceMonitor';
import type { Services } from './Services';
import { LocalDatabase } from './storage/LocalDatabase';
import { migrateDatabase } from './storage/migrations';
import { PreferenceStore } from './storage/PreferenceStore';

/** The state of the phone, which outlives sessions. */
export interface Environment {
  services: Services;
  database: LocalDatabase;
  preferenceStore: PreferenceStore;
  monitor: DeviceMonitor;
  /**
   * Reports an error of work that no screen awaits. A failed request is not reported: it is normal
   * on a phone, and the next sync repeats it.
   */
  reportError: (error: unknown) => void;
}

export async function openEnvironment(services: Services): Promise<Environment> {
  const database = new LocalDatabase(await services.database.openConnection());
  await migrateDatabase(database);
  const preferenceStore = new PreferenceStore(database);
  await preferenceStore.load();

  return {
    services,
    database,
    preferenceStore,
    monitor: new DeviceMonitor(services.connectivity),
    reportError(error) {
      if (!(error instanceof ApiError)) {
        services.crashReporter.reportError(error);
      }
    },
  };
}
