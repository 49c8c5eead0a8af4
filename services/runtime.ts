import { type Environment, openEnvironment } from './environment';
import type { Services } from './Services';
import { SessionManager } from './session/SessionManager';
import { deleteOrphanedFiles } from './storage/orphanedFiles';

/** The app's data layer. It has no dependency on a mounted component. */
export interface Runtime extends Environment {
  sessionManager: SessionManager;
  /** Stops all requests, timers and listeners. The next `getRuntime` starts again from SQLite. */
  close(): void;
}

/** The screens and the background task can start in either order, and must share one sender. */
const runtimes = new WeakMap<Services, Promise<Runtime>>();

async function openRuntime(services: Services): Promise<Runtime> {
  const environment = await openEnvironment(services);
  const { database, monitor, reportError } = environment;
  const sessionManager = new SessionManager(environment);
  try {
    await sessionManager.restore();
  } catch (error) {
    // The keychain is unreadable until an iPhone's first unlock. The next attempt has a new monitor.
    monitor.close();
    throw error;
  }

  await deleteOrphanedFiles(database, services.fileStore).catch(reportError);
  void sessionManager.sync();
  for (const condition of [monitor.isOnline, monitor.isForeground]) {
    condition.subscribe(() => {
      if (condition.getValue()) {
        void sessionManager.sync();
      }
    });
  }

  return {
    ...environment,
    sessionManager,
    close() {
      runtimes.delete(services);
      sessionManager.close();
      monitor.close();
    },
  };
}

/** Opens the runtime of `services` on the first call, and again after a failure. */
export function getRuntime(services: Services): Promise<Runtime> {
  const runtime =
    runtimes.get(services) ??
    openRuntime(services).catch((error) => {
      runtimes.delete(services);
      throw error;
    });
  runtimes.set(services, runtime);
  return runtime;
}
