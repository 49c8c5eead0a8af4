import type { SqlConnection, SqlValue } from '@/services/device/database';

export interface Statement {
  sql: string;
  parameters: SqlValue[];
}

/**
 * Runs every operation in the order of its call. The app has one connection, so a statement that
 * overlapped an unrelated transaction would be committed or rolled back with it.
 */
export class LocalDatabase {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqlConnection) {}

  readRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.enqueue(() => this.connection.getAllAsync<Row>(sql, parameters));
  }

  /** Runs `statements` in one transaction, and resolves when it has committed. */
  commit(statements: Statement[]): Promise<void> {
    return this.enqueue(() =>
      // One statement is atomic by itself, which saves two native calls.
      statements.length > 1 ? this.runTransaction(statements) : this.runStatements(statements),
    );
  }

  private async runTransaction(statements: Statement[]): Promise<void> {
    await this.connection.execAsync('BEGIN IMMEDIATE');
    try {
      await this.runStatements(statements);
      await this.connection.execAsync('COMMIT');
    } catch (error) {
      // SQLite may already have rolled back, as on a full disk. ROLLBACK then fails too.
      await Promise.allSettled([this.connection.execAsync('ROLLBACK')]);
      throw error;
    }
  }

  private async runStatements(statements: Statement[]): Promise<void> {
    for (const { sql, parameters } of statements) {
      await this.connection.runAsync(sql, parameters);
    }
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
