import { Mutex } from 'async-mutex';

import { migrateDatabase } from './migrations';

/** The 16 MB cache holds the indexes of 50,000 records, which a folder deletion visits at random. */
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA cache_size = -16000;`;

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface Database {
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
  /** Inside `task`, use its argument: the outer handle would wait for the transaction forever. */
  runTransaction<Result>(task: (transaction: Database) => Promise<Result>): Promise<Result>;
}

/** A handle for the holder of the lock. A nested transaction joins the current one. */
function createUnlockedHandle(connection: SqlConnection): Database {
  const handle: Database = {
    run: async (sql, parameters = []) => {
      await connection.runAsync(sql, parameters);
    },
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getFirst: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      (await connection.getAllAsync<Row>(sql, parameters))[0] ?? null,
    runTransaction: (task) => task(handle),
  };
  return handle;
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * Migrates and configures `connection`, then serializes all access to it: a statement that ran
 * during an unrelated transaction would be rolled back with it.
 */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection, (task) => runInTransaction(connection, task));
  await connection.execAsync(CONNECTION_PRAGMAS);

  const mutex = new Mutex();
  const unlocked = createUnlockedHandle(connection);
  return {
    run: (sql, parameters) => mutex.runExclusive(() => unlocked.run(sql, parameters)),
    getAll: (sql, parameters) => mutex.runExclusive(() => unlocked.getAll(sql, parameters)),
    getFirst: (sql, parameters) => mutex.runExclusive(() => unlocked.getFirst(sql, parameters)),
    runTransaction: (task) =>
      mutex.runExclusive(() => runInTransaction(connection, () => task(unlocked))),
  };
}
