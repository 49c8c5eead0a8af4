import { createFakeDatabase } from '@/dev/fakes/database';

import { LocalDatabase } from './LocalDatabase';
import { migrateDatabase } from './migrations';

const VERSION_1 = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('unsent')"];
const VERSION_2 = ['ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 0'];

async function openAtVersion1() {
  const database = new LocalDatabase(await createFakeDatabase().openConnection());
  await migrateDatabase(database, [VERSION_1]);
  return database;
}

it('applies only the missing migrations', async () => {
  const database = await openAtVersion1();

  await migrateDatabase(database, [VERSION_1, VERSION_2]);

  expect(await database.readRows('SELECT * FROM notes')).toEqual([{ text: 'unsent', rank: 0 }]);
});

it('leaves the previous version intact when a migration fails', async () => {
  const database = await openAtVersion1();

  await expect(migrateDatabase(database, [VERSION_1, [...VERSION_2, 'INVALID']])).rejects.toThrow();

  expect(await database.readRows('SELECT * FROM notes, pragma_user_version')).toEqual([
    { text: 'unsent', user_version: 1 },
  ]);
});

it('refuses a database from a later release', async () => {
  const database = await openAtVersion1();

  await expect(migrateDatabase(database, [])).rejects.toThrow('version=1 is above');
});
