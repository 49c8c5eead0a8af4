import type { LocalDatabase, Statement } from './LocalDatabase';

/** `cache:` namespaces hold server data, which is deleted when a session ends. */
type Namespace = 'device' | `drafts:${string}` | `cache:${string}`;

/** Stores JSON values by key within one namespace. */
export class KeyValueStore {
  constructor(
    private readonly database: LocalDatabase,
    private readonly namespace: Namespace,
  ) {}

  readonly read = async <Value>(key: string): Promise<Value | undefined> => {
    const [row] = await this.database.readRows<{ value: string }>(
      'SELECT value FROM key_values WHERE namespace = ? AND key = ?',
      [this.namespace, key],
    );
    return row && JSON.parse(row.value);
  };

  readonly write = (key: string, value: unknown): Promise<void> =>
    this.database.commit([
      {
        sql: 'INSERT OR REPLACE INTO key_values (namespace, key, value) VALUES (?, ?, ?)',
        parameters: [this.namespace, key, JSON.stringify(value)],
      },
    ]);

  readonly remove = (key: string): Promise<void> => this.database.commit([this.buildRemoval(key)]);

  async readAll<Value>(): Promise<Value[]> {
    const rows = await this.database.readRows<{ value: string }>(
      'SELECT value FROM key_values WHERE namespace = ?',
      [this.namespace],
    );
    return rows.map(({ value }) => JSON.parse(value));
  }

  /** Returns the statement that removes `key`, for a caller's own transaction. */
  buildRemoval(key: string): Statement {
    return {
      sql: 'DELETE FROM key_values WHERE namespace = ? AND key = ?',
      parameters: [this.namespace, key],
    };
  }
}

export const DELETE_CACHED_VALUES: Statement = {
  sql: "DELETE FROM key_values WHERE namespace LIKE 'cache:%'",
  parameters: [],
};
