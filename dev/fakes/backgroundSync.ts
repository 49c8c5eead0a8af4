import type { BackgroundSync } from '@/services/device/backgroundSync';

export interface FakeBackgroundSync extends BackgroundSync {
  /** Runs the registered task, as the system would. */
  runTask(): Promise<boolean>;
}

export function createFakeBackgroundSync(): FakeBackgroundSync {
  const backgroundSync: FakeBackgroundSync = {
    runTask: () => Promise.reject(new Error('No background task is registered')),
    async registerTask(task) {
      backgroundSync.runTask = task;
    },
  };
  return backgroundSync;
}
