import { createFakeDatabase } from '@/dev/fakes/database';

import { LocalDatabase } from './LocalDatabase';

function buildInsert(value: number | null) {
  return { sql: 'INSERT INTO readings VALUES (?)', parameters: [value] };
}

it('does not roll back a write that overlaps a failing transaction', async () => {
  const connection = await createFakeDatabase().openConnection();
  await connection.execAsync('CREATE TABLE readings (value INTEGER NOT NULL)');
  const database = new LocalDatabase(connection);

  await Promise.allSettled([
    database.commit([buildInsert(1), buildInsert(null)]),
    database.commit([buildInsert(2)]),
  ]);

  expect(await database.readRows('SELECT value FROM readings')).toEqual([{ value: 2 }]);
});
