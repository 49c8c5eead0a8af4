import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

export interface BackgroundSync {
  /**
   * Asks the system to run `task` periodically; `task` resolves to whether it succeeded. Must be
   * called while the entry module loads, because a background launch mounts no component.
   */
  registerTask(task: () => Promise<boolean>): Promise<void>;
}

const TASK_NAME = 'snagline-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export function createExpoBackgroundSync(): BackgroundSync {
  return {
    registerTask(task) {
      defineTask(TASK_NAME, async () =>
        (await task()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
      );
      return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
  };
}
