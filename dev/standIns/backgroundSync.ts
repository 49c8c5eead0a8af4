import type { BackgroundSync } from '@/services/device/backgroundSync';

const INTERVAL_MS = 15 * 60_000;

/** Runs the task on a timer while the tab is open. */
export function createBrowserBackgroundSync(): BackgroundSync {
  return {
    async registerTask(task) {
      setInterval(task, INTERVAL_MS);
    },
  };
}
