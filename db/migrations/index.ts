import type { SqlConnection } from '../database';
import { INITIAL_SCHEMA } from './001-initialSchema';

/** Entry n upgrades version n to n + 1. A released entry never changes. */
const MIGRATIONS = [INITIAL_SCHEMA];

export class DatabaseTooNewError extends Error {
  constructor(version: number) {
    super(`user_version must be at most ${MIGRATIONS.length}, received ${version}`);
  }
}

export async function migrateDatabase(
  connection: SqlConnection,
  runInTransaction: (task: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new DatabaseTooNewError(version);

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await runInTransaction(() =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
