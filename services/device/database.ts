import { openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's connection that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface Database {
  openConnection(): Promise<SqlConnection>;
}

export function createExpoDatabase(): Database {
  return {
    async openConnection() {
      const connection = await openDatabaseAsync('snagline.db');
      // With synchronous=NORMAL, a WAL commit can be lost when the battery dies.
      await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
      return connection;
    },
  };
}
