import initSqlJs, { type Database as Sqlite } from 'sql.js';

import type { Database, SqlValue } from '@/services/device/database';

interface FakeDatabase extends Database {
  /** Rolls back any open transaction. Calls on existing connections never settle afterwards. */
  simulateCrash(): void;
}

function readRows<Row>(sqlite: Sqlite, sql: string, parameters: SqlValue[]): Row[] {
  const statement = sqlite.prepare(sql, parameters);
  const rows: Row[] = [];
  while (statement.step()) {
    rows.push(statement.getAsObject() as Row);
  }
  statement.free();
  return rows;
}

/** Real SQLite in memory. Its contents outlive a simulated restart, as a file's would. */
export function createFakeDatabase(): FakeDatabase {
  let file: Sqlite | undefined;
  let crashCount = 0;

  return {
    async openConnection() {
      const sqlite = (file ??= new (await initSqlJs()).Database());
      const crashCountAtOpen = crashCount;
      const runCall = async <Result>(call: () => Result): Promise<Result> =>
        crashCount === crashCountAtOpen ? call() : new Promise(() => undefined);

      return {
        execAsync: (sql) => runCall(() => void sqlite.exec(sql)),
        runAsync: (sql, parameters) => runCall(() => sqlite.run(sql, parameters)),
        getAllAsync: (sql, parameters) => runCall(() => readRows(sqlite, sql, parameters)),
      };
    },
    simulateCrash() {
      crashCount += 1;
      // ROLLBACK fails outside a transaction, and SAVEPOINT opens one only if none is open.
      file?.exec('SAVEPOINT crash; ROLLBACK');
    },
  };
}
