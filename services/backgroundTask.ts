import { getRuntime } from './runtime';
import type { Services } from './Services';

async function syncInBackground(services: Services): Promise<boolean> {
  try {
    await (await getRuntime(services)).sessionManager.sync();
    return true;
  } catch (error) {
    services.crashReporter.reportError(error);
    return false;
  }
}

/** Must be called at the top level of an entry module. */
export function registerBackgroundSync(services: Services): void {
  services.backgroundSync
    .registerTask(() => syncInBackground(services))
    .catch((error) => services.crashReporter.reportError(error));
}
