import type { LocalDatabase } from './LocalDatabase';

/** The statements at index N migrate schema version N to N + 1. Never edit a released entry. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE outbox (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      user_id TEXT NOT NULL,
      ticket_id TEXT NOT NULL,
      ticket_title TEXT NOT NULL,
      op TEXT NOT NULL,
      payload TEXT NOT NULL,
      status TEXT NOT NULL,
      attempt_count INTEGER NOT NULL,
      last_error TEXT,
      created_at TEXT NOT NULL
    )`,
    `CREATE TABLE tickets (
      user_id TEXT NOT NULL,
      id TEXT NOT NULL,
      summary TEXT NOT NULL,
      detail TEXT,
      PRIMARY KEY (user_id, id)
    )`,
    `CREATE TABLE key_values (
      namespace TEXT NOT NULL,
      key TEXT NOT NULL,
      value TEXT NOT NULL,
      PRIMARY KEY (namespace, key)
    )`,
  ],
];

/** Applies the missing migrations. Each commits together with its version number. */
export async function migrateDatabase(
  database: LocalDatabase,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await database.readRows<{ user_version: number }>('PRAGMA user_version');
  let version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(`Schema version=${version} is above supported version=${migrations.length}`);
  }

  for (const migration of migrations.slice(version)) {
    version += 1;
    const statements = [...migration, `PRAGMA user_version = ${version}`];
    await database.commit(statements.map((sql) => ({ sql, parameters: [] })));
  }
}
