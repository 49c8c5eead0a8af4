import { openDatabaseAsync } from 'expo-sqlite';

import { createExpoDatabase } from './database';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({ execAsync: jest.fn() })),
}));

it('opens the file that earlier releases wrote', async () => {
  await createExpoDatabase().openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('snagline.db');
});

it('syncs every commit to disk', async () => {
  const connection = await createExpoDatabase().openConnection();

  expect(connection.execAsync).toHaveBeenCalledWith(expect.stringContaining('synchronous = FULL'));
});
