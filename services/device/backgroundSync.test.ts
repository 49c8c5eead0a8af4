import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createExpoBackgroundSync } from './backgroundSync';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

it('defines the task synchronously, as a background launch requires', () => {
  void createExpoBackgroundSync().registerTask(async () => true);

  expect(defineTask).toHaveBeenCalledWith('snagline-sync', expect.any(Function));
});

it('requests the shortest interval that the systems allow', async () => {
  await createExpoBackgroundSync().registerTask(async () => true);

  expect(registerTaskAsync).toHaveBeenCalledWith('snagline-sync', { minimumInterval: 15 });
});

it.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])('maps the task result %s', async (isSuccess, expectedResult) => {
  await createExpoBackgroundSync().registerTask(async () => isSuccess);
  const executeTask = jest.mocked(defineTask).mock.lastCall?.[1];

  const executionInfo = { eventId: '1', taskName: 'snagline-sync' };
  expect(await executeTask?.({ data: null, error: null, executionInfo })).toBe(expectedResult);
});
