import initSqlJs from 'sql.js';

import type { Database, SqlConnection, SqlValue } from '@/services/device/database';

async function openMemoryConnection(): Promise<SqlConnection> {
  const sqlite = new (await initSqlJs()).Database();

  return {
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = sqlite.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },
  };
}

/** Real SQLite in memory. Its contents outlive a simulated restart, as a file's would. */
export function createFakeDatabase(): Database {
  let connection: Promise<SqlConnection> | undefined;
  return { openConnection: () => (connection ??= openMemoryConnection()) };
}
